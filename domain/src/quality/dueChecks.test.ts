import fc from 'fast-check';
import {
  assessed,
  at,
  birth,
  bloodLoss,
  bp,
  caseAdmitted,
  closing,
  deleted,
  dilation,
  drug,
  fhr,
  labourWith,
  ofTwin,
  placenta,
  pulse,
  referral,
  sign,
} from '../../test/labours';
import { assessLabour } from '../labour/assessLabour';
import { REMINDER_DELAY } from '../labour/dueTimes';
import { labourAsOf } from '../labour/labourAsOf';
import { MINUTE } from '../time';
import { localClock } from '../timeZones';
import { dueChecksOf } from './dueChecks';

const clockOf = (time) => localClock(time, 'Asia/Jakarta');
const checksIn = (labour) => dueChecksOf(labour, assessed(labour), at('23:00'));

function checksOf(type, ...entries) {
  return checksIn(labourWith(...entries))
    .filter((check) => check.type === type)
    .map((check) => `${clockOf(check.at)} ${check.isOnTime ? 'made' : 'missed'}`);
}

const heartRates = (clocks) => clocks.map((clock) => fhr(clock, 140));

it.each([
  ['on time', ['08:00', '08:30', '09:00'], ['08:00 made', '08:30 made', '09:00 made']],
  ['a little early', ['08:00', '08:20', '08:45'], ['08:00 made', '08:30 made', '08:50 made']],
  ['as they ring', ['08:00', '08:35', '09:10'], ['08:00 made', '08:30 made', '09:05 made']],
  ['after they rang', ['08:00', '08:36', '09:12'], ['08:00 made', '08:30 missed', '09:06 missed']],
  ['with one left out', ['08:00', '09:00'], ['08:00 made', '08:30 missed', '09:00 made']],
  ['never', [], ['08:00 missed', '08:30 missed', '09:00 missed']],
])('judges checks that are made %s', (_, clocks, checks) => {
  expect(checksOf('fhr', ...heartRates(clocks), closing('09:15'))).toEqual(checks);
});

it.each([
  ['08:54', ['08:00 made', '08:30 missed']],
  ['08:55', ['08:00 made', '08:30 missed', '09:00 made']],
])('takes a late reading for the next check only from 5 minutes before it: %s', (clock, checks) => {
  expect(checksOf('fhr', ...heartRates(['08:00', clock]), closing('09:15'))).toEqual(checks);
});

it('counts many readings before one due time as one check', () => {
  const often = heartRates(['08:00', '08:05', '08:10', '08:15', '08:20', '08:30']);

  expect(checksOf('fhr', ...often, closing('08:40'))).toEqual(['08:00 made', '08:30 made']);
});

it('gives no credit for a deleted reading', () => {
  expect(checksOf('fhr', deleted(fhr('08:00', 140)), closing('08:20'))).toEqual(['08:00 missed']);
});

it('asks for closer checks only from the abnormal reading on', () => {
  expect(checksOf('fhr', fhr('08:00', 140), fhr('08:30', 170), closing('09:00'))).toEqual([
    '08:00 made',
    '08:30 made',
    '08:45 missed',
  ]);
});

it('owes the first check of the second stage only from full dilation', () => {
  const entries = [fhr('08:00', 140), dilation('08:20', 10), fhr('08:22', 140), closing('08:25')];

  expect(checksOf('fhr', ...entries)).toEqual(['08:00 made', '08:20 made']);
});

it('asks for no heart rate after the birth', () => {
  expect(checksOf('fhr', fhr('08:00', 140), birth('08:32'), closing('10:00'))).toEqual([
    '08:00 made',
  ]);
});

it('counts the checks of a fourth stage in which nothing was recorded', () => {
  const checks = checksOf('uterus', birth('08:30'), placenta('08:40'), closing('18:00'));

  expect(checks).toEqual(
    ['08:45', '09:00', '09:15', '09:30', '09:45', '10:15'].map((clock) => `${clock} missed`),
  );
});

it('watches each twin', () => {
  const twins = caseAdmitted('08:00', { fetusCount: 2 });

  expect(checksOf('fhr', twins, ofTwin(2, fhr('08:00', 140)), closing('08:20'))).toEqual([
    '08:00 missed',
    '08:00 made',
  ]);
});

it('counts no missed heart rate for a twin before the first birth revealed her', () => {
  const labour = labourWith(
    caseAdmitted('08:00', { fetusCount: 2 }),
    birth('11:00'),
    ofTwin(2, fhr('11:03', 140)),
    birth('11:06', { fetus: 2 }),
    closing('11:10'),
  );

  expect(checksIn(labour).filter(({ fetus }) => fetus === 2)).toEqual([
    { type: 'fhr', fetus: 2, at: at('11:00'), isOnTime: true },
  ]);
});

it('asks for nothing once she has left', () => {
  const left = referral('08:10', { leftAt: new Date(at('08:30')).toISOString() });

  expect(checksOf('fhr', fhr('08:00', 140), left, closing('12:00'))).toEqual(['08:00 made']);
});

it('stops two hours after the last entry of a case that was left open', () => {
  expect(checksOf('fhr', fhr('08:00', 140), closing('08:00+3')).at(-1)).toBe('09:30 missed');
});

it('calls a check missed only if its reminder had rung', () => {
  const makers = [
    (clock) => fhr(clock, 140),
    (clock) => fhr(clock, 95),
    (clock) => pulse(clock, 80),
    (clock) => pulse(clock, 130),
    (clock) => bp(clock, 120, 80),
    (clock) => bp(clock, 170, 110),
    (clock) => dilation(clock, 5),
    (clock) => dilation(clock, 10),
    (clock) => bloodLoss(clock, 600),
    (clock) => sign(clock, 'fit'),
    (clock) => drug(clock, 'MgSO4'),
  ];
  const clock = fc.nat(240).map((minutes) => clockOf(at('08:00') + minutes * MINUTE));
  const entry = fc.tuple(fc.constantFrom(...makers), clock).map(([make, time]) => make(time));

  fc.assert(
    fc.property(fc.array(entry, { minLength: 6, maxLength: 14 }), (entries) => {
      const labour = labourWith(...entries, birth('11:00'), placenta('11:10'), closing('12:30'));
      const unrung = checksIn(labour).filter((check) => {
        const ringsAt = check.at + REMINDER_DELAY;
        const { due } = assessLabour(labourAsOf(labour, ringsAt), ringsAt);
        return (
          !check.isOnTime && !due.some((next) => next.type === check.type && next.at <= check.at)
        );
      });

      expect(unrung).toEqual([]);
    }),
    { seed: 19, numRuns: 25 },
  );
});
