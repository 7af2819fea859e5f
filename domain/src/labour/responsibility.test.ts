import { at, closing, handover, labourWith } from '../../test/labours';
import {
  answerableFor,
  handoverNotesOf,
  overtakenHandoversOf,
  responsibilityOf,
  responsibleAt,
} from './responsibility';

const OFFER = handover('09:00', 'sari', 'offered', {
  offeredTo: 'dewi',
  note: 'Afraid of needles',
});
const after = (...entries) => responsibilityOf(labourWith(...entries));

it('starts with whoever admitted her', () => {
  expect(after()).toEqual({ midwifeId: 'sari' });
});

it('stays with her midwife while an offer waits', () => {
  expect(after(OFFER)).toEqual({ midwifeId: 'sari', offer: OFFER.record });
});

it.each(['accepted', 'taken_over', 'escort_started'])('passes to a colleague with "%s"', (step) => {
  expect(after(OFFER, handover('09:05', 'dewi', step))).toEqual({ midwifeId: 'dewi' });
});

it('stays with her midwife when the offer is declined', () => {
  expect(after(OFFER, handover('09:05', 'dewi', 'declined'))).toEqual({
    midwifeId: 'sari',
    declinedBy: 'dewi',
  });
});

it('has no offer once that is withdrawn', () => {
  expect(after(OFFER, handover('09:05', 'sari', 'withdrawn'))).toEqual({ midwifeId: 'sari' });
});

it('has no offer once the case is closed', () => {
  expect(after(OFFER, closing('09:05'))).toEqual({ midwifeId: 'sari' });
});

it('keeps a second offer when the first colleague declines late', () => {
  const second = handover('09:02', 'sari', 'offered', { offeredTo: 'rina' });
  expect(after(OFFER, second, handover('09:05', 'dewi', 'declined')).offer).toBe(second.record);
});

it('ignores an offer from a midwife who no longer has her', () => {
  expect(after(handover('08:55', 'rina', 'taken_over'), OFFER)).toEqual({ midwifeId: 'rina' });
});

it('keeps the note of such an offer', () => {
  const labour = labourWith(handover('08:55', 'rina', 'taken_over'), OFFER);
  expect(handoverNotesOf(labour)).toEqual([OFFER.record]);
});

it('puts an answer after its offer, though the answering clock is behind', () => {
  const answer = handover('08:59', 'dewi', 'declined', { follows: OFFER.record.id });
  expect(after(answer, OFFER).declinedBy).toBe('dewi');
});

it('goes by time where two steps each claim to follow the other', () => {
  const first = handover('09:00', 'dewi', 'taken_over', { id: 'a', follows: 'b' });
  const second = handover('09:01', 'rina', 'taken_over', { id: 'b', follows: 'a' });
  expect(after(second, first).midwifeId).toBe('rina');
});

it.each([
  ['09:04', 'sari'],
  ['09:05', 'dewi'],
  ['14:00', 'rina'],
])('tells that at %s she was with %s', (clock, midwifeId) => {
  const labour = labourWith(
    handover('13:00', 'rina', 'taken_over'),
    handover('09:05', 'dewi', 'accepted'),
    OFFER,
  );
  expect(responsibleAt(labour, at(clock))).toBe(midwifeId);
});

it('falls to the coordinators when her midwife is removed', () => {
  const members = [
    { id: 'sari', role: 'coordinator', removed: true },
    { id: 'dewi', role: 'midwife', removed: false },
    { id: 'rina', role: 'coordinator', removed: false },
  ];
  expect(answerableFor(labourWith(), members)).toEqual(['rina']);
});

describe('a step is overtaken', () => {
  const overtaken = (...entries) => overtakenHandoversOf(labourWith(OFFER, ...entries));

  it.each(['withdrawn', 'offered'])('if it is "%s" after the colleague accepted', (step) => {
    const late = handover('09:05', 'sari', step);
    expect(overtaken(handover('09:03', 'dewi', 'accepted'), late)).toEqual([late.record]);
  });

  it('if it declines an offer that was withdrawn', () => {
    const late = handover('09:05', 'dewi', 'declined');
    expect(overtaken(handover('09:03', 'sari', 'withdrawn'), late)).toEqual([late.record]);
  });
});
