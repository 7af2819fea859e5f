import type { Assessment } from '../labour/assessLabour';
import type { Labour } from '../labour/labour';
import { labourAsOf } from '../labour/labourAsOf';
import { referralDecisionOf } from '../labour/referralDecision';
import { responsibleAt } from '../labour/responsibility';
import { isMemberId } from '../records/birth';
import { isAhead, MINUTE, minuteOf } from '../time';
import { acknowledgementsOf, wasUrgent } from '../warnings/acknowledge';
import { isStillUrgent } from '../warnings/afterBirth';
import type { RuleCode } from '../warnings/ruleCodes';
import { newbornOf } from '../warnings/warning';
import { withUrgentTimes } from '../warnings/withUrgentTimes';
import type { Occasion } from './figures';
import { shownAt, type UrgentWarning } from './shownAt';

/** They come from an answer in a form, which does not say when she found it out. */
const UNTIMED_RULES: RuleCode[] = ['placenta_incomplete', 'tear_severe', 'rupture_prolonged'];

const byUrgentSince = (a: UrgentWarning, b: UrgentWarning) => a.urgentSince - b.urgentSince;

/** Nobody here could act before she came, so a wait starts at her admission at the earliest. */
function minutesWaited(from: number, to: number, labour: Labour): number {
  const start = Math.max(from, minuteOf(labour.case.admittedAt));
  return Math.max(0, to - start) / MINUTE;
}

/** Each with the time at which it turned urgent, the earliest first. */
export function urgentWarningsOf(
  labour: Labour,
  assessment: Assessment,
  now: number,
): UrgentWarning[] {
  return withUrgentTimes(labour, assessment, now)
    .filter((warning): warning is UrgentWarning => warning.urgentSince !== undefined)
    .sort(byUrgentSince);
}

export function acknowledgementOf(warning: UrgentWarning, labour: Labour): Occasion {
  // A wrong clock or a slip can make a warning look urgent long before it is.
  const given = acknowledgementsOf(warning, labour.acknowledgements)
    .filter(({ acknowledgedAt }) => !isAhead(warning.urgentSince, minuteOf(acknowledgedAt)))
    .find(wasUrgent);
  if (!given) {
    return { midwifeId: responsibleAt(labour, warning.urgentSince), wasDone: false };
  }
  const acknowledgedAt = minuteOf(given.acknowledgedAt);
  const minutes = minutesWaited(shownAt(warning, labour, acknowledgedAt), acknowledgedAt, labour);
  return { midwifeId: given.recordedBy, wasDone: true, minutes };
}

/** She knew a reading when she took it, however late she saved it. An untimed answer counts from its save. */
function fromWhenKnown(warning: UrgentWarning, labour: Labour, decidedAt: number): UrgentWarning {
  return UNTIMED_RULES.includes(warning.ruleCode)
    ? { ...warning, urgentSince: shownAt(warning, labour, decidedAt) }
    : warning;
}

/** The oldest warning that still stood at the decision, or else the last one before it. */
function warningBehind(
  decidedAt: number,
  warnings: UrgentWarning[],
  labour: Labour,
): UrgentWarning | undefined {
  const atDecision = labourAsOf(labour, decidedAt);
  const before = warnings
    .map((warning) => fromWhenKnown(warning, labour, decidedAt))
    .filter((warning) => warning.urgentSince <= decidedAt && isStillUrgent(warning, atDecision))
    .sort(byUrgentSince);
  const standing = before.find(
    ({ resolvedAt }) => resolvedAt === undefined || resolvedAt >= decidedAt,
  );
  return standing ?? before.at(-1);
}

/** Undefined if the mother had no urgent warning, or was referred before she had one. */
export function referralWaitsOf(
  urgent: UrgentWarning[],
  labour: Labour,
): { decision: Occasion; departure?: Occasion } | undefined {
  const hers = urgent.filter((warning) => newbornOf(warning) === undefined);
  const decision = referralDecisionOf(labour);
  const warning = decision ? warningBehind(minuteOf(decision.decidedAt), hers, labour) : hers[0];
  if (!warning) {
    return undefined;
  }
  if (!decision) {
    return { decision: { midwifeId: responsibleAt(labour, warning.urgentSince), wasDone: false } };
  }

  const { decidedAt, referredBy } = decision;
  const midwifeId = isMemberId(referredBy)
    ? referredBy
    : responsibleAt(labour, minuteOf(decidedAt));
  const waitUntil = (time?: string): Occasion =>
    time === undefined
      ? { midwifeId, wasDone: false }
      : {
          midwifeId,
          wasDone: true,
          minutes: minutesWaited(warning.urgentSince, minuteOf(time), labour),
        };
  return { decision: waitUntil(decidedAt), departure: waitUntil(labour.referral?.leftAt) };
}
