import {
  action,
  assessed,
  birth,
  bloodLoss,
  deleted,
  drug,
  fhr,
  handover,
  injection,
  iso,
  labourWith,
  placenta,
  referral,
  sign,
  uterus,
} from '../../test/labours';
import { doubtfulAnswers, recordedAnswers, USUAL_ANSWERS, usualAnswers } from './deliveryAnswers';

const DELIVERED = [birth('09:00'), injection('09:01'), placenta('09:10')];

function answersOf(answers, entries) {
  const labour = labourWith(...entries);
  return answers(labour, assessed(labour, '10:00'));
}

describe('what is already recorded', () => {
  it.each([
    [{ atonyCare: ['bimanual_compression'] }, action('09:20', 'bimanual_compression')],
    [{ placentaCare: ['manual_removal'] }, action('09:10', 'manual_removal')],
    [{ shoulderDystocia: true }, sign('08:58', 'shoulder_dystocia')],
  ])('gives %j', (answers, entry) => {
    expect(answersOf(recordedAnswers, [...DELIVERED, entry])).toEqual(answers);
  });

  describe.each([
    ['methylergometrine', drug('09:20', 'Inj. Methergin', '0,2 mg IM')],
    ['oxytocin_drip', drug('09:20', 'RL + oksitosin', '20 U, 28 tpm')],
  ])('with %s after the birth', (care, dose) => {
    it.each([
      ['a soft uterus', uterus('09:15', 'soft')],
      ['a haemorrhage', bloodLoss('09:15', 600)],
      ['her answer that there was one', placenta('09:10', { atony: true })],
    ])('gives care for an atony after %s', (_, entry) => {
      expect(answersOf(recordedAnswers, [birth('09:00'), entry, dose]).atonyCare).toEqual([care]);
    });

    it('claims no atony when nothing points to one', () => {
      expect(answersOf(recordedAnswers, [...DELIVERED, dose])).toEqual({});
    });
  });

  it.each(['09:08', '09:25'])("takes a massage at %s as the third stage's", (clock) => {
    const entries = [...DELIVERED, action(clock, 'massage')];

    expect(answersOf(recordedAnswers, entries)).toEqual({ fundalMassage: true });
  });

  it.each([
    ['16 minutes after the placenta', [placenta('09:10'), action('09:26', 'massage')]],
    ['16 minutes before the placenta', [action('09:14', 'massage'), placenta('09:30')]],
    ['with the placenta still in', [action('09:10', 'massage')]],
  ])('claims no fundal massage from one %s', (_, entries) => {
    expect(answersOf(recordedAnswers, [birth('09:00'), ...entries])).toEqual({});
  });

  it('takes nothing from a deleted dose', () => {
    const entries = [...DELIVERED, uterus('09:15', 'soft'), deleted(drug('09:20', 'Methergin'))];

    expect(answersOf(recordedAnswers, entries)).toEqual({});
  });

  it('does not put back a tick that she took away', () => {
    const entries = [
      birth('09:00'),
      placenta('09:10', { atony: true, atonyCare: [] }),
      drug('09:20', 'Methergin'),
    ];

    expect(answersOf(recordedAnswers, entries)).toEqual({});
  });
});

describe('the usual course', () => {
  it.each([
    ['fetalDistress', fhr('08:30', 95)],
    ['shoulderDystocia', sign('08:58', 'shoulder_dystocia')],
    ['placentaComplete', action('09:10', 'manual_removal')],
    ['atony', uterus('09:20', 'soft')],
    ['atony', drug('09:20', 'metilergometrin')],
  ])('leaves %s to her when the record puts it in doubt', (name, entry) => {
    expect(answersOf(usualAnswers, DELIVERED)).toHaveProperty(name);
    expect(answersOf(usualAnswers, [...DELIVERED, entry])).not.toHaveProperty(name);
  });

  it('leaves the place to her if the birth may have been on the way', () => {
    const escorted = [referral('08:30', {}), handover('08:35', 'sari', 'escort_started')];

    expect(answersOf(usualAnswers, [...escorted, ...DELIVERED])).not.toHaveProperty('place');
  });

  it('says nothing of a placenta that is not out', () => {
    expect(answersOf(usualAnswers, [birth('09:55')])).not.toHaveProperty('placentaComplete');
  });

  it("leaves a colleague's answer alone", () => {
    const entries = [birth('09:00'), placenta('09:10', { tearDegree: '2' })];

    expect(answersOf(usualAnswers, entries)).not.toHaveProperty('tearDegree');
  });

  it('is offered for a birth here that came before her case was opened', () => {
    const entries = [birth('07:55'), placenta('08:05', { place: 'facility' })];

    expect(answersOf(usualAnswers, entries)).toHaveProperty('tearDegree');
  });

  it.each([
    ['before the birth', []],
    ['for a birth before her arrival', [birth('07:00')]],
    ['for a birth after she left', [referral('08:30', { leftAt: iso('08:45') }), birth('09:00')]],
    ['for a caesarean', [birth('09:00', { mode: 'caesarean' })]],
    ['for a stillbirth', [birth('09:00', { liveBirth: false })]],
    ['after a haemorrhage', [...DELIVERED, bloodLoss('09:20', 600)]],
  ])('is not offered %s', (_when, entries) => {
    expect(answersOf(usualAnswers, entries)).toEqual({});
  });
});

describe('an answer of No', () => {
  const ANSWERED = [birth('09:00'), placenta('09:10', USUAL_ANSWERS)];

  it.each([
    ['fetalDistress', fhr('08:50', 90)],
    ['shoulderDystocia', sign('08:58', 'shoulder_dystocia')],
    ['atony', uterus('09:45', 'soft')],
    ['atony', action('09:45', 'bimanual_compression')],
  ])('to %s is doubtful beside a sign of it', (question, entry) => {
    expect(answersOf(doubtfulAnswers, [...ANSWERED, entry])).toEqual([question]);
  });

  it('is not doubtful after a normal birth', () => {
    expect(answersOf(doubtfulAnswers, ANSWERED)).toEqual([]);
  });
});
