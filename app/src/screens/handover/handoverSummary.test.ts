import { birth, bloodLoss, byDewi, drug, iso } from '@lahira/domain/test/labours';
import { documentDataOf } from '../../../test/documentDataOf';
import { handoverText } from './handoverSummary';

it('tells the next midwife that a blood loss may be counted twice', () => {
  const losses = [bloodLoss('10:20', 300), byDewi(bloodLoss('10:21', 250))];

  expect(handoverText(documentDataOf(birth('10:00'), ...losses))).toContain(
    'Check: Blood loss 300 mL (10:20) may be recorded twice',
  );
});

it('does not call magnesium running, since its stop is not recorded', () => {
  const text = handoverText(documentDataOf(drug('09:00', 'MgSO4', '6 g drip')));

  expect(text).toContain('Last magnesium: 09:00: MgSO4 6 g drip');
  expect(text).not.toContain('running');
});

it('tells her when the baby was born', () => {
  expect(handoverText(documentDataOf(birth('10:00')))).toContain('Baby: 10:00: Baby born');
});

it.each([
  ['was stillborn', { liveBirth: false }, 'Stillborn'],
  ['was referred', { referredAt: iso('10:30') }, '10:30: Baby referred'],
  ['has died', { diedAt: iso('10:30') }, '10:30: Baby died'],
])('tells her that the baby %s', (_, fields, text) => {
  expect(handoverText(documentDataOf(birth('10:00', fields)))).toContain(text);
});
