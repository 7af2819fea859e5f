import {
  assessed,
  at,
  birth,
  bladder,
  bloodLoss,
  bp,
  caseAdmitted,
  changed,
  closing as closedAt,
  drug,
  iso,
  labourWith,
  placenta,
  pulse,
  referral,
  reopening,
  urgentArrival,
  uterus,
} from '@lahira/domain/test/labours';
import { ENGLISH } from '../../../test/documentDataOf';
import { closingDrafts, closingSchema, closingValues } from './closing';
import { missingAtClosing } from './missingAtClosing';
import { replacedAtClosing } from './replacedAtClosing';

const TWINS = caseAdmitted('08:00', { fetusCount: 2 });

/** Submits the form with this outcome and these changes to each baby. */
function submit(labour, mode, changes = [], more = {}) {
  const values = closingValues(labour, ENGLISH.format);
  const outcome = { ...values.outcome, mode, ...more.outcome };
  return closingSchema(labour, () => at('12:00'), outcome).safeParse({
    outcome,
    admission: { ...values.admission, ...more.admission },
    babies: values.babies.map((baby, index) => ({ ...baby, ...changes[index] })),
  });
}

const storedModes = (labour, mode) =>
  closingDrafts(labour, submit(labour, mode).data)
    .filter(({ entity }) => entity === 'birth')
    .map(({ fields }) => fields.mode);

const errorsOf = ({ error }) =>
  error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);

function missingWith(...entries) {
  const labour = labourWith(birth('09:00'), ...entries);
  return missingAtClosing(
    labour,
    assessed(labour),
    submit(labour, 'caesarean').data,
    ENGLISH.words,
  );
}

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

  expect(errorsOf(submit(labour, 'caesarean', [{ birthAt: iso('09:11') }]))).toEqual([
    'babies.0.birthAt birth_after_placenta',
  ]);
});

it('refuses a stillbirth with an Apgar', () => {
  const labour = labourWith(birth('09:00', { apgar5: 9 }));

  expect(errorsOf(submit(labour, 'caesarean', [{ liveBirth: false }]))).toEqual([
    'babies.0.apgar5 stillborn_with_apgar',
  ]);
});

it('takes an Apgar of 0 for a stillbirth', () => {
  const labour = labourWith(birth('09:00', { liveBirth: false, apgar1: 0, apgar5: 0 }));

  expect(submit(labour, 'caesarean').success).toBe(true);
});

it('refuses twin 2 before twin 1', () => {
  const times = [{ birthAt: iso('09:10') }, { birthAt: iso('09:05') }];

  expect(errorsOf(submit(labourWith(TWINS), 'caesarean', times))).toContain(
    'babies.1.birthAt births_out_of_order',
  );
});

it('takes twins born in the same minute', () => {
  const times = [{ birthAt: iso('09:10') }, { birthAt: iso('09:10') }];

  expect(submit(labourWith(TWINS), 'caesarean', times).success).toBe(true);
});

it("asks for twin 1's time when a referred woman has twin 2's", () => {
  const times = [{}, { birthAt: iso('09:05') }];

  expect(errorsOf(submit(labourWith(TWINS), 'referred_out', times))).toContain(
    'babies.0.birthAt required',
  );
});

describe('what the review lists as not recorded', () => {
  it('counts six pulses as no check', () => {
    const pulses = ['09:15', '09:30', '09:45', '10:00', '10:30', '11:00'].map((time) =>
      pulse(time, 80),
    );

    expect(missingWith(...pulses)).toContain('6 of the 6 checks after the birth');
  });

  it('counts an injection typed as a drug when the birth is first entered at closing', () => {
    const labour = labourWith(drug('09:01', 'oksitosin', '10 IU'));
    const closing = submit(labour, 'spontaneous_vaginal', [{ birthAt: iso('09:00') }]).data;

    expect(missingAtClosing(labour, assessed(labour), closing, ENGLISH.words)).not.toContain(
      'Oxytocin injection',
    );
  });

  it('counts vitamin K1 that was recorded as a drug', () => {
    expect(missingWith(drug('09:30', 'Vit K', '1 mg'))).not.toContain('Vitamin K1');
  });

  it('counts vitamin K1 that version 1 ticked in the delivery notes', () => {
    expect(missingWith(placenta('09:10', { newbornCare: ['vitamin_k'] }))).not.toContain(
      'Vitamin K1',
    );
  });

  it('counts a whole check', () => {
    const check = [
      bp('09:15', 120, 80),
      pulse('09:15', 80),
      uterus('09:15', 'firm'),
      bladder('09:15', 'empty'),
      bloodLoss('09:15', 50),
    ];

    expect(missingWith(...check)).toContain('5 of the 6 checks after the birth');
  });

  it("has delivery notes that hold only the placenta's time", () => {
    expect(missingWith(placenta('09:10'))).toContain('Delivery notes');
  });

  it('names the blank sections of notes that are begun', () => {
    expect(missingWith(placenta('09:10', { place: 'facility', episiotomy: false }))).toContain(
      'Delivery notes (Third stage)',
    );
  });
});

