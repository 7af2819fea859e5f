import {
  birth,
  caseAdmitted,
  changed,
  closing as closedAt,
  handover,
  iso,
  labourWith,
  placenta,
  referral,
  reopening,
} from '@lahira/domain/test/labours';
import { ENGLISH } from '../../../test/documentDataOf';
import { errorsOf, submitClosing } from '../../../test/submitClosing';
import { closingDrafts, closingValues } from './closing';

const TWINS = caseAdmitted('08:00', { fetusCount: 2 });

const storedModes = (labour, mode) =>
  closingDrafts(labour, submitClosing(labour, mode).data)
    .filter(({ entity }) => entity === 'birth')
    .map(({ fields }) => fields.mode);

it("gives a single baby with no mode the outcome's", () => {
  expect(storedModes(labourWith(birth('09:00')), 'caesarean')).toEqual(['caesarean']);
});

it("keeps a baby's own mode when the outcome is changed", () => {
  const labour = labourWith(birth('09:00', { mode: 'assisted_vaginal' }));

  expect(storedModes(labour, 'caesarean')).toEqual(['assisted_vaginal']);
});

it.each([
  ['spontaneous_vaginal', 'caesarean', 'caesarean'],
  ['spontaneous_vaginal', 'assisted_vaginal', 'assisted_vaginal'],
  ['assisted_vaginal', 'spontaneous_vaginal', 'assisted_vaginal'],
])('for twins born by %s and %s suggests the outcome %s', (first, second, suggested) => {
  const labour = labourWith(
    TWINS,
    birth('09:00', { mode: first }),
    birth('09:40', { fetus: 2, mode: second }),
  );

  expect(closingValues(labour, ENGLISH.format).outcome.mode).toBe(suggested);
});

it("does not give a twin the other's mode", () => {
  const labour = labourWith(
    TWINS,
    birth('09:00', { mode: 'caesarean' }),
    birth('09:05', { fetus: 2 }),
  );

  expect(storedModes(labour, 'caesarean')).toEqual(['caesarean', undefined]);
});

it('refuses a birth after its placenta', () => {
  const labour = labourWith(birth('09:00'), placenta('09:10'));

  expect(
    errorsOf(submitClosing(labour, 'caesarean', { babies: [{ birthAt: iso('09:11') }] })),
  ).toEqual(['babies.0.birthAt birth_after_placenta']);
});

it('refuses a stillbirth with an Apgar', () => {
  const labour = labourWith(birth('09:00', { apgar5: 9 }));

  expect(errorsOf(submitClosing(labour, 'caesarean', { babies: [{ liveBirth: false }] }))).toEqual([
    'babies.0.apgar5 stillborn_with_apgar',
  ]);
});

it('takes an Apgar of 0 for a stillbirth', () => {
  const labour = labourWith(birth('09:00', { liveBirth: false, apgar1: 0, apgar5: 0 }));

  expect(submitClosing(labour, 'caesarean').success).toBe(true);
});

it('refuses twin 2 before twin 1', () => {
  const babies = [{ birthAt: iso('09:10') }, { birthAt: iso('09:05') }];

  expect(errorsOf(submitClosing(labourWith(TWINS), 'caesarean', { babies }))).toContain(
    'babies.1.birthAt births_out_of_order',
  );
});

it('takes twins born in the same minute', () => {
  const babies = [{ birthAt: iso('09:10') }, { birthAt: iso('09:10') }];

  expect(submitClosing(labourWith(TWINS), 'caesarean', { babies }).success).toBe(true);
});

it("asks for twin 1's time when a referred woman has twin 2's", () => {
  const babies = [{}, { birthAt: iso('09:05') }];

  expect(errorsOf(submitClosing(labourWith(TWINS), 'referred_out', { babies }))).toContain(
    'babies.0.birthAt required',
  );
});

it('needs no baby when she went home not in labour', () => {
  expect(submitClosing(labourWith(), 'not_in_labour').data.babies).toEqual([null]);
});

it.each([
  [{ diedAt: iso('09:30') }, 'deathCause required'],
  [{ diedAt: iso('08:59'), deathCause: 'Asphyxia' }, 'diedAt time_before_birth'],
  [{ diedAt: iso('12:30'), deathCause: 'Asphyxia' }, 'diedAt time_ahead'],
  [
    { diedAt: iso('09:30'), deathCause: 'Asphyxia', liveBirth: false },
    'diedAt only_for_live_birth',
  ],
])("refuses a baby's death given as %j", (baby, error) => {
  expect(
    errorsOf(submitClosing(labourWith(birth('09:00')), 'caesarean', { babies: [baby] })),
  ).toEqual([`babies.0.${error}`]);
});

describe('closing again', () => {
  const wentHome = changed(closedAt('09:00', 'not_in_labour'), { motherCondition: 'well' });
  const suggestedAfter = (...entries) =>
    closingValues(labourWith(wentHome, ...entries), ENGLISH.format).outcome;

  it('starts from the first closing if it is only being corrected', () => {
    expect(suggestedAfter(reopening('09:30'))).toMatchObject({
      mode: 'not_in_labour',
      motherCondition: 'well',
    });
  });

  it('starts from what has happened since if her care went on', () => {
    expect(suggestedAfter(reopening('09:30', true), referral('11:00'))).toMatchObject({
      mode: 'referred_out',
      motherCondition: '',
    });
  });
});

describe('the outcome that is suggested after care went on', () => {
  const BORN = birth('08:30', { mode: 'spontaneous_vaginal' });
  const REFERRED = referral('08:45', {});
  const suggestedAfter = (mode, ...entries) =>
    closingValues(
      labourWith(closedAt('09:00', mode), reopening('09:30', true), ...entries),
      ENGLISH.format,
    ).outcome.mode;

  it.each([
    ['referred_out', 'a referral after the birth', [BORN, REFERRED]],
    ['referred_out', 'no letter', [BORN]],
    ['not_in_labour', 'nothing new', []],
    ['caesarean', 'a birth without a mode', [birth('08:30')]],
  ])('stays %s with %s', (mode, _, entries) => {
    expect(suggestedAfter(mode, ...entries)).toBe(mode);
  });

  it.each([
    ['referred_out', 'it is called off', [BORN, handover('09:40', 'sari', 'referral_called_off')]],
    ['referred_out', 'she gives birth here', [birth('10:00', { mode: 'spontaneous_vaginal' })]],
    ['not_in_labour', 'she gives birth', [birth('10:00', { mode: 'spontaneous_vaginal' })]],
    ['caesarean', "the baby's mode is corrected", [BORN]],
  ])('changes from %s to the mode of birth once %s', (mode, _, entries) => {
    expect(suggestedAfter(mode, ...entries)).toBe('spontaneous_vaginal');
  });

  it('is never her death', () => {
    expect(suggestedAfter('died_undelivered')).toBe('');
  });
});
