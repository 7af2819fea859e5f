import {
  isReasonToReferMother,
  minuteOf,
  qualityOf,
  referralDecisionOf,
  RULE_CODES,
  type Assessment,
  type CaseFields,
  type CaseQuality,
  type Labour,
  type ReferralReason,
} from '@lahira/domain';
import { countsOfCase, type CountedEvent } from './countsOfCase';

/** All that the report needs of a case. It is stored whenever the case changes. */
export interface CaseSummary {
  caseId: string;
  details: Pick<CaseFields, 'patientName' | 'mrn' | 'village' | 'district' | 'admittedAt'> & {
    referralReason?: ReferralReason;
  };
  events: CountedEvent[];
  quality: CaseQuality;
}

/** The report shows the start of a reason. The register has all of it. */
const SHOWN_LETTERS = 80;

function referralReasonOf(
  labour: Labour,
  { warnings, milestones }: Assessment,
): ReferralReason | undefined {
  const decision = referralDecisionOf(labour);
  if (!decision) {
    return undefined;
  }
  const { icdTitle, diagnosisText, referralReason, suggestedReason } = labour.referral ?? {};
  // A suggested reason lists all her warnings, so such a case is counted under the gravest one.
  const ownReason = referralReason === suggestedReason ? undefined : referralReason;
  const text = [icdTitle, diagnosisText, ownReason].find(Boolean);
  if (text) {
    return { text: [...text].slice(0, SHOWN_LETTERS).join('') };
  }
  const decidedAt = minuteOf(decision.decidedAt);
  const standing = warnings
    .filter((warning) => isReasonToReferMother(warning, decidedAt, milestones.lastBirthAt))
    .filter(({ first }) => first.at <= decidedAt)
    .filter(({ resolvedAt }) => resolvedAt === undefined || resolvedAt >= decidedAt);
  return {
    ruleCode: RULE_CODES.find((code) => standing.some(({ ruleCode }) => ruleCode === code)),
  };
}

export function summariseCase(labour: Labour, assessment: Assessment): CaseSummary {
  const { id, patientName, mrn, village, district, admittedAt } = labour.case;
  const referralReason = referralReasonOf(labour, assessment);
  return {
    caseId: id,
    details: { patientName, mrn, village, district, admittedAt, referralReason },
    events: countsOfCase(labour, assessment),
    quality: qualityOf(labour),
  };
}
