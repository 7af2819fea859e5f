import { trueFirst } from '../compare';
import type { Labour } from '../labour/labour';
import type { Timeline } from '../labour/timeline';
import { storedEpisodeSchema } from '../records/storedFinding';
import { WARNING_STATES } from '../records/storedWarning';
import { toWarning } from './acknowledge';
import { readingEpisodes } from './readingEpisodes';
import { RULE_CODES } from './ruleCodes';
import { apgarEpisodes } from './rules/apgar';
import { haemorrhageEpisodes } from './rules/haemorrhage';
import { lineEpisodes } from './rules/lines';
import { fromStoredEpisode } from './storedEpisodes';
import { timeLimitEpisodes } from './timeLimitEpisodes';
import type { Episode, Warning } from './warning';

/** Open before acknowledged, then urgent first, then the graver rule, then the newer. */
export function byPriority(a: Warning, b: Warning): number {
  return (
    WARNING_STATES.indexOf(a.state) - WARNING_STATES.indexOf(b.state) ||
    trueFirst(a.urgent, b.urgent) ||
    RULE_CODES.indexOf(a.ruleCode) - RULE_CODES.indexOf(b.ruleCode) ||
    b.first.at - a.first.at
  );
}

/** What today's rules find in a labour. */
export function applyRules(labour: Labour, timeline: Timeline, now: number): Episode[] {
  return [
    ...readingEpisodes(timeline, now),
    ...lineEpisodes(timeline, now),
    ...timeLimitEpisodes(timeline.milestones, labour, now),
    ...haemorrhageEpisodes(timeline),
    ...apgarEpisodes(labour),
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
  return episodesOf(labour, timeline, now)
    .map((episode) => toWarning(episode, labour.acknowledgements))
    .sort(byPriority);
}