describe('an ending without a birth', () => {
  const DEATH = { outcome: { diedAt: iso('11:00'), deathCause: 'Eclampsia' } };

  it('needs no baby when she went home not in labour', () => {
    expect(submit(labourWith(), 'not_in_labour').data.babies).toEqual([null]);
  });

  it.each(['not_in_labour', 'died_undelivered'])('refuses %s after a birth', (mode) => {
    expect(errorsOf(submit(labourWith(birth('09:00')), mode, [], DEATH))).toEqual([
      'outcome.mode birth_is_recorded',
    ]);
  });

  it('says why a woman who died cannot have gone home', () => {
    const died = { outcome: { ...DEATH.outcome, motherCondition: 'died' } };

    expect(errorsOf(submit(labourWith(), 'not_in_labour', [], died))).toEqual([
      'outcome.motherCondition died_but_went_home',
    ]);
  });

  it('takes a death between the births of twins', () => {
    expect(submit(labourWith(TWINS, birth('09:00')), 'died_undelivered', [], DEATH).success).toBe(
      true,
    );
  });

  it('stores a woman who died undelivered as dead', () => {
    expect(submit(labourWith(), 'died_undelivered', [], DEATH).data.outcome).toMatchObject({
      motherCondition: 'died',
      ...DEATH.outcome,
    });
  });

  it('drops the time of a death that she has unticked', () => {
    expect(submit(labourWith(), 'referred_out', [], DEATH).data.outcome.diedAt).toBeUndefined();
  });
});

describe('a death', () => {
  it("needs the time and cause of the mother's", () => {
    const died = { outcome: { motherCondition: 'died' } };

    expect(errorsOf(submit(labourWith(birth('09:00')), 'caesarean', [], died))).toEqual([
      'outcome.diedAt required',
      'outcome.deathCause required',
    ]);
  });

  it.each([
    [{ diedAt: iso('09:30') }, 'deathCause required'],
    [{ diedAt: iso('08:59'), deathCause: 'Asphyxia' }, 'diedAt time_before_birth'],
    [{ diedAt: iso('12:30'), deathCause: 'Asphyxia' }, 'diedAt time_ahead'],
    [
      { diedAt: iso('09:30'), deathCause: 'Asphyxia', liveBirth: false },
      'diedAt only_for_live_birth',
    ],
  ])("refuses a baby's given as %j", (baby, error) => {
    expect(errorsOf(submit(labourWith(birth('09:00')), 'caesarean', [baby]))).toEqual([
      `babies.0.${error}`,
    ]);
  });
});

describe('closing an urgent arrival', () => {
  const labour = labourWith(urgentArrival('08:00'), birth('06:00'));
  const admission = { patientName: 'Siti', age: '26', gravida: '2', para: '1' };

  it('asks for her name, age and parity', () => {
    expect(errorsOf(submit(labour, 'spontaneous_vaginal'))).toEqual(
      Object.keys(admission).map((name) => `admission.${name} required`),
    );
  });

  it('lets her gestation and time of rupture stay unknown', () => {
    expect(submit(labour, 'spontaneous_vaginal', [], { admission }).success).toBe(true);
  });

  it('refuses more births than her pregnancies allow', () => {
    const tooMany = { admission: { ...admission, para: '5' } };

    expect(errorsOf(submit(labour, 'spontaneous_vaginal', [], tooMany))).toEqual([
      'admission.gravida births_exceed_pregnancies',
    ]);
  });

  it('needs no name for a woman who was referred before she could give one', () => {
    expect(submit(labour, 'referred_out').success).toBe(true);
  });
});

it('names the recorded attendant whom closing would replace', () => {
  const labour = labourWith(birth('09:00', { attendedBy: '00000000-0000-4000-8000-000000000002' }));
  const closing = submit(labour, 'caesarean', [{ attendedBy: 'nobody' }]).data;

  expect(replacedAtClosing(labour, closing, ENGLISH, () => 'Dewi')).toEqual(['Attended by (Dewi)']);
});

it('names the recorded age that closing would replace', () => {
  const labour = labourWith(caseAdmitted('08:00', { age: 29 }));
  const closing = submit(labour, 'not_in_labour', [], { admission: { age: '30' } }).data;

  expect(replacedAtClosing(labour, closing, ENGLISH, () => 'Dewi')).toEqual(['Age (29)']);
});

describe('an admission that a colleague completed while Close case was open', () => {
  const labour = labourWith(caseAdmitted('08:00', { gravida: 4, para: 3 }));
  const errorsWith = (admission) => errorsOf(submit(labour, 'not_in_labour', [], { admission }));

  it('cannot be emptied', () => {
    expect(errorsWith({ age: '' })).toEqual(['admission.age required']);
  });

  it("refuses her gravida if it does not fit the colleague's para", () => {
    expect(errorsWith({ gravida: '1' })).toEqual(['admission.gravida births_exceed_pregnancies']);
  });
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
