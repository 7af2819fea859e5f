import {
  acknowledgement,
  assessed,
  at,
  birth,
  bp,
  breathing,
  labourWith,
  openRuleCodes,
  sign,
  warningStatus,
} from '../../../test/labours';

const status = (...entries) => warningStatus('danger_sign', labourWith(...entries));

it.each([
  'fit',
  'unconscious',
  'breathless',
  'bleeding_before_birth',
  'cord_prolapse',
  'obstruction',
  'shoulder_dystocia',
])('%s is urgent', (code) => {
  expect(status(sign('10:00', code))).toBe('urgent');
});

it('foul liquor is not urgent, even with a high blood pressure', () => {
  expect(status(sign('10:00', 'foul_liquor'), bp('10:00', 150, 95))).toBe('open');
});

describe.each(['headache', 'blurred_vision', 'epigastric_pain'])('%s', (code) => {
  const withHighBp = [sign('10:00', code), bp('10:05', 140, 85)];

  it('is urgent while the blood pressure is high', () => {
    expect(status(...withHighBp)).toBe('urgent');
  });

  it('is no longer urgent once it is normal', () => {
    expect(status(...withHighBp, bp('11:00', 139, 85))).toBe('open');
  });
});

it('opens again with a second fit', () => {
  const fit = sign('10:00', 'fit');
  const seen = acknowledgement('10:01', 'danger_sign', labourWith(fit));

  expect(status(fit, seen)).toBe('acknowledged');
  expect(status(fit, seen, sign('10:30', 'fit'))).toBe('urgent');
});

describe('a cord prolapse and another sign', () => {
  const cord = sign('09:50', 'cord_prolapse');
  const signWarnings = (...entries) =>
    assessed(labourWith(...entries)).warnings.filter(({ ruleCode }) => ruleCode === 'danger_sign');

  it('are one warning until the birth', () => {
    expect(signWarnings(cord, sign('09:55', 'headache'))).toMatchObject([
      { findings: [{ code: 'cord_prolapse' }, { code: 'headache' }], urgent: true },
    ]);
  });

  it.each(['09:00', '13:00'])(
    'are judged apart after the birth, with a headache at %s',
    (clock) => {
      expect(signWarnings(cord, birth('10:00'), sign(clock, 'headache'))).toMatchObject([
        { findings: [{ code: 'headache' }], state: 'open', urgent: false },
        { findings: [{ code: 'cord_prolapse' }], resolvedAt: at('10:00') },
      ]);
    },
  );

  it('need no second acknowledgement after the birth', () => {
    const signs = [cord, sign('09:52', 'fit')];
    const seen = acknowledgement('09:53', 'danger_sign', labourWith(...signs));

    expect(status(...signs, seen, birth('10:00'))).toBe('acknowledged');
  });
});

it('leaves a shoulder dystocia for her to acknowledge after the birth', () => {
  expect(status(sign('09:58', 'shoulder_dystocia'), birth('10:00'))).toBe('urgent');
});

it('takes heavy bleeding as a haemorrhage only', () => {
  expect(
    openRuleCodes(labourWith(birth('09:50'), sign('10:00', 'heavy_bleeding')), '10:00'),
  ).toEqual(['haemorrhage']);
});

it.each([
  [8, 'urgent'],
  [9, 'open'],
  [11, 'open'],
  [12, 'none'],
  [24, 'none'],
  [25, 'open'],
  [29, 'open'],
  [30, 'urgent'],
])('a breathing rate of %s is %s', (rate, expected) => {
  expect(warningStatus('breathing_abnormal', labourWith(breathing('10:00', rate)))).toBe(expected);
});
