import { caseAdmitted, fhr, iso } from '@lahira/domain/test/labours';
import { ENGLISH } from '../../../test/documentDataOf';
import { describeWrite } from './describeWrite';

const changeTo = ({ entity, record }, fields) =>
  describeWrite({ entity, before: record, fields }, ENGLISH);

it('gives the old and the new value and time of a corrected reading', () => {
  expect(changeTo(fhr('09:00', 140), { valueNum: 150, takenAt: iso('09:05') })).toEqual({
    action: 'Edited',
    title: 'FHR 140 → FHR 150',
    details: ['Measured 07/01/2027, 09:00 → 07/01/2027, 09:05'],
  });
});

it('lists the changed fields of an admission, with her text as typed', () => {
  expect(
    changeTo(caseAdmitted('08:00', { bed: 'F', mrn: '17' }), {
      bed: 'M',
      mrn: null,
      membranes: 'ruptured',
    }).details,
  ).toEqual(['Bed: F → M', 'Record number: 17 → –', 'Membranes: Intact → Ruptured']);
});

it('shows the values of a refused write that makes no valid record', () => {
  expect(changeTo(fhr('09:00', 140), { valueNum: 999 }).details).toEqual(['valueNum: 140 → 999']);
});
