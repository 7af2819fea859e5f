import { DAY, toIso } from '@lahira/domain';
import {
  acknowledgement,
  at,
  bp,
  caseAdmitted,
  changed,
  closing,
  edited,
  fhr,
  iso,
  labourWith,
  ofTwin,
  pulse,
  reopening,
  sign,
} from '@lahira/domain/test/labours';
import { documentDataOf } from '../../../test/documentDataOf';
import { eventsOf } from './eventsOf';

it.each([
  [
    'before the entries of its minute',
    [closing('09:00'), reopening('09:30:05'), pulse('09:30:40', 80)],
  ],
  [
    'after the closing of its minute',
    [pulse('09:30', 80), closing('09:30:10'), reopening('09:30:40')],
  ],
])('tells a reopening %s', (_, entries) => {
  const told = eventsOf(documentDataOf(...entries), []).map(({ record }) => record);

  expect(told.slice(-3)).toEqual(entries.map(({ record }) => record));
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
