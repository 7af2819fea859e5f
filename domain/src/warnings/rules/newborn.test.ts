import {
  acknowledgement,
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
import { newbornOf, splitByBaby } from '../warning';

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

describe('twins who are both unwell', () => {
  const unwell = [babyTemp('10:20', 35.8), ofTwin(2, babyCheck('10:30', 'not_breathing'))];
  const twins = (second = {}) => [
    caseAdmitted('08:00', { fetusCount: 2 }),
    birth('10:00'),
    birth('10:10', { fetus: 2, ...second }),
    ...unwell,
  ];
  const warningsWith = (...entries) =>
    assessed(labourWith(...entries)).warnings.filter(({ ruleCode }) => ruleCode === 'baby_danger');

  it('share one warning, in which each keeps her own finding and urgency', () => {
    expect(warningsWith(...twins())).toMatchObject([
      {
        urgent: true,
        sharedBy: [
          { urgent: true, worst: { fetus: 2, code: 'not_breathing' } },
          { urgent: false, worst: { fetus: 1, celsius: 35.8 } },
        ],
      },
    ]);
  });

  it('are given with the living twin first', () => {
    const [warning] = warningsWith(...twins({ diedAt: iso('10:40') }));

    expect(splitByBaby(warning).map(newbornOf)).toEqual([1, 2]);
  });

  it('resolve one at a time', () => {
    expect(warningsWith(...twins(), ofTwin(2, babyCheck('10:35', 'well')))).toMatchObject([
      { state: 'open', urgent: false, findings: [{ fetus: 1 }] },
      { state: 'resolved', urgent: true, findings: [{ fetus: 2 }] },
    ]);
  });

  describe('once she has acknowledged their warning', () => {
    const entries = twins();
    const given = acknowledgement('10:32', 'baby_danger', labourWith(...entries));

    it('need no new acknowledgement when one recovers', () => {
      const [warning] = warningsWith(...entries, given, babyTemp('10:40', 36.8));

      expect(warning.state).toBe('acknowledged');
    });

    it('open it again only for the twin with a new finding', () => {
      expect(warningsWith(...entries, given, babyTemp('10:40', 35.6))).toMatchObject([
        { state: 'open', sharedBy: [{ state: 'acknowledged' }, { state: 'open' }] },
      ]);
    });
  });
});

it("resolves one twin's low Apgar while the other's stands", () => {
  const labour = labourWith(
    caseAdmitted('08:00', { fetusCount: 2 }),
    birth('10:00', { apgar1: 4, apgar5: 8 }),
    birth('10:10', { fetus: 2, apgar5: 5 }),
  );

  const warnings = assessed(labour).warnings.filter(({ ruleCode }) => ruleCode === 'apgar_low');

  expect(warnings).toMatchObject([
    { state: 'open', worst: { fetus: 2 } },
    { state: 'resolved', worst: { fetus: 1 } },
  ]);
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
