import type { RegisterRow, ReportCount } from '@lahira/domain';
import type { Locale } from '@i18n/locale';
import { describeAddress, nameOfPatient } from '@text/describeCase';
import { describeFieldValue } from '@text/describeField';
import type { Column } from './column';

type Row = Omit<RegisterRow, 'baby' | 'bloodLossMl'>;

/** The columns that the register, the referrals and the claims share. */
export function motherColumns(locale: Locale) {
  const { words } = locale;
  const { fields } = words;
  return {
    date: { title: words.form.date, shows: 'date', cellOf: ({ at }) => at },
    clock: { title: words.workbook.time, shows: 'clock', cellOf: ({ at }) => at },
    name: { title: fields.patientName, cellOf: ({ mother }) => nameOfPatient(mother, words) },
    mrn: { title: fields.mrn, csvPrefix: 'RM', cellOf: ({ mother }) => mother.mrn },
    nik: { title: fields.nik, csvPrefix: 'NIK', cellOf: ({ mother }) => mother.nik },
    jknNumber: {
      title: fields.jknNumber,
      csvPrefix: 'JKN',
      cellOf: ({ mother }) => mother.jknNumber,
    },
    payer: {
      title: fields.payer,
      cellOf: ({ mother }) => describeFieldValue(mother.payer, locale),
    },
    village: { title: fields.village, cellOf: ({ mother }) => mother.village },
    address: { title: fields.address, cellOf: ({ mother }) => describeAddress(mother) },
    age: { title: fields.age, cellOf: ({ mother }) => mother.age },
    gravida: { title: fields.gravida, cellOf: ({ mother }) => mother.gravida },
    para: { title: fields.para, cellOf: ({ mother }) => mother.para },
    abortus: { title: fields.abortus, cellOf: ({ mother }) => mother.abortus },
    gestation: {
      title: `${fields.gestationWeeks} (${words.units.weeks})`,
      cellOf: ({ mother }) => mother.gestationWeeks,
    },
  } satisfies Record<string, Column<Row>>;
}

/** How her referral ended. */
export function resultColumns(locale: Locale): Column<Row>[] {
  return (['motherResult', 'resultBirthMode', 'babyResult'] as const).map((name) => ({
    title: locale.words.fields[name],
    cellOf: (row) => describeFieldValue(row[name], locale),
  }));
}

/** A column of ones, whose sum is the count of the same name. */
export function countColumn(tag: ReportCount, { words }: Locale): Column<Row> {
  return {
    title: words.reportCounts[tag],
    cellOf: ({ countedIn }) => (countedIn.includes(tag) ? 1 : undefined),
  };
}
