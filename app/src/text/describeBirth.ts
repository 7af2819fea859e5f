import {
  babiesOf,
  hasMotherDied,
  isMemberId,
  outcomeOfCare,
  takesAttendantName,
  twinNumberOf,
  type BirthFields,
  type CaseFields,
  type Labour,
  type Outcome,
} from '@lahira/domain';
import type { Locale, Words } from '@i18n/locale';
import { joinParts } from '@utils/joinParts';
import { describeCode } from './describeCode';

type BabyEnding = Pick<
  BirthFields,
  'fetus' | 'referredAt' | 'destination' | 'referralCause' | 'diedAt' | 'deathCause'
>;

export const BABY_ENDING_FIELDS = ['referredAt', 'diedAt'] as const;

/** `Baby 2`. Undefined for a single baby. */
export function nameOfTwin(
  caseRecord: CaseFields,
  fetus: number,
  words: Words,
): string | undefined {
  const twin = twinNumberOf(caseRecord, fetus);
  return twin === undefined ? undefined : words.readings.baby(twin);
}

/** `Baby`, or for one of twins `Baby 2`. */
export function nameOfBaby(caseRecord: CaseFields, fetus: number, words: Words): string {
  return nameOfTwin(caseRecord, fetus, words) ?? words.baby.single;
}

/** `Vitamin K1`, or for one of twins `Vitamin K1 (Baby 2)`. */
export function withTwin(
  label: string,
  caseRecord: CaseFields,
  fetus: number,
  words: Words,
): string {
  const twin = nameOfTwin(caseRecord, fetus, words);
  return twin ? `${label} (${twin})` : label;
}

export function describeAttendant(
  { attendedBy, attendantName }: Pick<BirthFields, 'attendedBy' | 'attendantName'>,
  nameOf: (userId: string) => string,
  words: Words,
): string {
  if (attendedBy === undefined) {
    return '';
  }
  if (isMemberId(attendedBy)) {
    return nameOf(attendedBy);
  }
  if (attendedBy === 'other_person' && attendantName) {
    return attendantName;
  }
  return joinParts([
    describeCode(words.codes, attendedBy, words),
    takesAttendantName(attendedBy) && attendantName,
  ]);
}

/** Empty if neither is recorded. */
export function describeTimeAndCause(
  time: string | undefined,
  cause: string | undefined,
  { format }: Locale,
): string {
  return joinParts([time && format.dateTime(time), cause]);
}

/** `Baby 2 referred · Asphyxia`, for a row that gives the time by itself. */
export function describeBabyEnding(
  field: (typeof BABY_ENDING_FIELDS)[number],
  baby: BabyEnding,
  caseRecord: CaseFields,
  words: Words,
): string {
  const name = nameOfBaby(caseRecord, baby.fetus, words);
  return field === 'referredAt'
    ? joinParts([words.baby.referred(name), baby.destination, baby.referralCause])
    : joinParts([words.baby.died(name), baby.deathCause]);
}

/** `Baby 2 referred 07/01/2027, 09:40 · Asphyxia`, or empty. */
export function describeBabyReferral(
  baby: BabyEnding,
  caseRecord: CaseFields,
  locale: Locale,
): string {
  const { words } = locale;
  const when = describeTimeAndCause(baby.referredAt, baby.referralCause, locale);
  return when ? `${words.baby.referred(nameOfBaby(caseRecord, baby.fetus, words))} ${when}` : '';
}

export function describeBabyDeath(
  baby: BabyEnding,
  caseRecord: CaseFields,
  locale: Locale,
): string {
  const { words } = locale;
  const when = describeTimeAndCause(baby.diedAt, baby.deathCause, locale);
  return when ? `${words.baby.died(nameOfBaby(caseRecord, baby.fetus, words))} ${when}` : '';
}

/** Empty if she lived. Version 1 recorded a death with no time or cause. */
export function describeMotherDeath(outcome: Partial<Outcome> | undefined, locale: Locale): string {
  if (!hasMotherDied(outcome)) {
    return '';
  }
  const { died, mother } = locale.words.baby;
  return joinParts(
    [died(mother), describeTimeAndCause(outcome?.diedAt, outcome?.deathCause, locale)],
    ' ',
  );
}

/** A line for the mother's death, and for that of each baby who was born alive. */
export function describeDeaths(labour: Labour, locale: Locale): string[] {
  return [
    describeMotherDeath(outcomeOfCare(labour), locale),
    ...babiesOf(labour).map((baby) => describeBabyDeath(baby, labour.case, locale)),
  ].filter(Boolean);
}
