import { birth, caseAdmitted, liquor } from '@lahira/domain/test/labours';
import { documentDataOf } from '../../test/documentDataOf';
import { describeMembranes } from './describeMembranes';

it('does not give the time of the birth as the time of a rupture that nobody recorded', () => {
  const documentData = documentDataOf(
    caseAdmitted('08:00', { membranes: 'intact' }),
    birth('09:30'),
  );

  expect(describeMembranes(documentData)).toBe('Ruptured after 07/01/2027, 08:00');
});

it('says when they were last found intact', () => {
  const documentData = documentDataOf(
    caseAdmitted('08:00', { membranes: 'intact' }),
    liquor('09:00', 'I'),
    birth('09:30'),
  );

  expect(describeMembranes(documentData)).toBe('Ruptured after 07/01/2027, 09:00');
});
