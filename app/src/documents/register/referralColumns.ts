import type { ReferralRow } from '@lahira/domain';
import { describeDiagnosis } from '@text/describeCase';
import { describePerson } from '@text/describePerson';
import type { Column, ColumnContext } from './column';
import { countColumn, motherColumns, resultColumns } from './motherColumns';

export function referralColumns({ locale, nameOf }: ColumnContext): Column<ReferralRow>[] {
  const { words } = locale;
  const { fields } = words;
  return [
    ...Object.values(motherColumns(locale)),
    {
      title: words.workbook.patient,
      cellOf: ({ fetus }) => (fetus === undefined ? words.baby.mother : words.readings.baby(fetus)),
    },
    { title: fields.referralReason, cellOf: ({ reason }) => reason },
    { title: fields.icdTitle, cellOf: describeDiagnosis },
    { title: fields.destination, cellOf: ({ destination }) => destination },
    {
      title: fields.referredBy,
      cellOf: ({ referredBy, referrerName }) =>
        referredBy ? describePerson('referredBy', referredBy, nameOf, words, referrerName) : '',
    },
    { title: fields.leftAt, shows: 'dateTime', cellOf: ({ leftAt }) => leftAt },
    ...resultColumns(locale),
    countColumn('referrals', locale),
    countColumn('referredBeforeBirth', locale),
    countColumn('newbornReferrals', locale),
  ];
}
