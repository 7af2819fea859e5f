import type { ObservationType } from '../records/observation';
import { deadlinesOf, type Deadline } from '../warnings/timeLimitEpisodes';
import { isUnresolved, type Warning } from '../warnings/warning';
import { byPriority, warningsOf } from '../warnings/warningsOf';
import { timelineOf, type Timeline } from './timeline';
import { dueTimesOf, type Due } from './dueTimes';
import type { Labour } from './labour';
import type { Reading } from './readings';

export interface Assessment extends Timeline {
  /** Resolved ones too, the most pressing first. A rule has at most one that is unresolved. */
  warnings: Warning[];
  /** The records that a warning points at. */
  abnormalIds: Set<string>;
  /** The soonest first. A closed case has none, and no deadlines. */
  due: Due[];
  deadlines: Deadline[];
}

/** Under each rule, the more pressing of two copies' unresolved warnings stands. */
function withRivalWarnings(own: Warning[], withServerCopies: Warning[]): Warning[] {
  const standing = [...own, ...withServerCopies].filter(isUnresolved).sort(byPriority);
  const leadsItsRule = (warning: Warning) =>
    standing.find(({ ruleCode }) => ruleCode === warning.ruleCode) === warning;
  return [...standing.filter(leadsItsRule), ...own.filter((warning) => !isUnresolved(warning))];
}

/**
 * Everything that is derived from a case's records. While an entry is in conflict, `rival` is the
 * labour with the other copy in its place, and either copy can open a warning.
 */
export function assessLabour(labour: Labour, now: number, withServerCopies?: Labour): Assessment {
  const timeline = timelineOf(labour);
  const own = warningsOf(labour, timeline, now);
  const warnings = withServerCopies
    ? withRivalWarnings(own, warningsOf(withServerCopies, timelineOf(withServerCopies), now))
    : own;
  const isClosed = labour.outcome !== undefined;
  return {
    ...timeline,
    warnings,
    abnormalIds: new Set(own.flatMap(({ findings }) => findings.map(({ id }) => id))),
    due: isClosed ? [] : dueTimesOf(labour, timeline, warnings, now),
    deadlines: isClosed ? [] : deadlinesOf(timeline.milestones, labour, now),
  };
}

/** The last reading of a type. Within a minute an abnormal one counts as the later. */
export function latestReading(
  { readings, abnormalIds }: Assessment,
  type: ObservationType,
  fetus = 1,
): Reading | undefined {
  const ofType = readings.filter((reading) => reading.type === type && reading.fetus === fetus);
  const last = ofType.at(-1);
  return ofType.filter(({ id, at }) => at === last?.at && abnormalIds.has(id)).at(-1) ?? last;
}
