import { birth, caseAdmitted } from '@lahira/domain/test/labours';
import { documentDataOf } from '../../test/documentDataOf';
import { describeMembranes } from './describeMembranes';

it('does not give the time of the birth as the time of a rupture that nobody recorded', () => {
  const documentData = documentDataOf(
    caseAdmitted('08:00', { membranes: 'intact' }),
    birth('09:30'),
  );

  expect(describeMembranes(documentData)).toBe('Ruptured, time not known');
});
