import { birth, caseAdmitted, iso, labourWith } from '@lahira/domain/test/labours';
import { errorsOf, submitClosing } from '../../../test/submitClosing';

it("needs the time and cause of the mother's death", () => {
  const died = { outcome: { motherCondition: 'died' } };

  expect(errorsOf(submitClosing(labourWith(birth('09:00')), 'caesarean', died))).toEqual([
    'outcome.diedAt required',
    'outcome.deathCause required',
  ]);
});

describe('an ending without a birth', () => {
  const DEATH = { outcome: { diedAt: iso('11:00'), deathCause: 'Eclampsia' } };

  it.each(['not_in_labour', 'died_undelivered'])('refuses %s after a birth', (mode) => {
    expect(errorsOf(submitClosing(labourWith(birth('09:00')), mode, DEATH))).toEqual([
      'outcome.mode birth_is_recorded',
    ]);
  });

  it('says why a woman who died cannot have gone home', () => {
    const died = { outcome: { ...DEATH.outcome, motherCondition: 'died' } };

    expect(errorsOf(submitClosing(labourWith(), 'not_in_labour', died))).toEqual([
      'outcome.motherCondition died_but_went_home',
    ]);
  });

  it('takes a death between the births of twins', () => {
    const labour = labourWith(caseAdmitted('08:00', { fetusCount: 2 }), birth('09:00'));

    expect(submitClosing(labour, 'died_undelivered', DEATH).success).toBe(true);
  });

  it('stores a woman who died undelivered as dead', () => {
    expect(submitClosing(labourWith(), 'died_undelivered', DEATH).data.outcome).toMatchObject({
      motherCondition: 'died',
      ...DEATH.outcome,
    });
  });

  it('drops the time of a death that she has unticked', () => {
    expect(submitClosing(labourWith(), 'referred_out', DEATH).data.outcome.diedAt).toBeUndefined();
  });
});
