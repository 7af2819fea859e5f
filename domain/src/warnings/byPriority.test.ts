import {
  birth,
  bp,
  caseAdmitted,
  fhr,
  iso,
  labourWith,
  openRuleCodes,
  sign,
  temp,
} from '../../test/labours';

const firstWarning = (...entries) => openRuleCodes(labourWith(...entries), '10:20')[0];

it('puts a slow heart rate above severe hypertension before the birth', () => {
  expect(firstWarning(fhr('09:50', 90), bp('10:10', 170, 115))).toBe('fhr_abnormal');
});

describe('after the birth', () => {
  it('puts severe hypertension above the slow heart rate', () => {
    expect(firstWarning(fhr('09:50', 90), birth('10:00'), bp('10:10', 170, 115))).toBe('bp_high');
  });

  it('puts a fever above the cord prolapse', () => {
    expect(firstWarning(sign('09:50', 'cord_prolapse'), birth('10:00'), temp('10:10', 38.4))).toBe(
      'temp_high',
    );
  });
});

describe('with a low Apgar score and a mother in shock', () => {
  const shock = bp('10:10', 80, 50);

  it('puts a baby who is here first', () => {
    expect(firstWarning(birth('10:00', { apgar1: 2 }), shock)).toBe('apgar_low');
  });

  it.each(['diedAt', 'referredAt'])('puts the mother first once the baby has %s', (field) => {
    expect(firstWarning(birth('10:00', { apgar1: 2, [field]: iso('10:08') }), shock)).toBe(
      'bp_low',
    );
  });

  it('puts the twins first while one of them is here', () => {
    const twins = [
      caseAdmitted('08:00', { fetusCount: 2 }),
      birth('10:00', { apgar1: 2, diedAt: iso('10:08') }),
      birth('10:05', { fetus: 2, apgar1: 4 }),
    ];

    expect(firstWarning(...twins, shock)).toBe('apgar_low');
  });
});
