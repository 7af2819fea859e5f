import type { ReferralRow } from '@lahira/domain';
import { describeAttendant } from '@text/describeBirth';
import { describeDiagnosis } from '@text/describeCase';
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
        describeAttendant({ attendedBy: referredBy, attendantName: referrerName }, nameOf, words),
    },
    { title: fields.leftAt, shows: 'dateTime', cellOf: ({ leftAt }) => leftAt },
    ...resultColumns(locale),
    countColumn('referrals', locale),
    countColumn('referredBeforeBirth', locale),
    countColumn('newbornReferrals', locale),
  ];
}
