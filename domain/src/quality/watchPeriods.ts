import { compact } from '../compact';
import { assessLabour, type Assessment } from '../labour/assessLabour';
import { outcomeOfCare } from '../labour/closings';
import { watchesOf } from '../labour/dueTimes';
import { entriesOf } from '../labour/entries';
import { babiesOf, withoutDeleted, type Labour } from '../labour/labour';
import { labourAsOf } from '../labour/labourAsOf';
import { measuredOf } from '../labour/readings';
import type { Watch } from '../labour/watch';
import { DAY, HOUR, minuteOf } from '../time';

/** A stretch of her care in which the same watches held. */
export interface WatchPeriod {
  from: number;
  until: number;
  watches: Watch[];
  /** As it stood at the start of the period. */
  labour: Labour;
}

/** A case is often closed long after she went home. The checks that rang meanwhile were not owed. */
const LONGEST_AFTER_LAST_ENTRY = 2 * HOUR;

/** No real labour reaches these. They bound the work for a mistyped date or a flood of entries. */
const LONGEST_STAY = 7 * DAY;
const MAX_PERIODS = 300;

function endOfWatching(labour: Labour, { milestones }: Assessment): number {
  const { admittedAt, placentaAt, closedAt } = milestones;
  const lastEntry = entriesOf(labour)
    .filter(({ entity }) => entity !== 'note')
    .at(-1);
  const lastSeenAt = Math.max(...compact([admittedAt, placentaAt, lastEntry?.at]));
  const goneAt = compact([labour.referral?.leftAt, outcomeOfCare(labour)?.diedAt]).map(minuteOf);
  return Math.min(
    ...compact([closedAt, ...goneAt]),
    lastSeenAt + LONGEST_AFTER_LAST_ENTRY,
    admittedAt + LONGEST_STAY,
  );
}

/** The times at which a watch can begin, change or end. */
function turningPointsOf(labour: Labour, { readings, milestones, warnings }: Assessment): number[] {
  const babyTimes = babiesOf(labour).flatMap((baby) => [
    baby.birthAt,
    baby.referredAt,
    baby.diedAt,
  ]);
  return compact([
    milestones.placentaOutBy,
    ...measuredOf(readings, 'dilation').map(({ at }) => at),
    ...compact(babyTimes).map(minuteOf),
    ...withoutDeleted(labour.medications).map(({ givenAt }) => minuteOf(givenAt)),
    ...warnings.flatMap(({ findings, resolvedAt }) => [
      ...findings.map(({ at }) => at),
      resolvedAt,
    ]),
  ]);
}

/** From her admission until she left, died or her case was closed. */
export function watchPeriodsOf(labour: Labour, assessment: Assessment): WatchPeriod[] {
  const { admittedAt } = assessment.milestones;
  const end = endOfWatching(labour, assessment);
  const turns = turningPointsOf(labour, assessment).filter((at) => at > admittedAt && at < end);
  const starts = [admittedAt, ...new Set(turns)].sort((a, b) => a - b);

  return starts.slice(0, MAX_PERIODS).map((from, index) => {
    const then = labourAsOf(labour, from);
    const assessed = assessLabour(then, from);
    const watches = watchesOf(assessed, assessed.warnings, from);
    return { from, until: starts[index + 1] ?? end, watches, labour: then };
  });
}
