import {
  babiesOf,
  compareText,
  deliveryModeOf,
  isBirthMode,
  knownAttendantOf,
  notedPlaceOf,
  outcomeOfCare,
  referralDecisionOf,
  registerBabySchema,
  timelineOf,
  whereBorn,
  type Birth,
  type Labour,
  type Outcome,
  type Referral,
  type ReferralRow,
  type RegisterMother,
  type RegisterRow,
  type ReportTag,
} from '@lahira/domain';
import type { CountedEvent } from './countsOfCase';

/** The events that give a row, and the order in which they date it. */
const ROW_EVENTS: ReportTag[] = [
  'births',
  'referredBeforeBirth',
  'maternalDeaths',
  'newbornDeaths',
  'preEclampsia',
  'haemorrhages',
];

/** The mother's counts that the register shows. */
const MOTHER_COUNTS: ReportTag[] = [
  'deliveries',
  'preEclampsia',
  'haemorrhages',
  'referrals',
  'referredBeforeBirth',
  'maternalDeaths',
];

/** One in her own words has a title and no code. */
function diagnosisIn(record?: Outcome | Referral) {
  return { icdCode: record?.icdCode, icdTitle: record?.icdTitle ?? record?.diagnosisText };
}

/** If she left between twins, the later birth was not the facility's. */
function claimedModeOf(labour: Labour): RegisterMother['deliveryMode'] {
  const babies = babiesOf(labour);
  const beforeLeaving = babies.filter((baby) => whereBorn(baby, labour) !== 'after_leaving');
  const leftBetweenTwins = beforeLeaving.length > 0 && beforeLeaving.length < babies.length;
  if (leftBetweenTwins) {
    return deliveryModeOf({ ...labour, births: beforeLeaving });
  }
  const outcome = outcomeOfCare(labour);
  return outcome && isBirthMode(outcome.mode) ? outcome.mode : deliveryModeOf(labour);
}

function motherOf(labour: Labour): RegisterMother {
  const { id, patientName, mrn, nik, jknNumber, payer, age, gravida, para, abortus } = labour.case;
  const { gestationWeeks, admittedAt, address, village, district, regency } = labour.case;
  const outcome = outcomeOfCare(labour);
  const final = diagnosisIn(outcome);
  const { icdCode, icdTitle } = final.icdTitle ? final : diagnosisIn(labour.referral);
  const decision = referralDecisionOf(labour);
  return {
    caseId: id,
    patientName,
    mrn,
    nik,
    jknNumber,
    payer,
    age,
    gravida,
    para,
    abortus,
    gestationWeeks,
    admittedAt,
    address,
    village,
    district,
    regency,
    icdCode,
    icdTitle,
    contactPhone: labour.referral?.contactPhone,
    deliveryMode: claimedModeOf(labour),
    condition: outcome?.motherCondition,
    referredAt: decision?.decidedAt,
    referralReason: decision ? labour.referral?.referralReason : undefined,
    diedAt: outcome?.diedAt,
    deathCause: outcome?.deathCause,
  };
}

function courseOfReferral({ referral }: Labour) {
  const { leftAt, motherResult, resultBirthMode, babyResult } = referral ?? {};
  return { leftAt, motherResult, resultBirthMode, babyResult };
}

function babyOf(birth: Birth, labour: Labour): RegisterRow['baby'] {
  // Twins can be born in different ways, so the outcome gives the mode of a single baby only.
  const closedAs = babiesOf(labour).length === 1 ? outcomeOfCare(labour)?.mode : undefined;
  return registerBabySchema.parse({
    ...birth,
    mode: birth.mode ?? (isBirthMode(closedAs) ? closedAs : undefined),
    place: notedPlaceOf(birth, labour),
    attendedBy: knownAttendantOf(birth, labour),
  });
}

/**
 * A case's rows in the month of these events. Each event is on one row only, so that the columns add
 * up to the report: the mother's are on her first baby's row, or else on a row of her own.
 */
export function registerRowsOf(labour: Labour, events: CountedEvent[]): RegisterRow[] {
  const hers = events.filter(({ tag }) => MOTHER_COUNTS.includes(tag));
  const [firstBirth] = events
    .filter(({ tag }) => tag === 'births')
    .sort((a, b) => compareText(a.at, b.at));

  function rowsOf(birth?: Birth): RegisterRow[] {
    const own = birth ? events.filter(({ fetus }) => fetus === birth.fetus) : [];
    const holdsMother = birth ? birth.fetus === firstBirth?.fetus : firstBirth === undefined;
    const shown = holdsMother ? [...own, ...hers] : own;
    const [dating] = ROW_EVENTS.flatMap((wanted) => shown.filter(({ tag }) => tag === wanted));
    if (!dating) {
      return [];
    }
    const countedIn = shown.map(({ tag }) => tag);
    // She can have rows in two months, and her loss belongs to the one with her delivery.
    const holdsLoss = countedIn.includes('deliveries') || babiesOf(labour).length === 0;
    return [
      {
        at: dating.at,
        countedIn,
        mother: motherOf(labour),
        ...courseOfReferral(labour),
        baby: birth ? babyOf(birth, labour) : undefined,
        bloodLossMl: holdsLoss ? timelineOf(labour).bloodLossMl : undefined,
      },
    ];
  }

  return [...rowsOf(), ...babiesOf(labour).flatMap((birth) => rowsOf(birth))];
}

function referralOfMother(labour: Labour) {
  const { referralReason, destination } = labour.referral ?? {};
  const { referredBy, referrerName } = referralDecisionOf(labour) ?? {};
  return {
    reason: referralReason,
    ...diagnosisIn(labour.referral),
    destination,
    referredBy,
    referrerName,
    ...courseOfReferral(labour),
  };
}

function referralOfBaby({ fetus, referralCause, destination, referredBy, referrerName }: Birth) {
  return { fetus, reason: referralCause, destination, referredBy, referrerName };
}

export function referralRowsOf(labour: Labour, events: CountedEvent[]): ReferralRow[] {
  const isBeforeBirth = events.some(({ tag }) => tag === 'referredBeforeBirth');
  return events
    .filter(({ tag }) => tag === 'referrals' || tag === 'newbornReferrals')
    .map(({ tag, at, fetus }) => {
      const baby = babiesOf(labour).find((birth) => birth.fetus === fetus);
      return {
        at,
        countedIn: !baby && isBeforeBirth ? [tag, 'referredBeforeBirth'] : [tag],
        mother: motherOf(labour),
        ...(baby ? referralOfBaby(baby) : referralOfMother(labour)),
      };
    });
}
