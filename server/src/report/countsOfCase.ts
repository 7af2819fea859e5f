import {
  babiesOf,
  careEndOf,
  careTimeOf,
  compact,
  compareText,
  hasMotherDied,
  hasWarned,
  LIMITS,
  measuredOf,
  outcomeOfCare,
  referralDecisionOf,
  resuscitationOf,
  wasTickedInNotes,
  type Assessment,
  type BabyCareField,
  type Birth,
  type Labour,
  type ReportCount,
  type ReportTag,
} from '@lahira/domain';

/** One addition to one count. Its time decides the month. */
export interface CountedEvent {
  tag: ReportTag;
  at: string;
  /** Set where a baby is counted, and not the mother. */
  fetus?: number;
}

/** The time under each count that applies. */
type CountTimes = Partial<Record<ReportCount, string>>;

const PRE_ECLAMPSIA_CODES = /^O1[145]/;
const HAEMORRHAGE_CODES = /^O72/;

const timeIf = (applies: boolean, time?: string) => (applies ? time : undefined);

function wasDiagnosed(codes: RegExp, labour: Labour): boolean {
  const diagnosed = compact([outcomeOfCare(labour)?.icdCode, labour.referral?.icdCode]);
  return diagnosed.some((code) => codes.test(code));
}

/** By her diagnosis, or by high blood pressure with protein, a fit or magnesium. */
function hadPreEclampsia(labour: Labour, assessment: Assessment): boolean {
  const hasFurtherSign =
    hasWarned(assessment, 'urine_protein') ||
    measuredOf(assessment.readings, 'sign').some(({ code }) => code === 'fit') ||
    assessment.magnesiumCourses.length > 0;
  return (
    wasDiagnosed(PRE_ECLAMPSIA_CODES, labour) ||
    (hasWarned(assessment, 'bp_high') && hasFurtherSign)
  );
}

function hadHaemorrhage(labour: Labour, assessment: Assessment): boolean {
  return wasDiagnosed(HAEMORRHAGE_CODES, labour) || hasWarned(assessment, 'haemorrhage');
}

function hadAsphyxia(baby: Birth, labour: Labour): boolean {
  const { apgar1, apgar5 } = baby;
  const hasLowScore = compact([apgar1, apgar5]).some((score) => score < LIMITS.apgar.below);
  return hasLowScore || resuscitationOf(baby, labour).includes('ventilated');
}

function countsOfBaby(baby: Birth, labour: Labour): CountTimes {
  const { birthAt, babySex, weightGrams } = baby;
  if (!baby.liveBirth) {
    return { births: birthAt, stillbirths: birthAt };
  }
  const had = (care: BabyCareField) =>
    careTimeOf(care, baby, labour) !== undefined || wasTickedInNotes(care, labour.deliveryNotes);
  const isWeighed = weightGrams !== undefined;
  return {
    births: birthAt,
    liveBirths: birthAt,
    boys: timeIf(babySex === 'M', birthAt),
    girls: timeIf(babySex === 'F', birthAt),
    lowBirthWeight: timeIf(isWeighed && weightGrams < LIMITS.birthWeight.below, birthAt),
    normalBirthWeight: timeIf(isWeighed && weightGrams >= LIMITS.birthWeight.below, birthAt),
    imd: timeIf(had('imdAt'), birthAt),
    vitaminK: timeIf(had('vitaminKAt'), birthAt),
    hepatitisB: timeIf(had('hepatitisBAt'), birthAt),
    asphyxia: timeIf(hadAsphyxia(baby, labour), birthAt),
    newbornReferrals: baby.referredAt,
    newbornDeaths: baby.diedAt,
  };
}

function countsOfMother(labour: Labour, assessment: Assessment): CountTimes {
  const { admittedAt } = labour.case;
  const outcome = outcomeOfCare(labour);
  const [birthAt] = babiesOf(labour)
    .map((baby) => baby.birthAt)
    .sort(compareText);
  const referredAt = referralDecisionOf(labour)?.decidedAt;
  const diedAt = timeIf(hasMotherDied(outcome), outcome?.diedAt ?? careEndOf(labour));
  const isReferredFirst =
    referredAt !== undefined && (birthAt === undefined || referredAt < birthAt);
  const endedAt = birthAt ?? referredAt ?? diedAt ?? admittedAt;
  return {
    cases: admittedAt,
    alertLine: timeIf(hasWarned(assessment, 'alert_line'), admittedAt),
    actionLine: timeIf(hasWarned(assessment, 'action_line'), admittedAt),
    deliveries: birthAt,
    preEclampsia: timeIf(hadPreEclampsia(labour, assessment), endedAt),
    haemorrhages: timeIf(hadHaemorrhage(labour, assessment), endedAt),
    referrals: referredAt,
    referredBeforeBirth: timeIf(isReferredFirst, referredAt),
    maternalDeaths: diedAt,
    ...(outcome ? { [outcome.mode]: endedAt } : { active: admittedAt }),
  };
}

function toEvents(times: CountTimes, fetus?: number): CountedEvent[] {
  return Object.entries(times)
    .filter(([, at]) => at !== undefined)
    .map(([tag, at]) => ({ tag: tag as ReportTag, at, fetus }));
}

/** What one case adds to the report. The screen, the lists and the register all go by this. */
export function countsOfCase(labour: Labour, assessment: Assessment): CountedEvent[] {
  if (labour.case.deleted) {
    return [];
  }
  return [
    ...toEvents(countsOfMother(labour, assessment)),
    ...babiesOf(labour).flatMap((baby) => toEvents(countsOfBaby(baby, labour), baby.fetus)),
  ];
}
