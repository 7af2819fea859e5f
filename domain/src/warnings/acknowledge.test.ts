import {
  acknowledgement,
  at,
  birth,
  bloodLoss,
  bp,
  changed,
  deleted,
  dilation,
  fhr,
  iso,
  labourWith,
  warningOf,
  warningStatus,
} from '../../test/labours';
import { series } from '../numbers';
import { MINUTE, toIso } from '../time';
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

it('stores each finding under explicit fields', () => {
  const labour = labourWith(changed(fhr('10:00', 100), { id: 'a' }));

  expect(acknowledgedFindings(warningOf('fhr_abnormal', labour), []).seen).toEqual([
    { sourceId: 'a', at: '2027-01-07T03:00:00.000Z', type: 'fhr', fetus: 1, valueNum: 100 },
  ]);
});

it('holds when the reading gains a field', () => {
  expect(warningStatus('bp_high', labourWith(changed(mild, { arm: 'left' }), seen))).toBe(
    'acknowledged',
  );
});

describe('300 readings, each acknowledged', () => {
  const entries = [];
  for (const minutes of series(300)) {
    entries.push(changed(bp('10:00', 142, 90), { takenAt: toIso(at('10:00') + minutes * MINUTE) }));
    entries.push(acknowledgement('20:00', 'bp_high', labourWith(...entries)));
  }
  const labour = labourWith(...entries);

  it('leave the warning acknowledged', () => {
    expect(warningStatus('bp_high', labour)).toBe('acknowledged');
  });

  it('store each finding once', () => {
    expect(labour.acknowledgements.flatMap((given) => given.seen)).toHaveLength(300);
  });
});

it('covers the earlier readings again when she acknowledges the warning as urgent', () => {
  const entries = [mild, seen, bp('11:00', 170, 115)];
  const seenAsUrgent = acknowledgement('11:05', 'bp_high', labourWith(...entries));

  expect(warningStatus('bp_high', labourWith(...entries, seenAsUrgent))).toBe('acknowledged');
});

it('stays on a warning that a changed reading has opened again', () => {
  const retimed = changed(mild, { takenAt: iso('09:50') });

  expect(warningOf('bp_high', labourWith(retimed, seen)).acknowledgement).toEqual(seen.record);
});

describe('a dilation whose lag has changed since she saw it', () => {
  const start = dilation('09:00', 4);
  const slow = dilation('13:00', 5);
  const seenSlow = acknowledgement('13:05', 'alert_line', labourWith(start, slow));
  const startedAt = (clock) => labourWith(changed(start, { takenAt: iso(clock) }), slow, seenSlow);

  it('stays acknowledged', () => {
    expect(warningStatus('alert_line', startedAt('09:30'))).toBe('acknowledged');
  });

  it('opens again if it has turned urgent', () => {
    expect(warningStatus('alert_line', startedAt('08:00'))).toBe('urgent');
  });
});

describe('a total of blood that has changed since she saw it', () => {
  const earlier = bloodLoss('10:10', 200);
  const others = [birth('10:00'), bloodLoss('10:20', 600)];
  const seenTotal = acknowledgement('10:25', 'haemorrhage', labourWith(earlier, ...others));
  const statusWith = (loss) => warningStatus('haemorrhage', labourWith(loss, ...others, seenTotal));

  it('stays acknowledged if it fell', () => {
    expect(statusWith(deleted(earlier))).toBe('acknowledged');
  });

  it('opens again if it rose', () => {
    expect(statusWith(changed(earlier, { valueNum: 400 }))).toBe('urgent');
  });
});
