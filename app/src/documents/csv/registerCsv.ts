import { localClock, type RegisterRow, type Report } from '@lahira/domain';
import type { Locale } from '@i18n/locale';
import { describeAttendant, describeTimeAndCause } from '@text/describeBirth';
import { describeFieldValue } from '@text/describeField';
import { toCsv, type CsvCell } from './toCsv';

/** Excel would drop the zeros of 001234 and make a date of 12-03-24. */
function asText(recordNumber = ''): string {
  return /^\d[\d\s.,/-]*$/.test(recordNumber) ? `RM ${recordNumber}` : recordNumber;
}

/** One row for each baby born in the month. */
export function registerCsv({ register }: Report, locale: Locale): string {
  const { words, format } = locale;
  const { fields, baby } = words;
  const inWords = (value: unknown) => describeFieldValue(value, locale);
  const columns: [string, (row: RegisterRow) => CsvCell][] = [
    [words.form.date, (row) => format.date(row.birthAt)],
    [fields.birthAt, (row) => localClock(Date.parse(row.birthAt), locale.timeZone)],
    [fields.patientName, (row) => row.patientName],
    [fields.mrn, (row) => asText(row.mrn)],
    [fields.age, (row) => row.age],
    [fields.address, (row) => row.address],
    [fields.gravida, (row) => row.gravida],
    [fields.para, (row) => row.para],
    [fields.abortus, (row) => row.abortus],
    [`${fields.gestationWeeks} (${words.units.weeks})`, (row) => row.gestationWeeks],
    [fields.fetus, (row) => row.fetus],
    [fields.mode, (row) => inWords(row.mode)],
    [fields.liveBirth, (row) => inWords(row.liveBirth)],
    [fields.babySex, (row) => inWords(row.babySex)],
    [`${fields.weightGrams} (g)`, (row) => row.weightGrams],
    [`${fields.lengthCm} (cm)`, (row) => row.lengthCm],
    [fields.apgar1, (row) => row.apgar1],
    [fields.apgar5, (row) => row.apgar5],
    [`${words.types.blood_loss} (mL)`, (row) => row.bloodLossMl],
    [fields.motherCondition, (row) => inWords(row.motherCondition)],
    [words.codes.referred, (row) => inWords(row.referred)],
    [words.form.attendant, (row) => row.attendant ?? describeAttendant(row, () => '', words)],
    [fields.place, (row) => inWords(row.place)],
    [`${fields.headCm} (cm)`, (row) => row.headCm],
    [fields.apgar10, (row) => row.apgar10],
    [
      baby.referred(baby.single),
      (row) => describeTimeAndCause(row.referredAt, row.referralCause, locale),
    ],
    [baby.died(baby.single), (row) => describeTimeAndCause(row.diedAt, row.deathCause, locale)],
    [
      baby.died(baby.mother),
      (row) => describeTimeAndCause(row.motherDiedAt, row.motherDeathCause, locale),
    ],
  ];
  return toCsv(
    [
      columns.map(([title]) => title),
      ...register.map((row) => columns.map(([, cellOf]) => cellOf(row))),
    ],
    locale,
  );
}
