import type { ObservationType } from '../records/observation';
import { deadlinesOf, type Deadline } from '../warnings/clockRuns';
import { isUnresolved, type Warning } from '../warnings/warning';
import { mostPressingFirst, warningsOf } from '../warnings/warningsOf';
import { courseOf, type Course } from './course';
import { dueTimesOf, type Due } from './dueTimes';
import type { Labour } from './labour';
import type { Reading } from './readings';

export interface Judgement extends Course {
  /** Resolved ones too, the most pressing first. A rule has at most one that is unresolved. */
  warnings: Warning[];
  /** The records that a warning points at. */
  abnormalIds: Set<string>;
  /** The soonest first. A closed case has none, and no deadlines. */
  due: Due[];
  deadlines: Deadline[];
}

/** Under each rule, the more pressing of two copies' unresolved warnings stands. */
function withRivalWarnings(own: Warning[], rival: Warning[]): Warning[] {
  const standing = [...own, ...rival].filter(isUnresolved).sort(mostPressingFirst);
  const leadsItsRule = (warning: Warning) =>
    standing.find(({ ruleCode }) => ruleCode === warning.ruleCode) === warning;
  return [...standing.filter(leadsItsRule), ...own.filter((warning) => !isUnresolved(warning))];
}

/**
 * Everything that is derived from a case's records. While an entry is in conflict, `rival` is the
 * labour with the other copy in its place, and either copy can open a warning.
 */
export function judgeLabour(labour: Labour, now: number, rival?: Labour): Judgement {
  const course = courseOf(labour);
  const own = warningsOf(labour, course, now);
  const warnings = rival ? withRivalWarnings(own, warningsOf(rival, courseOf(rival), now)) : own;
  const isClosed = labour.outcome !== undefined;
  return {
    ...course,
    warnings,
    abnormalIds: new Set(own.flatMap(({ findings }) => findings.map(({ id }) => id))),
    due: isClosed ? [] : dueTimesOf(labour, course, warnings, now),
    deadlines: isClosed ? [] : deadlinesOf(course.milestones, labour, now),
  };
}

/** The last reading of a type. Within a minute an abnormal one counts as the later. */
export function latestReading(
  { readings, abnormalIds }: Judgement,
  type: ObservationType,
  fetus = 1,
): Reading | undefined {
  const ofType = readings.filter((reading) => reading.type === type && reading.fetus === fetus);
  const last = ofType.at(-1);
  return ofType.filter(({ id, at }) => at === last?.at && abnormalIds.has(id)).at(-1) ?? last;
}
