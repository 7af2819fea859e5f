import { byDewi, closing, iso, labourWith, referral, reopening } from '../../test/labours';
import { isReferred, referralDecisionOf } from './referralDecision';

const untimed = (clock, details) => referral(clock, { decidedAt: undefined, ...details });
const decisionOf = (...entries) => referralDecisionOf(labourWith(...entries));

it('does not take the diagnosis and details of a summary for a referral', () => {
  const summary = untimed('12:00', { icdCode: 'O80.0', haemoglobin: 11, allergies: 'None' });

  expect(isReferred(labourWith(closing('11:00'), summary))).toBe(false);
});

it('gives the time and the referrer that she chose', () => {
  const chosen = referral('10:00', { decidedAt: iso('09:40'), referredBy: 'dewi' });

  expect(decisionOf(chosen)).toEqual({ decidedAt: iso('09:40'), referredBy: 'dewi' });
});

it('names whoever decided, though a colleague began the record', () => {
  expect(decisionOf(referral('10:00', { suggestedReferredBy: 'dewi' })).referredBy).toBe('dewi');
});

it('dates a referral that version 1 stored with no time from when it was recorded', () => {
  expect(decisionOf(untimed('10:00', { destination: 'RSUD' }))).toEqual({
    decidedAt: iso('10:00'),
    referredBy: 'sari',
  });
});

it('dates an untimed decision no later than her leaving', () => {
  expect(decisionOf(untimed('10:00', { leftAt: iso('09:30') })).decidedAt).toBe(iso('09:30'));
});

it('keeps the suggested time of the decision when she leaves in that minute', () => {
  const suggestedDecidedAt = iso('10:00:20');
  const labour = labourWith(untimed('10:00', { suggestedDecidedAt, leftAt: iso('10:00') }));

  expect(labour.referral.decidedAt).toBe(suggestedDecidedAt);
});

it('takes a closing as referred for the decision, though a colleague adds the destination later', () => {
  const added = byDewi(untimed('12:00', { destination: 'RSUD' }));

  expect(decisionOf(closing('10:00', 'referred_out'), added)).toEqual({
    decidedAt: iso('10:00'),
    referredBy: 'sari',
  });
});

it('still counts a closing as referred while the record is being corrected', () => {
  expect(isReferred(labourWith(closing('10:00', 'referred_out'), reopening('11:00')))).toBe(true);
});
