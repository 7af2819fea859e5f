import {
  bp,
  contraction,
  deleted,
  dilation,
  drug,
  fhr,
  injection,
  labourWith,
  liquor,
  moulding,
  openRuleCodes,
  oxytocin,
  pulse,
  temp,
  urine,
  uterus,
  warningStatus,
} from '../../test/labours';

/** Each row is the reading's values, then the verdict. */
function describeRule(ruleCode, take, rows, ...before) {
  it.each(rows.map((row) => [row.slice(0, -1), row.at(-1)]))(
    `${ruleCode} for %j is %s`,
    (values, status) => {
      expect(warningStatus(ruleCode, labourWith(...before, take('10:00', ...values)))).toBe(status);
    },
  );
}

describe('the baby', () => {
  describeRule('fhr_abnormal', fhr, [
    [99, 'urgent'],
    [100, 'open'],
    [109, 'open'],
    [110, 'none'],
    [160, 'none'],
    [161, 'open'],
    [180, 'open'],
    [181, 'urgent'],
    ['absent', 'urgent'],
    ['below', 'urgent'],
    ['above', 'urgent'],
  ]);
  describeRule('liquor_abnormal', liquor, [
    ['I', 'none'],
    ['C', 'none'],
    ['M', 'open'],
    ['B', 'open'],
    ['A', 'open'],
  ]);
  describeRule('moulding_severe', moulding, [
    ['2', 'none'],
    ['3', 'urgent'],
  ]);
});

describe('the mother', () => {
  describeRule('bp_high', bp, [
    [139, 89, 'none'],
    [140, 89, 'open'],
    [139, 90, 'open'],
    [159, 109, 'open'],
    [160, 80, 'urgent'],
    [130, 110, 'urgent'],
    ['above', 'urgent'],
    ['absent', 'none'],
  ]);
  describeRule('bp_low', bp, [
    [90, 50, 'none'],
    [89, 50, 'urgent'],
    ['below', 'urgent'],
    ['absent', 'urgent'],
    ['above', 'none'],
  ]);
  describeRule('pulse_high', pulse, [
    [120, 'none'],
    [121, 'open'],
    ['above', 'urgent'],
  ]);
  describeRule('pulse_low', pulse, [
    [60, 'none'],
    [59, 'open'],
    ['below', 'urgent'],
    ['absent', 'urgent'],
  ]);
  describeRule('temp_high', temp, [
    [37.9, 'none'],
    [38, 'open'],
  ]);
  describeRule('temp_low', temp, [
    [35, 'none'],
    [34.9, 'open'],
  ]);
  describeRule('urine_protein', urine, [
    ['1', '4', 'none'],
    ['2', '0', 'open'],
  ]);
  describeRule('urine_acetone', urine, [
    ['4', '1', 'none'],
    ['0', '2', 'open'],
  ]);
  describeRule('uterus_soft', uterus, [
    ['firm', 'none'],
    ['soft', 'urgent'],
  ]);

  it('keeps a protein warning when only the volume of urine is measured', () => {
    const labour = labourWith(urine('10:00', '3', '0'), urine('12:00', undefined, undefined, 200));

    expect(openRuleCodes(labour)).toEqual(['urine_protein']);
  });
});

describe('contractions without oxytocin', () => {
  describeRule('contractions_frequent', contraction, [
    [5, 40, 'none'],
    [6, 40, 'open'],
    ['above', 'urgent'],
  ]);
  describeRule('contractions_excessive', contraction, [[6, 40, 'none']]);
  describeRule('contractions_long', contraction, [
    [3, 60, 'none'],
    [3, 61, 'open'],
  ]);
});

describe('contractions with oxytocin running', () => {
  const running = oxytocin('09:00', 8);
  const six = contraction('10:00', 6, 40);

  describeRule(
    'contractions_excessive',
    contraction,
    [
      [5, 40, 'none'],
      [6, 40, 'urgent'],
      ['above', 'urgent'],
    ],
    running,
  );
  describeRule('contractions_frequent', contraction, [[6, 40, 'none']], running);
  describeRule(
    'contractions_long',
    contraction,
    [
      [3, 60, 'none'],
      [3, 61, 'urgent'],
    ],
    running,
  );

  it('counts a drip begun in the same minute', () => {
    expect(openRuleCodes(labourWith(oxytocin('10:00:40', 8), six))).toEqual([
      'contractions_excessive',
    ]);
  });

  it.each([
    ['a stopped drip', [running, oxytocin('09:30', 0)]],
    ['a drip begun later', [oxytocin('10:01', 8)]],
    ['a deleted drip', [deleted(running)]],
    ['an injection', [injection('09:00')]],
    ['a stop that was typed as a drug', [drug('09:00', 'Stop drip oksitosin')]],
  ])('does not count %s', (_, entries) => {
    expect(openRuleCodes(labourWith(...entries, six))).toEqual(['contractions_frequent']);
  });

  it('counts a drip that was typed as a drug', () => {
    const labour = labourWith(drug('09:00', 'Oksitosin', '5 IU 20 tpm'), six);

    expect(openRuleCodes(labour)).toEqual(['contractions_excessive']);
  });

  it('stays excessive after the drip is stopped while there are still six', () => {
    const labour = labourWith(running, six, oxytocin('10:05', 0), contraction('10:30', 6, 40));

    expect(warningStatus('contractions_excessive', labour)).toBe('urgent');
  });

  it('resolves at five or fewer', () => {
    expect(
      warningStatus(
        'contractions_excessive',
        labourWith(running, six, contraction('10:30', 5, 40)),
      ),
    ).toBe('resolved');
  });
});

describe('contractions in the active phase', () => {
  describeRule(
    'contractions_weak',
    contraction,
    [
      [3, 20, 'none'],
      [2, 45, 'open'],
      [3, 19, 'open'],
      [0, 'open'],
    ],
    dilation('10:00', 4),
  );
});

describe('contractions in the latent phase', () => {
  describeRule('contractions_weak', contraction, [[1, 15, 'none']], dilation('10:01', 4));
});
