import {
  birth,
  bloodLoss,
  bp,
  byDewi,
  drug,
  iso,
  referral,
  sign,
} from '@lahira/domain/test/labours';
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

it('tells her where the woman is to be referred, and why', () => {
  const decided = referral('09:30', { destination: 'RSUD Kota', referralReason: 'Eclampsia' });

  expect(handoverText(documentDataOf(decided))).toContain(
    'Referral: 09:30: Referral decided · RSUD Kota · Eclampsia',
  );
});

it('tells her that the woman has left', () => {
  expect(handoverText(documentDataOf(referral('09:30', { leftAt: iso('09:50') })))).toContain(
    '09:50: Left on referral',
  );
});

it('tells her when a fit was, although another sign has followed it', () => {
  expect(handoverText(documentDataOf(sign('09:00', 'fit'), sign('11:00', 'headache')))).toContain(
    'Fit, Severe headache: Danger sign · 09:00, 11:00',
  );
});

it('does not pass her worst blood pressure off as the present one', () => {
  expect(handoverText(documentDataOf(bp('09:00', 170, 115), bp('11:00', 145, 95)))).toContain(
    'worst BP 170/115 · 09:00; latest BP 145/95 · 11:00',
  );
});

it('lists only the checks of the baby who stayed once her mother has left', () => {
  const left = referral('10:05', { leftAt: iso('10:10'), babyGoesAlong: false });

  expect(handoverText(documentDataOf(birth('10:00'), left))).toMatch(/^Due: 10:15: Baby check/m);
});
