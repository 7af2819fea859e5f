import {
  acknowledgement,
  assessed,
  byDewi,
  contraction,
  dilation,
  fhr,
  inTurn,
  labourWith,
  ofTwin,
  oxytocin,
  warningStatus,
} from '../../test/labours';
import { latestReading } from './assessLabour';
import { runningDripOf } from './oxytocin';

const sari = (bpm) => fhr('10:00', bpm);
const dewi = (bpm) => byDewi(fhr('10:00', bpm));
/** Reversed, so that only the numbers give the order. */
const entered = (...entries) => labourWith(...inTurn(...entries).reverse());

describe('within one minute', () => {
  it.each([
    ['her own re-check', 'resolved', [sari(100), sari(140)]],
    ['her own earlier normal reading', 'open', [sari(140), sari(100)]],
    ["a colleague's normal reading", 'open', [sari(100), dewi(140)]],
    ["a colleague's re-check of her own", 'urgent', [sari(90), dewi(100), dewi(140)]],
    ["a colleague's normal and then abnormal reading", 'urgent', [sari(90), dewi(140), dewi(105)]],
    ['a re-check by each midwife', 'resolved', [sari(90), dewi(100), sari(140), dewi(140)]],
    ["the other twin's reading", 'open', [sari(100), ofTwin(2, sari(140))]],
  ])('%s leaves a heart rate warning %s', (_, status, entries) => {
    expect(warningStatus('fhr_abnormal', entered(...entries))).toBe(status);
  });

  it('her re-check is the latest value', () => {
    expect(latestReading(assessed(entered(sari(100), sari(140))), 'fhr').bpm).toBe(140);
  });

  it('8 cm entered after 10 cm returns her to the active phase', () => {
    expect(assessed(entered(dilation('10:00', 10), dilation('10:00', 8))).stage).toBe('active');
  });

  it("a stop dated at the drip's own start stops it", () => {
    const { dripChanges } = assessed(entered(oxytocin('10:00', 8), oxytocin('10:00', 0)));

    expect(runningDripOf(dripChanges)).toBeUndefined();
  });
});

describe('six contractions at 10:00', () => {
  const start = oxytocin('09:00', 8);
  const six = contraction('10:00', 6, 40);

  it.each([
    ['10:00', 'urgent'],
    ['09:50', 'urgent'],
    ['09:49', 'none'],
  ])('after a stop at %s make the oxytocin warning %s', (clock, status) => {
    expect(warningStatus('contractions_excessive', entered(start, oxytocin(clock, 0), six))).toBe(
      status,
    );
  });

  it('are not on a drip that she started after counting them', () => {
    expect(warningStatus('contractions_excessive', entered(six, oxytocin('10:00', 8)))).toBe(
      'none',
    );
  });

  it('stay acknowledged when she then stops the drip in that minute', () => {
    const seen = acknowledgement('10:00', 'contractions_excessive', entered(start, six));
    const labour = labourWith(...inTurn(start, six, oxytocin('10:00', 0)), seen);

    expect(warningStatus('contractions_excessive', labour)).toBe('acknowledged');
  });
});
