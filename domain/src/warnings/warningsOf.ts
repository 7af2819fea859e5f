import type { Timeline } from '../labour/timeline';
import type { Labour } from '../labour/labour';
import { toWarning } from './acknowledge';
import { timeLimitEpisodes } from './timeLimitEpisodes';
import { readingEpisodes } from './readingEpisodes';
import { RULE_CODES } from './ruleCodes';
import { apgarEpisodes } from './rules/apgar';
import { haemorrhageEpisodes } from './rules/haemorrhage';
import { lineEpisodes } from './rules/lines';
import type { Warning, WarningState } from './warning';

const STATE_ORDER: WarningState[] = ['open', 'acknowledged', 'resolved'];

export function byPriority(a: Warning, b: Warning): number {
  return (
    STATE_ORDER.indexOf(a.state) - STATE_ORDER.indexOf(b.state) ||
    Number(b.urgent) - Number(a.urgent) ||
    RULE_CODES.indexOf(a.ruleCode) - RULE_CODES.indexOf(b.ruleCode) ||
    b.first.at - a.first.at
  );
}

export function warningsOf(labour: Labour, timeline: Timeline, now: number): Warning[] {
  const episodes = [
    ...readingEpisodes(timeline, now),
    ...lineEpisodes(timeline, now),
    ...timeLimitEpisodes(timeline.milestones, labour, now),
    ...haemorrhageEpisodes(timeline),
    ...apgarEpisodes(labour),
  ];
  return episodes.map((episode) => toWarning(episode, labour.acknowledgements)).sort(byPriority);
}
