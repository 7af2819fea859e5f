import { DAY, toIso } from '@lahira/domain';
import {
  acknowledgement,
  at,
  birth,
  bloodLoss,
  bp,
  caseAdmitted,
  changed,
  closing,
  edited,
  fhr,
  handover,
  iso,
  labourWith,
  ofTwin,
  pulse,
  referral,
  reopening,
  sign,
} from '@lahira/domain/test/labours';
import { PAPER_SIZES } from '@services/paperSizes';
import { documentDataOf } from '../../../test/documentDataOf';
import { eventsOf } from './eventsOf';
import { timedAccountHtml } from './timedAccountHtml';

const accountOf = (...entries) =>
  timedAccountHtml(
    { changes: [], writes: [], isPhoneCopy: false },
    documentDataOf(...entries),
    PAPER_SIZES.A4,
  );

it('tells a death in the order in which things happened', () => {
  const died = changed(closing('12:00'), {
    motherCondition: 'died',
    diedAt: iso('10:40'),
    deathCause: 'Atony',
  });
  const sent = referral('09:30', { leftAt: iso('10:15'), destination: 'RSUD' });

  expect(accountOf(died, sent, bloodLoss('09:20', 900), birth('09:00'))).toMatch(
    /09:00.*Baby born.*09:20.*900 mL.*WARNING.*09:30.*decided.*10:15.*RSUD.*10:40.*Atony.*12:00.*Case closed/s,
  );
});

it('tells a departure as an event, and not by the label of its field', () => {
  const sent = referral('09:30', { leftAt: iso('10:15'), destination: 'RSUD' });

  expect(accountOf(sent)).toContain('Left on referral · RSUD');
});

it('tells a reopening before the closing that followed it in the same minute', () => {
  const closedAgain = changed(closing('12:00:50'), { closingNumber: 2 });

  expect(accountOf(closedAgain, reopening('12:00:10'))).toMatch(/Case reopened.*Case closed/s);
});

it('tells the acknowledgements of one save in the same order on every phone', () => {
  const readings = [fhr('09:00', 90), pulse('09:00', 130)];
  const [first, second] = ['fhr_abnormal', 'pulse_high'].map((ruleCode) =>
    acknowledgement('09:05', ruleCode, labourWith(...readings)),
  );

  expect(accountOf(...readings, second, first)).toBe(accountOf(...readings, first, second));
});

it('tells a warning before its acknowledgement in the same minute', () => {
  const slow = fhr('09:00', 90);
  const answer = acknowledgement('09:00:30', 'fhr_abnormal', labourWith(slow));

  expect(accountOf(slow, answer)).toMatch(/FHR 90.*URGENT WARNING.*Acknowledged/s);
});

it('says when an entry was made long after its time', () => {
  expect(accountOf(changed(fhr('09:00', 140), { createdAt: iso('11:30') }))).toContain(
    'Sari · entered 11:30',
  );
});

it('opens a warning with the value that was known then', () => {
  expect(accountOf(fhr('09:00', 105), fhr('09:15', 70)).match(/WARNING[^<]*/)[0]).toContain('105');
});

it('does not call an absent pulse slow', () => {
  const absent = changed(pulse('09:00', 80), { valueNum: undefined, code: 'absent' });

  expect(accountOf(absent)).toContain('WARNING: No pulse felt');
});

it('names every risk that she was admitted with', () => {
  const admitted = caseAdmitted('08:00', { riskFactors: ['hypertension'], fetusCount: 2 });

  expect(accountOf(admitted).match(/WARNING[^<]*/)[0]).toMatch(/hypertension.*Multiple pregnancy/);
});

describe('the moment at which a warning turns urgent', () => {
  const urgentEventsOf = (...entries) =>
    eventsOf(documentDataOf(...entries), []).filter(({ text }) => text.includes('URGENT'));
  const rising = [bp('09:00', 145, 92), bp('09:30', 165, 112), bp('09:45', 180, 120)];

  it.each([
    ['an open case', rising],
    ['a closed case', [...rising, closing('11:00', 'referred_out')]],
  ])('is told in %s, with the reading that made it so', (_, entries) => {
    expect(urgentEventsOf(...entries)).toEqual([
      { at: at('09:30'), text: expect.stringMatching(/^WARNING NOW URGENT: .*165\/112$/) },
    ]);
  });

  it('is told when only the clock made it so', () => {
    const ruptureAt = toIso(at('19:00') - DAY);
    const ruptured = caseAdmitted('08:00', { membranes: 'ruptured', ruptureAt });

    expect(urgentEventsOf(ruptured)).toMatchObject([{ at: at('19:01') }]);
  });

  it('is told when a blood pressure made an earlier sign urgent', () => {
    expect(urgentEventsOf(sign('09:00', 'headache'), bp('09:20', 145, 92))).toEqual([
      { at: at('09:20'), text: expect.stringMatching(/^WARNING NOW URGENT: .*headache/i) },
    ]);
  });

  it('is its opening, if it was urgent at once', () => {
    expect(urgentEventsOf(bp('09:00', 170, 115))).toEqual([
      { at: at('09:00'), text: expect.stringMatching(/^URGENT WARNING: /) },
    ]);
  });

  it('is not told of a warning that stayed mild', () => {
    expect(urgentEventsOf(bp('09:00', 145, 92))).toEqual([]);
  });
});

