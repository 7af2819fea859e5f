import {
  compact,
  hasTwins,
  isNewbornDrug,
  MOTHER,
  namesBabyDrug,
  readingValueOf,
  twinNumberOf,
  type BirthFields,
  type CaseFields,
  type EntityRecord,
  type Labour,
} from '@lahira/domain';
import type { Locale, Words } from '@i18n/locale';
import { joinParts } from '@utils/joinParts';
import { describeTimeAndCause } from './describeBirth';
import { describeDiagnosis } from './describeCase';
import { describeCode } from './describeCode';
import { describeMedication } from './describeDrug';
import { describeNote } from './describeNote';
import { describeReading } from './describeReading';
import { nameOfRecipient } from './nameOfRecipient';
import { titleOfAcknowledged } from './titleOfAcknowledged';

export function nameOfBirth(twin: number | undefined, { birth }: Words): string {
  return twin ? birth.twinBorn(twin) : birth.babyBorn;
}

/** What is known of the baby so far, which may be nothing. */
export function describeBaby(
  birth: Omit<BirthFields, 'caseId' | 'deleted' | 'fetus' | 'birthAt'>,
  { words, format }: Locale,
): string {
  const { liveBirth, babySex, weightGrams, lengthCm, headCm, apgar1, apgar5, apgar10, mode } =
    birth;
  const scores = apgar10 === undefined ? [apgar1, apgar5] : [apgar1, apgar5, apgar10];
  return joinParts([
    !liveBirth && words.codes.stillborn,
    babySex !== 'unknown' && describeCode(words.codes, babySex, words),
    weightGrams !== undefined && `${format.number(weightGrams)} g`,
    lengthCm !== undefined && `${format.number(lengthCm)} cm`,
    headCm !== undefined && words.baby.head(`${format.number(headCm)} cm`),
    compact(scores).length > 0 && `Apgar ${scores.map((score) => score ?? '–').join('/')}`,
    mode && describeCode(words.codes, mode, words),
  ]);
}

/** Without her case, a first twin cannot be told from a single baby. */
function twinNumberOfBirth({ fetus }: BirthFields, caseRecord?: CaseFields): number | undefined {
  if (caseRecord) {
    return twinNumberOf(caseRecord, fetus);
  }
  return fetus > 1 ? fetus : undefined;
}

/** Whom the entry names. The mother's drugs need no mark, unless they could be read as a baby's. */
function patientMarkOf(
  { entity, record }: EntityRecord<'medication' | 'note'>,
  words: Words,
  caseRecord?: CaseFields,
): string | undefined {
  const { patient } = record;
  const isPlainlyHers =
    entity === 'medication' && patient === MOTHER && !namesBabyDrug(record.name);
  if (patient === undefined || isPlainlyHers) {
    return undefined;
  }
  return nameOfRecipient(patient, hasTwins(caseRecord ?? {}), words);
}

/** Any record in one line. */
export function describeRecord(
  { entity, record }: EntityRecord,
  locale: Locale,
  caseRecord?: CaseFields,
): string {
  const { words } = locale;
  switch (entity) {
    case 'observation':
      return describeReading(readingValueOf(record.type, record), locale, record.fetus);
    case 'medication':
      return joinParts([
        patientMarkOf({ entity, record }, words, caseRecord),
        describeMedication(record, locale),
      ]);
    case 'note':
      return joinParts([
        patientMarkOf({ entity, record }, words, caseRecord),
        `${record.action ? words.fields.action : words.entities.note}: ${describeNote(record, words)}`,
      ]);
    case 'birth':
      return joinParts([
        nameOfBirth(twinNumberOfBirth(record, caseRecord), words),
        describeBaby(record, locale),
      ]);
    case 'acknowledgement':
      return joinParts([
        `${words.entities.acknowledgement}: ${titleOfAcknowledged(record, words, caseRecord)}`,
        record.note,
      ]);
    case 'reopening':
      return joinParts([
        `${words.entities.reopening}: ${record.reason}`,
        record.careGoesOn && words.fields.careGoesOn,
      ]);
    case 'handover':
      return joinParts([describeCode(words.handoverSteps, record.step, words), record.note]);
    case 'outcome':
      return joinParts([
        `${words.entities.outcome}: ${describeCode(words.codes, record.mode, words)}`,
        record.motherCondition &&
          `${words.fields.motherCondition}: ${describeCode(words.codes, record.motherCondition, words)}`,
        describeTimeAndCause(record.diedAt, record.deathCause, locale),
        describeDiagnosis(record),
      ]);
    default:
      return words.entities[entity];
  }
}

/** Unmarked, a newborn's drug among the mother's entries would read as hers. */
export function markedForBaby(text: string, isForBaby: boolean, words: Words): string {
  return joinParts([isForBaby && words.baby.single, text]);
}

/** One line of a list that holds both the mother's entries and her babies'. */
export function describeEntry(entry: EntityRecord, labour: Labour, locale: Locale): string {
  const text = describeRecord(entry, locale, labour.case);
  const namesNobody = entry.entity === 'medication' && entry.record.patient === undefined;
  return markedForBaby(text, namesNobody && isNewbornDrug(entry, labour), locale.words);
}
