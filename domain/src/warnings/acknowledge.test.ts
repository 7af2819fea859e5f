import {
  acknowledgement,
  bp,
  changed,
  deleted,
  dilation,
  fhr,
  labourWith,
  warningOf,
  warningStatus,
} from '../../test/labours';
import { acknowledgedFindings } from './acknowledge';

const mild = bp('10:00', 142, 90);
const seen = acknowledgement('10:05', 'bp_high', labourWith(mild));

it('covers the reading that she saw', () => {
  expect(warningStatus('bp_high', labourWith(mild, seen))).toBe('acknowledged');
});

it('does not let 142/90 hide a later 170/115', () => {
  expect(warningStatus('bp_high', labourWith(mild, seen, bp('11:00', 170, 115)))).toBe('urgent');
});

it('opens again for an earlier reading that arrives afterwards', () => {
  expect(warningStatus('bp_high', labourWith(mild, seen, bp('09:30', 150, 95)))).toBe('open');
});

it('opens again when the reading is changed', () => {
  expect(warningStatus('bp_high', labourWith(changed(mild, { valueNum: 152 }), seen))).toBe('open');
});

it('holds when the reading only gets its version from the server', () => {
  expect(warningStatus('bp_high', labourWith(changed(mild, { version: 7 }), seen))).toBe(
    'acknowledged',
  );
});

it('holds when one of the readings that she saw is deleted', () => {
  const second = bp('10:30', 144, 92);
  const seenBoth = acknowledgement('10:35', 'bp_high', labourWith(mild, second));

  expect(warningStatus('bp_high', labourWith(deleted(mild), second, seenBoth))).toBe(
    'acknowledged',
  );
});

it.each([
  ['11:59', 'acknowledged'],
  ['12:00', 'urgent'],
])('leaves a long second stage, at %s, %s', (clock, status) => {
  const full = dilation('10:00', 10);
  const seenEarly = acknowledgement('11:10', 'second_stage_prolonged', labourWith(full));

  expect(warningStatus('second_stage_prolonged', labourWith(full, seenEarly), clock)).toBe(status);
});

it('keeps the stored form of what she saw', () => {
  const labour = labourWith(changed(fhr('10:00', 100), { id: 'a' }));

  expect(acknowledgedFindings(warningOf('fhr_abnormal', labour)).seen).toEqual([
    'at=1799290800000 bpm=100 fetus=1 id=a type=fhr',
  ]);
});
