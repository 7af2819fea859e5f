import {
  assessed,
  babyBreathing,
  babyCheck,
  babyTemp,
  birth,
  caseAdmitted,
  iso,
  labourWith,
  ofTwin,
  openRuleCodes,
  warningStatus,
} from '../../../test/labours';

describe('a small baby', () => {
  it.each([
    [2500, 37, 'none'],
    [2499, 37, 'open'],
    [1500, 37, 'open'],
    [1499, 37, 'urgent'],
    [2500, 36, 'open'],
    [2500, 32, 'open'],
    [2500, 31, 'urgent'],
    [undefined, undefined, 'none'],
  ])('of %s g at %s weeks is %s', (weightGrams, gestationWeeks, status) => {
    const labour = labourWith(
      caseAdmitted('08:00', { gestationWeeks }),
      birth('10:00', { weightGrams }),
    );

    expect(warningStatus('baby_small', labour)).toBe(status);
  });

  it('raises nothing if stillborn', () => {
    expect(
      warningStatus(
        'baby_small',
        labourWith(birth('10:00', { weightGrams: 900, liveBirth: false })),
      ),
    ).toBe('none');
  });

  it('stays when an Apgar of 3 and then 7 has resolved', () => {
    const labour = labourWith(birth('10:00', { apgar1: 3, apgar5: 7, weightGrams: 2300 }));

    expect(openRuleCodes(labour, '10:10')).toEqual(['baby_small']);
  });
});

describe('danger in a baby', () => {
  const status = (...entries) =>
    warningStatus('baby_danger', labourWith(birth('09:00'), ...entries));

  it.each([
    ['well', 'none'],
    ['blue', 'urgent'],
    ['jaundice', 'urgent'],
  ])('a check of %s is %s', (code, expected) => {
    expect(status(babyCheck('10:00', code))).toBe(expected);
  });

  it.each([
    [29, 'urgent'],
    [30, 'none'],
    [60, 'none'],
    [61, 'urgent'],
  ])('breathing %s is %s', (rate, expected) => {
    expect(status(babyBreathing('10:00', rate))).toBe(expected);
  });

  it.each([
    [35.4, 'urgent'],
    [35.5, 'open'],
    [36.4, 'open'],
    [36.5, 'none'],
    [37.5, 'none'],
    [37.6, 'urgent'],
  ])('%s °C is %s', (celsius, expected) => {
    expect(status(babyTemp('10:00', celsius))).toBe(expected);
  });

  it('resolves only once the latest of each type is normal', () => {
    const entries = [babyTemp('10:00', 35), babyCheck('10:15', 'well')];

    expect(status(...entries)).toBe('urgent');
    expect(status(...entries, babyTemp('10:30', 36.6))).toBe('resolved');
  });

  it('is not resolved by the other twin', () => {
    expect(status(babyCheck('10:00', 'blue'), ofTwin(2, babyCheck('10:15', 'well')))).toBe(
      'urgent',
    );
  });
});

describe('the warning that twins share', () => {
  const findings = [babyTemp('10:20', 35.8), ofTwin(2, babyCheck('10:30', 'not_breathing'))];
  const namedBaby = (...entries) =>
    assessed(
      labourWith(caseAdmitted('08:00', { fetusCount: 2 }), birth('10:00'), ...findings, ...entries),
    ).warnings.find(({ ruleCode }) => ruleCode === 'baby_danger').worst.fetus;

  it('names the latest finding while both are unwell', () => {
    expect(namedBaby(birth('10:10', { fetus: 2 }))).toBe(2);
  });

  it('names the twin who is not breathing when the other is later found a little cool', () => {
    expect(namedBaby(birth('10:10', { fetus: 2 }), babyTemp('10:35', 36.2))).toBe(2);
  });

  it('names the living twin once the other has died', () => {
    expect(namedBaby(birth('10:10', { fetus: 2, diedAt: iso('10:40') }))).toBe(1);
  });

  it('names the twin who left unwell once the one who stayed has recovered', () => {
    const referred = birth('10:10', { fetus: 2, referredAt: iso('10:35') });

    expect(namedBaby(referred, babyTemp('10:40', 35), babyTemp('10:55', 36.8))).toBe(2);
  });

  it('names the twin who is still unwell once the other has recovered', () => {
    expect(namedBaby(birth('10:10', { fetus: 2 }), ofTwin(2, babyCheck('10:35', 'well')))).toBe(1);
  });
});

it("keeps a baby's urgent finding as the worst after a milder one", () => {
  const labour = labourWith(
    birth('10:00'),
    babyCheck('10:01', 'not_breathing'),
    babyTemp('10:10', 36.2),
  );

  const { worst } = assessed(labour).warnings.find(({ ruleCode }) => ruleCode === 'baby_danger');

  expect(worst).toMatchObject({ code: 'not_breathing' });
});
