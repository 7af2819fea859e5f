import { figure } from '../../test/figure';
import {
  birth,
  caseAdmitted,
  changed,
  closing,
  everythingAt,
  fhr,
  handover,
  injection,
  iso,
  labourWith,
  placenta,
  referral,
  reopening,
} from '../../test/labours';
import { figureOf } from './figures';
import { qualityOf } from './qualityOf';

it('gives no figures while her care goes on', () => {
  expect(qualityOf(labourWith(fhr('08:00', 140)))).toEqual({});
});

it('keeps the figures while the record is being corrected', () => {
  const closed = [fhr('08:00', 140), closing('09:00')];

  expect(qualityOf(labourWith(...closed, reopening('15:00')))).toEqual(
    qualityOf(labourWith(...closed)),
  );
});

it('puts a missed check down to the midwife who was responsible when it fell due', () => {
  const entries = [
    ...everythingAt('08:00'),
    handover('08:10', 'dewi', 'taken_over'),
    closing('08:50'),
  ];

  expect(['sari', 'dewi'].map((id) => figure('checksOnTime', entries, id))).toEqual([
    { done: 6, outOf: 6 },
    { done: 0, outOf: 3 },
  ]);
});

describe('oxytocin within a minute', () => {
  it.each([
    ['10:01', 1],
    ['10:02', 0],
  ])('given at %s after a birth at 10:00 counts %i', (clock, done) => {
    expect(figure('oxytocinInTime', [birth('10:00'), injection(clock)])).toEqual({
      done,
      outOf: 1,
    });
  });

  it('follows the second twin', () => {
    const twins = [
      caseAdmitted('08:00', { fetusCount: 2 }),
      birth('10:00'),
      birth('10:20', { fetus: 2 }),
    ];

    expect(figure('oxytocinInTime', [...twins, injection('10:21')])).toEqual({ done: 1, outOf: 1 });
  });

  it('is not asked after a birth before her arrival', () => {
    expect(figure('oxytocinInTime', [birth('07:00')]).outOf).toBe(0);
  });

  it('is not asked after a birth that may have been on the way', () => {
    const escorted = [referral('09:00', {}), handover('09:05', 'sari', 'escort_started')];

    expect(figure('oxytocinInTime', [...escorted, birth('10:00')]).outOf).toBe(0);
  });

  it('counts a birth here that came before there was time to admit her', () => {
    const entries = [
      birth('07:55', { attendedBy: 'sari' }),
      injection('07:56'),
      placenta('08:05', { place: 'facility' }),
    ];

    expect(figure('oxytocinInTime', entries)).toEqual({ done: 1, outOf: 1 });
  });

  it('is not asked after a birth that followed her departure', () => {
    const entries = [referral('09:00', { leftAt: iso('09:15') }), birth('12:00')];

    expect(figure('oxytocinInTime', entries).outOf).toBe(0);
  });
});

it('counts an entry saved more than 15 minutes after its time as copied later', () => {
  const savedAt = (clock) => changed(fhr('09:00', 140), { createdAt: iso(clock) });

  expect(figure('bedsideEntries', [savedAt('09:15'), savedAt('09:16')])).toEqual({
    done: 1,
    outOf: 2,
  });
});

it('takes the median and the longest of the waits of all cases', () => {
  const withWaits = (...minutes) => ({
    acknowledgement: [{ midwifeId: 'sari', done: minutes.length, outOf: 3, minutes }],
  });

  expect(figureOf('acknowledgement', [withWaits(60, 2, 10), withWaits(4)])).toEqual({
    done: 4,
    outOf: 6,
    medianMinutes: 7,
    longestMinutes: 60,
  });
});
