import { birth, caseAdmitted, drug, fhr, iso, note, placenta } from '@lahira/domain/test/labours';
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
  expect(changeTo(fhr('09:00', 140), { valueNum: 999 }).details).toEqual(['Value: 140 → 999']);
});

it('names the type of a refused new reading', () => {
  const write = { entity: 'observation', fields: { type: 'pulse', valueNum: 999 } };

  expect(describeWrite(write, ENGLISH).details).toEqual(['Observation: Pulse', 'Value: 999']);
});

it('says which stage a problem belongs to', () => {
  expect(changeTo(placenta('09:10'), { stage3Problem: 'Retained' }).details).toEqual([
    'Third stage · Other problem: Retained',
  ]);
});

it.each([
  ['Born', birth('09:00')],
  ['Given', drug('09:00', 'Ampisilin')],
  ['Noted', note('09:00', 'Walking')],
])('says "%s" of an entry that was not measured', (verb, entry) => {
  expect(changeTo(entry, { deleted: true }).details).toEqual([`${verb} 07/01/2027, 09:00`]);
});
