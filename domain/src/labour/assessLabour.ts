import { groupBy } from '../groupBy';
import type { ObservationType } from '../observations/observationTypes';
import { mostPressingFirst } from '../warnings/byPriority';
import type { RuleCode } from '../warnings/ruleCodes';
import { deadlinesOf, type Deadline } from '../warnings/timeLimitEpisodes';
import { isUnresolved, type Warning } from '../warnings/warning';
import { warningsOf } from '../warnings/warningsOf';
import { dueTimesOf, type Due } from './dueTimes';
import { inEntryOrder } from './entryOrder';
import type { Labour, UnknownRecord } from './labour';
import { isPostnatal } from './milestones';
import type { Reading } from './readings';
import { timelineOf, type Timeline } from './timeline';

export interface Assessment extends Timeline {
  /** Resolved ones too, the most pressing first. A rule has at most one that is unresolved. */
  warnings: Warning[];
  /** The ids of the readings behind any warning's findings. */
  abnormalIds: Set<string>;
  /** The soonest first. A closed case has none, and no deadlines. */
  due: Due[];
  deadlines: Deadline[];
  unknownRecords: UnknownRecord[];
}

/** Keeps one unresolved warning for each rule: the more pressing of the two copies'. */
function mergeWarnings(own: Warning[], other: Warning[], labour: Labour): Warning[] {
  const unresolved = mostPressingFirst([...own, ...other].filter(isUnresolved), labour);
  const byRule = groupBy(unresolved, ({ ruleCode }) => ruleCode);
  const resolved = own.filter((warning) => !isUnresolved(warning));
  return [...[...byRule.values()].map(([mostPressing]) => mostPressing), ...resolved];
}

/**
 * Everything that is derived from a case's records. While an entry is in conflict, either copy can
 * open a warning: `withServerCopies` is the labour with the server's copy in place of hers.
 */
export function assessLabour(labour: Labour, now: number, withServerCopies?: Labour): Assessment {
  const timeline = timelineOf(labour);
  const own = warningsOf(labour, timeline, now);
  const warnings = withServerCopies
    ? mergeWarnings(own, warningsOf(withServerCopies, timelineOf(withServerCopies), now), labour)
    : own;
  const isClosed = timeline.milestones.closedAt !== undefined;
  const findingIds = new Set(own.flatMap(({ findings }) => findings.map(({ id }) => id)));
  return {
    ...timeline,
    stage: isPostnatal(timeline.milestones, now) ? 'postnatal' : timeline.stage,
    warnings,
    unknownRecords: labour.unknownRecords,
    abnormalIds: new Set(timeline.readings.map(({ id }) => id).filter((id) => findingIds.has(id))),
    due: isClosed ? [] : dueTimesOf(labour, timeline, warnings, now),
    deadlines: isClosed ? [] : deadlinesOf(timeline.milestones, labour, now),
  };
}

/** Whether any of these rules has warned, also if it has resolved since. */
export function hasWarned({ warnings }: Assessment, ...codes: RuleCode[]): boolean {
  return warnings.some(({ ruleCode }) => codes.includes(ruleCode));
}

/**
 * The last reading of a type, in the order that warnings go by. Undefined also
 * when the last one needs a newer release, so that an older normal value does not stand in for it.
 */
export function latestReading(
  { readings, abnormalIds, unknownRecords }: Assessment,
  type: ObservationType,
  fetus = 1,
): Reading | undefined {
  const isOfType = (reading: Pick<Reading, 'type' | 'fetus'>) =>
    reading.type === type && reading.fetus === fetus;
  const ofType = readings.filter(isOfType);
  const last = ofType.at(-1);
  if (!last) {
    return undefined;
  }
  if (unknownRecords.some(({ reading }) => reading && isOfType(reading) && reading.at >= last.at)) {
    return undefined;
  }
  const ofLastMinute = ofType.filter(({ at }) => at === last.at);
  return inEntryOrder(ofLastMinute, ({ id }) => (abnormalIds.has(id) ? 1 : 0)).at(-1);
}
