import { DAY, toIso } from '@lahira/domain';
import {
  at,
  caseAdmitted,
  changed,
  closing,
  dilation,
  fhr,
  labourWith,
  note,
} from '@lahira/domain/test/labours';
import { covers } from '@chart/axis';
import { plotOf } from '@chart/chartModel';
import { focusOf, referralSpan, screenSpan } from '@chart/span';
import { documentDataOf, ENGLISH } from '../../test/documentDataOf';
import { frontSheetsOf } from './partograph/frontSheets';
import { referralChart } from './referral/referralChart';

const NOW = at('12:00');
const plotWith = (...entries) => plotOf(labourWith(...entries));
const fhrAt = (time) => changed(fhr('09:00', 140), { takenAt: toIso(time) });

it('is 24 hours wide for a short labour', () => {
  expect(screenSpan(plotWith(fhr('09:00', 140)), NOW)).toEqual({ start: at('08:00'), hours: 24 });
});

it('grows for a long labour', () => {
  const plot = plotWith(fhr('09:00', 140), fhr('14:00+1', 140));

  expect(screenSpan(plot, at('14:00+1')).hours).toBe(32);
});

it.each([
  ['1970', 0],
  ['next year', NOW + 365 * DAY],
])('does not stretch to a reading dated %s', (_, time) => {
  const plot = plotWith(fhr('09:00', 140), fhrAt(time));

  expect(screenSpan(plot, NOW)).toEqual({ start: at('08:00'), hours: 24 });
});

it.each([screenSpan, referralSpan])('%p reaches the end of a late action line', (spanOf) => {
  const span = spanOf(plotWith(dilation('22:00', 4)), at('22:00'));

  expect(covers(span, at('08:00+1'))).toBe(true);
});

describe('an admission eight days back', () => {
  const admission = caseAdmitted('08:00', { admittedAt: toIso(NOW - 8 * DAY) });

  it.each([screenSpan, referralSpan])("%p starts at today's first entry", (spanOf) => {
    expect(spanOf(plotWith(admission, fhr('09:10', 140)), NOW).start).toBe(at('09:00'));
  });

  it('shows the present while nothing is recorded', () => {
    expect(covers(screenSpan(plotWith(admission), NOW), NOW)).toBe(true);
  });

  it('opens on the last entry if nothing has been recorded since', () => {
    const plot = plotWith(admission, fhrAt(NOW - 8 * DAY));

    expect(focusOf(screenSpan(plot, NOW), plot, NOW)).toBe(NOW - 8 * DAY);
  });

  it('says on the referral that an old entry is left out', () => {
    const labour = labourWith(admission, fhrAt(NOW - 8 * DAY), fhr('09:10', 140));

    expect(referralChart(labour, ENGLISH, NOW)[0].panels.at(-1).shapes).toMatchObject([
      { text: 'This chart starts at 07/01/2027, 09:00. Entries outside it: 1.' },
    ]);
  });
});

describe('a note three days after closing', () => {
  const later = NOW + 3 * DAY;
  const entries = [
    dilation('09:00', 5),
    closing('10:00', 'referred_out'),
    changed(note('11:00', 'Home again'), { notedAt: toIso(later) }),
  ];

  it('leaves the chart opening on the last reading', () => {
    const plot = plotWith(...entries);

    expect(focusOf(screenSpan(plot, later), plot, later)).toBe(at('09:00'));
  });

  it('does not widen the referral', () => {
    expect(referralSpan(plotWith(...entries), later).hours).toBe(12);
  });

  it('adds no sheet to the form', () => {
    expect(frontSheetsOf(documentDataOf(...entries))).toHaveLength(1);
  });
});
