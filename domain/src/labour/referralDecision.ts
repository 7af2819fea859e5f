import { compact } from '../compact';
import { compareText } from '../compare';
import type { Referral } from '../records/referral';
import { careEndOf, outcomeOfCare } from './closings';
import type { Labour } from './labour';

export interface ReferralDecision {
  decidedAt: string;
  /** A member's id or a code. */
  referredBy: string;
  referrerName?: string;
}

/** The form asks for these only once she has decided. Version 1 could store them with no time. */
function showsDecision(referral: Referral): boolean {
  const { decidedAt, leftAt, destination, referralReason, escort, checklist = [] } = referral;
  return [decidedAt, leftAt, destination, referralReason, escort, ...checklist].some(Boolean);
}

function decisionInReferral({ referral }: Labour): ReferralDecision | undefined {
  if (!referral || !showsDecision(referral)) {
    return undefined;
  }
  const { createdAt, leftAt, recordedBy } = referral;
  const leftEarlier = leftAt !== undefined && leftAt < createdAt;
  return { decidedAt: leftEarlier ? leftAt : createdAt, referredBy: recordedBy };
}

function decisionAtClosing(labour: Labour): ReferralDecision | undefined {
  const outcome = outcomeOfCare(labour);
  const decidedAt = careEndOf(labour);
  if (outcome?.mode !== 'referred_out' || decidedAt === undefined) {
    return undefined;
  }
  return { decidedAt, referredBy: outcome.recordedBy };
}

/**
 * When the mother was referred and by whom, or undefined if nobody decided to refer her. What she
 * did not say is taken from the first record of the decision: the referral or the closing.
 */
export function referralDecisionOf(labour: Labour): ReferralDecision | undefined {
  const [first] = compact([decisionInReferral(labour), decisionAtClosing(labour)]).sort((a, b) =>
    compareText(a.decidedAt, b.decidedAt),
  );
  if (!first) {
    return undefined;
  }
  const { referral } = labour;
  return {
    decidedAt: referral?.decidedAt ?? first.decidedAt,
    referredBy: referral?.referredBy ?? first.referredBy,
    referrerName: referral?.referrerName,
  };
}

export function isReferred(labour: Labour): boolean {
  return referralDecisionOf(labour) !== undefined;
}

/** She then counts as referred whatever the referral holds, so it cannot be called off. */
export function isClosedAsReferred(labour: Labour): boolean {
  return decisionAtClosing(labour) !== undefined;
}
