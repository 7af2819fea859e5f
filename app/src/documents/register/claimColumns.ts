import { isBornAfterLeaving, type RegisterRow } from '@lahira/domain';
import { describeDiagnosis } from '@text/describeCase';
import { describeFieldValue } from '@text/describeField';
import { serviceDateOf } from '../claim/serviceDateOf';
import type { Column, ColumnContext } from './column';
import { motherColumns } from './motherColumns';
import { attendantColumn } from './registerColumns';

/** One row for each woman who gave birth under JKN. With no payer recorded, her JKN number decides. */
export function isClaimed({ countedIn, mother: { payer, jknNumber } }: RegisterRow): boolean {
  const isUnderJkn = payer === undefined ? jknNumber !== undefined : payer === 'jkn';
  return isUnderJkn && countedIn.includes('deliveries');
}

function hadLeftAtBirth({ at, leftAt, baby }: RegisterRow): boolean {
  return baby?.place !== 'facility' && isBornAfterLeaving({ birthAt: at }, { leftAt });
}

export function claimColumns(context: ColumnContext): Column<RegisterRow>[] {
  const { locale } = context;
  const { fields, papers, workbook } = locale.words;
  const { name, nik, jknNumber, address, date, gravida, para, abortus } = motherColumns(locale);
  return [
    name,
    nik,
    jknNumber,
    address,
    { title: fields.contactPhone, cellOf: ({ mother }) => mother.contactPhone },
    {
      ...date,
      title: papers.serviceDate,
      cellOf: ({ mother, at, leftAt }) => serviceDateOf(mother.admittedAt, at, leftAt),
    },
    gravida,
    para,
    abortus,
    { title: fields.mode, cellOf: ({ mother }) => describeFieldValue(mother.deliveryMode, locale) },
    { title: fields.place, cellOf: ({ baby }) => describeFieldValue(baby?.place, locale) },
    {
      title: workbook.bornAfterLeaving,
      cellOf: (row) => (hadLeftAtBirth(row) ? describeFieldValue(true, locale) : undefined),
    },
    attendantColumn(context),
    { title: fields.icdTitle, cellOf: ({ mother }) => describeDiagnosis(mother) },
  ];
}
