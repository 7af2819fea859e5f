import {
  assessed,
  at,
  birth,
  byDewi,
  caseAdmitted,
  changed,
  closing,
  dilation,
  handover,
  iso,
  labourWith,
  liquor,
  placenta,
  referral,
  reopening,
  warningStatus,
} from '../../test/labours';

const firstBaby = caseAdmitted('08:00', { gravida: 1, para: 0 });

describe.each([
  ['latent_prolonged', 'after 2 cm', [dilation('10:00', 2)], { '17:59': 'none', '18:00': 'open' }],
  [
    'rupture_prolonged',
    'after clear liquor',
    [liquor('10:00', 'C')],
    { '22:00': 'none', '22:01': 'open', '10:00+1': 'open', '10:01+1': 'urgent' },
  ],
  [
    'rupture_prolonged',
    'after an admission with ruptured membranes',
    [caseAdmitted('10:00', { membranes: 'ruptured' })],
    { '22:00': 'none', '22:01': 'open' },
  ],
  [
    'second_stage_prolonged',
    'after 10 cm',
    [dilation('10:00', 10)],
    { '10:59': 'none', '11:00': 'open', '11:59': 'open', '12:00': 'urgent' },
  ],
  [
    'second_stage_prolonged',
    'after 10 cm with her first baby',
    [firstBaby, dilation('10:00', 10)],
    { '11:59': 'none', '12:00': 'open', '12:59': 'open', '13:00': 'urgent' },
  ],
  ['placenta_retained', 'after a birth', [birth('10:00')], { '10:30': 'none', '10:31': 'urgent' }],
])('%s %s at 10:00', (ruleCode, _, entries, statuses) => {
  it.each(Object.entries(statuses))('at %s is %s', (clock, status) => {
    expect(warningStatus(ruleCode, labourWith(...entries), clock)).toBe(status);
  });
});

it.each([
  ['latent_prolonged', '4 cm', [dilation('08:00', 2), dilation('17:00', 4)]],
  ['latent_prolonged', 'the birth', [dilation('08:00', 2), birth('17:00')]],
  ['rupture_prolonged', 'the birth', [liquor('08:00', 'C'), birth('09:00+1')]],
  ['second_stage_prolonged', 'the birth', [dilation('08:00', 10), birth('09:30')]],
  ['placenta_retained', 'the placenta', [birth('09:00'), placenta('09:40')]],
])('resolves %s with %s', (ruleCode, _, entries) => {
  expect(warningStatus(ruleCode, labourWith(...entries), '12:00+1')).toBe('resolved');
});

it('is not ended by an examination dated ahead', () => {
  const labour = labourWith(dilation('08:00', 2), dilation('09:00+1', 5));

  expect(warningStatus('latent_prolonged', labour, '17:00')).toBe('open');
});

it('never opens when the wait ended in time', () => {
  expect(warningStatus('placenta_retained', labourWith(birth('09:00'), placenta('09:30')))).toBe(
    'none',
  );
});

it('stops the clock at closing', () => {
  expect(warningStatus('placenta_retained', labourWith(birth('09:00'), closing('09:20')))).toBe(
    'none',
  );
});

it('stops the clock at her death', () => {
  const died = changed(closing('12:00'), { motherCondition: 'died', diedAt: iso('09:20') });

  expect(warningStatus('placenta_retained', labourWith(birth('09:00'), died))).toBe('none');
});

describe('after she leaves on a referral at 10:30, in the second stage since 10:00', () => {
  const left = [dilation('10:00', 10), referral('10:10', { leftAt: iso('10:30') })];
  const goesWithHer = handover('10:30', 'dewi', 'escort_started');
  const statusAt14 = (ruleCode, ...entries) =>
    warningStatus(ruleCode, labourWith(...left, ...entries), '14:00');

  it('the clock stops', () => {
    expect(statusAt14('second_stage_prolonged')).toBe('none');
  });

  it('the clock goes on while a midwife is with her', () => {
    expect(statusAt14('second_stage_prolonged', goesWithHer)).toBe('urgent');
  });

  it('the clock stops when that midwife is no longer with her', () => {
    const leavesHer = handover('11:30', 'dewi', 'escort_ended', { follows: goesWithHer.record.id });

    expect(statusAt14('second_stage_prolonged', goesWithHer, leavesHer)).toBe('open');
  });

  it("the clock stays stopped at that midwife's closing when a colleague reopens the case", () => {
    const closed = { closedBy: 'dewi', closedAt: iso('11:30') };
    const reopened = [
      byDewi(closing('11:30', 'referred_out')),
      changed(reopening('12:30', true), closed),
    ];

    expect(statusAt14('second_stage_prolonged', goesWithHer, ...reopened)).toBe('open');
  });

  it('a birth on the way still starts the wait for the placenta', () => {
    expect(statusAt14('placenta_retained', birth('10:45'))).toBe('urgent');
  });
});

it('does not call a placenta retained in a case closed with only its birth', () => {
  const enteredAtClosing = birth('09:00', { recordedAtClosing: true });

  expect(warningStatus('placenta_retained', labourWith(enteredAtClosing, closing('12:00')))).toBe(
    'none',
  );
});

it('tells when a wait will open its warning and when it will turn urgent', () => {
  expect(assessed(labourWith(dilation('10:00', 10)), '10:05').deadlines).toEqual([
    { ruleCode: 'second_stage_prolonged', at: at('11:00'), urgent: false },
    { ruleCode: 'second_stage_prolonged', at: at('12:00'), urgent: true },
  ]);
});
