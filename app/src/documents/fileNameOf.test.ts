import { caseAdmitted } from '@lahira/domain/test/labours';
import { documentDataOf } from '../../test/documentDataOf';
import { fileNameOf } from './fileNameOf';

const nameFor = (details) =>
  fileNameOf('Partograph', documentDataOf(caseAdmitted('08:00', details)));

it('keeps her name and record number out of the name of a file', () => {
  expect(nameFor({ patientName: 'Siti', mrn: '4477' })).toBe('Partograph 2027-01-07 0800 000000');
});

it('gives different names to two women who were admitted in the same minute', () => {
  expect(nameFor({ id: '00000000-0000-4000-8000-000000a1b2c3' })).not.toBe(nameFor({}));
});
