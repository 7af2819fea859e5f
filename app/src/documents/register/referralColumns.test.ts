import { ENGLISH } from '../../../test/documentDataOf';
import { referralColumns } from './referralColumns';

it.each([
  ['Not named', { referredBy: 'nobody' }],
  ['dr. Adi', { referredBy: 'other_person', referrerName: 'dr. Adi' }],
])('gives the referrer as "%s"', (cell, row) => {
  const column = referralColumns({ locale: ENGLISH }).find(({ title }) => title === 'Referred by');

  expect(column.cellOf(row)).toBe(cell);
});