describe('with twins', () => {
  const twins = caseAdmitted('08:00', { fetusCount: 2 });
  const slowSecondTwin = [twins, ofTwin(2, fhr('09:00', 92))];
  const textsAt = (clock, ...entries) =>
    eventsOf(documentDataOf(...entries), [])
      .filter((event) => event.at === at(clock))
      .map(({ text }) => text);

  it('says whose warning was resolved', () => {
    expect(textsAt('09:15', ...slowSecondTwin, ofTwin(2, fhr('09:15', 130)))).toContain(
      'Resolved: Abnormal FHR · Baby 2',
    );
  });

  it('says whose warning was acknowledged', () => {
    const seen = acknowledgement('09:05', 'fhr_abnormal', labourWith(...slowSecondTwin));

    expect(textsAt('09:05', ...slowSecondTwin, seen)).toEqual([
      'Acknowledged: Abnormal FHR · Baby 2',
    ]);
  });

  it("names no baby for an acknowledgement of the mother's warning", () => {
    const fastPulse = [twins, pulse('09:00', 130)];
    const seen = acknowledgement('09:05', 'pulse_high', labourWith(...fastPulse));

    expect(textsAt('09:05', ...fastPulse, seen)).toEqual(['Acknowledged: Fast pulse']);
  });

  it('adds them to her risks only when they were found', () => {
    const found = changed(twins, { gestationWeeks: 35, twinsFoundAt: iso('10:10') });
    const events = eventsOf(documentDataOf(found), []);

    expect(events.filter(({ text }) => text.includes('Multiple pregnancy'))).toMatchObject([
      { at: at('10:10') },
    ]);
  });
});

it('tells each risk once, at the time when it was ticked', () => {
  const admitted = caseAdmitted('08:00', { riskFactors: ['jaundice'] });
  const infected = edited('09:00', admitted, { riskFactors: ['infection', 'jaundice'] });
  const bleeding = edited('10:00', infected, {
    riskFactors: ['bleeding', 'infection', 'jaundice'],
  });

  const later = eventsOf(documentDataOf(bleeding), []).filter((event) => event.at > at('08:00'));

  expect(later).toMatchObject([
    { at: at('09:00'), text: expect.stringMatching(/infection/i) },
    { at: at('10:00'), text: expect.stringMatching(/urgent.*bleeding/i) },
  ]);
});

it('tells that a headache was urgent, though her blood pressure came down later', () => {
  const entries = [bp('09:00', 150, 95), sign('09:10', 'headache'), bp('09:40', 120, 80)];

  const urgent = eventsOf(documentDataOf(...entries), []).filter(({ text }) => /URGENT/.test(text));

  expect(urgent).toMatchObject([{ at: at('09:10'), text: expect.stringMatching(/headache/i) }]);
});

it('does not mark the mode of birth as abnormal when the baby is small', () => {
  const small = birth('09:00', { weightGrams: 2200, mode: 'spontaneous_vaginal' });

  expect(accountOf(small)).not.toContain('(!)');
});

it('says where a baby was referred to', () => {
  const sent = birth('09:00', { referredAt: iso('09:40'), destination: 'RSUD Kota' });

  expect(accountOf(sent)).toContain('Baby referred · RSUD Kota');
});

it('says to whom a handover was offered', () => {
  const offer = handover('09:00', 'sari', 'offered', { offeredTo: 'Dewi' });

  expect(eventsOf({ ...documentDataOf(offer), nameOf: (userId) => userId }, [])).toContainEqual(
    expect.objectContaining({ text: 'Handover offered to Dewi' }),
  );
});

it('says that a handover was withdrawn too late', () => {
  const account = accountOf(
    handover('09:00', 'sari', 'offered', { offeredTo: 'dewi' }),
    handover('09:03', 'dewi', 'accepted'),
    handover('09:05', 'sari', 'withdrawn'),
  );

  expect(account).toContain('Handover withdrawn · Came too late, and changed nothing');
});
