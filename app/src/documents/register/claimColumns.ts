import type { RegisterRow } from '@lahira/domain';
import { describeDiagnosis } from '@text/describeCase';
import { describeFieldValue } from '@text/describeField';
import { serviceDateOf } from '../claim/serviceDateOf';
import type { Column, ColumnContext } from './column';
import { motherColumns } from './motherColumns';

/** One row for each woman who gave birth under JKN. With no payer recorded, her JKN number decides. */
export function isClaimed({ countedIn, mother: { payer, jknNumber } }: RegisterRow): boolean {
  const isUnderJkn = payer === undefined ? jknNumber !== undefined : payer === 'jkn';
  return isUnderJkn && countedIn.includes('deliveries');
}

export function claimColumns({ locale }: ColumnContext): Column<RegisterRow>[] {
  const { fields, papers } = locale.words;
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
      cellOf: ({ mother, at }) => serviceDateOf(mother.admittedAt, at),
    },
    gravida,
    para,
    abortus,
    { title: fields.mode, cellOf: ({ mother }) => describeFieldValue(mother.deliveryMode, locale) },
    { title: fields.place, cellOf: ({ baby }) => describeFieldValue(baby?.place, locale) },
    { title: fields.icdTitle, cellOf: ({ mother }) => describeDiagnosis(mother) },
  ];
}
