import type { Labour } from '../labour/labour';
import type { Timeline } from '../labour/timeline';
import { storedEpisodeSchema } from '../records/storedFinding';
import { toWarning } from './acknowledge';
import { mostPressingFirst } from './byPriority';
import { readingEpisodes } from './readingEpisodes';
import { admissionEpisodes } from './rules/admission';
import { apgarEpisodes } from './rules/apgar';
import { dangerSignEpisodes } from './rules/dangerSigns';
import { deliveryEpisodes } from './rules/delivery';
import { haemorrhageEpisodes } from './rules/haemorrhage';
import { lineEpisodes } from './rules/lines';
import { lowUrineEpisodes } from './rules/magnesium';
import { smallBabyEpisodes } from './rules/smallBaby';
import { shareBetweenTwins } from './shareBetweenTwins';
import { fromStoredEpisode } from './storedEpisodes';
import { timeLimitEpisodes } from './timeLimitEpisodes';
import type { Episode, Warning } from './warning';

/** What today's rules find in a labour. */
export function applyRules(labour: Labour, timeline: Timeline, now: number): Episode[] {
  const ofReadings = readingEpisodes(labour, timeline, now);
  return [
    ...ofReadings,
    ...dangerSignEpisodes(timeline, ofReadings),
    ...lowUrineEpisodes(timeline, now),
    ...admissionEpisodes(labour, timeline.milestones, now),
    ...lineEpisodes(timeline, now),
    ...timeLimitEpisodes(timeline.milestones, labour, now),
    ...haemorrhageEpisodes(timeline),
    ...deliveryEpisodes(labour, timeline.milestones),
    ...apgarEpisodes(labour),
    ...smallBabyEpisodes(labour),
  ];
}

function episodesOf(labour: Labour, timeline: Timeline, now: number): Episode[] {
  const { closedWarnings } = labour.case;
  if (labour.outcome && closedWarnings) {
    // One from a newer release is left out here. The case is then among the unknown records.
    const readable = closedWarnings.filter(
      (stored) => storedEpisodeSchema.safeParse(stored).success,
    );
    return readable.map(fromStoredEpisode);
  }
  return applyRules(labour, timeline, now);
}

export function warningsOf(labour: Labour, timeline: Timeline, now: number): Warning[] {
  const warnings = episodesOf(labour, timeline, now).map((episode) =>
    toWarning(episode, labour.acknowledgements),
  );
  return mostPressingFirst(shareBetweenTwins(warnings, labour), labour);
}
