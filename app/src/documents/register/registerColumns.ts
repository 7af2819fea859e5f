import type { RegisterRow, ReportCount } from '@lahira/domain';
import { describeAttendant } from '@text/describeBirth';
import { describeDiagnosis } from '@text/describeCase';
import { describeFieldValue } from '@text/describeField';
import type { Column, ColumnContext } from './column';
import { countColumn, motherColumns, resultColumns } from './motherColumns';

const COUNTS: ReportCount[] = [
  'deliveries',
  'liveBirths',
  'stillbirths',
  'lowBirthWeight',
  'normalBirthWeight',
  'imd',
  'vitaminK',
  'hepatitisB',
  'preEclampsia',
  'haemorrhages',
  'asphyxia',
  'referredBeforeBirth',
  'maternalDeaths',
  'newbornDeaths',
];

/** What a row can be about. The first that applies names it. */
const EVENTS = [
  'liveBirths',
  'stillbirths',
  'referredBeforeBirth',
  'maternalDeaths',
  'newbornDeaths',
  'preEclampsia',
  'haemorrhages',
] as const;

export function attendantColumn({ locale: { words }, nameOf }: ColumnContext): Column<RegisterRow> {
  return {
    title: words.fields.attendedBy,
    cellOf: ({ baby }) => describeAttendant(baby ?? {}, nameOf, words),
  };
}

export function registerColumns(context: ColumnContext): Column<RegisterRow>[] {
  const { locale } = context;
  const { words } = locale;
  const { fields, workbook } = words;
  const { date, clock, ...identity } = motherColumns(locale);
  const inWords = (value: unknown) => describeFieldValue(value, locale);
  const { referred, died, mother: theMother, single: theBaby } = words.baby;

  function describeEvent({ countedIn }: RegisterRow): string | undefined {
    const event = EVENTS.find((tag) => countedIn.includes(tag));
    return event ? workbook.events[event] : undefined;
  }

  return [
    date,
    clock,
    { title: workbook.event, cellOf: describeEvent },
    ...Object.values(identity),
    { title: fields.fetus, cellOf: ({ baby }) => baby?.fetus },
    { title: fields.mode, cellOf: ({ baby }) => inWords(baby?.mode) },
    { title: fields.place, cellOf: ({ baby }) => inWords(baby?.place) },
    attendantColumn(context),
    { title: fields.babySex, cellOf: ({ baby }) => inWords(baby?.babySex) },
    { title: `${fields.weightGrams} (g)`, cellOf: ({ baby }) => baby?.weightGrams },
    { title: `${fields.lengthCm} (cm)`, cellOf: ({ baby }) => baby?.lengthCm },
    { title: `${fields.headCm} (cm)`, cellOf: ({ baby }) => baby?.headCm },
    { title: fields.apgar1, cellOf: ({ baby }) => baby?.apgar1 },
    { title: fields.apgar5, cellOf: ({ baby }) => baby?.apgar5 },
    { title: fields.apgar10, cellOf: ({ baby }) => baby?.apgar10 },
    { title: `${words.types.blood_loss} (mL)`, cellOf: ({ bloodLossMl }) => bloodLossMl },
    ...COUNTS.map((tag) => countColumn(tag, locale)),
    { title: fields.icdTitle, cellOf: ({ mother }) => describeDiagnosis(mother) },
    { title: fields.motherCondition, cellOf: ({ mother }) => inWords(mother.condition) },
    {
      title: workbook.timeOf(referred(theMother)),
      shows: 'dateTime',
      cellOf: ({ mother }) => mother.referredAt,
    },
    { title: fields.referralReason, cellOf: ({ mother }) => mother.referralReason },
    {
      title: workbook.timeOf(referred(theBaby)),
      shows: 'dateTime',
      cellOf: ({ baby }) => baby?.referredAt,
    },
    { title: fields.referralCause, cellOf: ({ baby }) => baby?.referralCause },
    {
      title: workbook.timeOf(died(theMother)),
      shows: 'dateTime',
      cellOf: ({ mother }) => mother.diedAt,
    },
    { title: `${fields.deathCause} (${theMother})`, cellOf: ({ mother }) => mother.deathCause },
    {
      title: workbook.timeOf(died(theBaby)),
      shows: 'dateTime',
      cellOf: ({ baby }) => baby?.diedAt,
    },
    { title: `${fields.deathCause} (${theBaby})`, cellOf: ({ baby }) => baby?.deathCause },
    ...resultColumns(locale),
  ];
}
