import { birth, CASE_ID, caseAdmitted, changed, drug, labourWith } from '../../test/labours';
import { timelineOf } from '../labour/timeline';
import { medicationsOf } from './medications';
import { referenceTo } from './resources';

const second = birth('09:05', { fetus: 2 });

it.each([
  ['the mother', 0, referenceTo(CASE_ID)],
  ['the second twin', 2, referenceTo(second.record.id)],
  ['a baby whose birth is not recorded', 3, { display: 'Baby' }],
])('gives a drug to %s if its entry says so', (_, patient, subject) => {
  const labour = labourWith(
    caseAdmitted('08:00', { fetusCount: 3 }),
    birth('09:00'),
    second,
    changed(drug('09:30', 'Vit K'), { patient }),
  );

  expect(medicationsOf(labour, timelineOf(labour))[0].subject).toEqual(subject);
});

it('does not call a drip of magnesium completed, since its stop is not recorded', () => {
  const labour = labourWith(drug('09:00', 'MgSO4', '6 g drip'));

  expect(medicationsOf(labour, timelineOf(labour))[0].status).toBe('unknown');
});
