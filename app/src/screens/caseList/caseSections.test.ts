import {
  assessed,
  babyTemp,
  birth,
  bloodLoss,
  dilation,
  fhr,
  handover,
  iso,
  labourWith,
  placenta,
  referral,
} from '@lahira/domain/test/labours';
import { appendNewCases, inSections } from './caseOrder';
import { listingOf } from './caseSections';

const DELIVERED = [birth('08:20'), placenta('08:30')];

function listAt(clock, entriesByCase) {
  return inSections(
    Object.entries(entriesByCase).map(([caseId, entries]) => {
      const labour = labourWith(...entries);
      return { caseId, labour, ...listingOf(labour, assessed(labour, clock), 'sari') };
    }),
  );
}

it('keeps her among the labours during the two hours after the placenta', () => {
  expect(listAt('10:29', { siti: DELIVERED })).toEqual([{ caseId: 'siti', section: 'labour' }]);
});

it('lists a postnatal woman below the labours', () => {
  expect(listAt('10:30', { siti: DELIVERED, maria: [dilation('10:00', 5)] })).toEqual([
    { caseId: 'maria', section: 'labour' },
    { caseId: 'siti', section: 'postnatal' },
  ]);
});

it('puts the postnatal part first when a woman there is bleeding', () => {
  const [first] = listAt('11:00', {
    maria: [dilation('10:00', 5)],
    siti: [...DELIVERED, bloodLoss('10:55', 600)],
  });

  expect(first).toEqual({ caseId: 'siti', section: 'postnatal' });
});

it('moves no card to another part while the list can be tapped', () => {
  const shown = listAt('10:29', { siti: DELIVERED });

  expect(appendNewCases(shown, listAt('10:30', { siti: DELIVERED }))).toEqual(shown);
});

describe('a woman who left with an urgent warning', () => {
  const LEFT = [fhr('08:10', 80), referral('08:15', { leftAt: iso('08:30') })];

  it('comes last, in a part of her own', () => {
    expect(listAt('12:00', { siti: LEFT, maria: [fhr('11:55', 140)] })).toEqual([
      { caseId: 'maria', section: 'labour' },
      { caseId: 'siti', section: 'left' },
    ]);
  });

  it('comes first for the midwife who goes with her', () => {
    const [first] = listAt('12:00', {
      maria: [],
      siti: [...LEFT, handover('08:30', 'sari', 'escort_started')],
    });
    expect(first).toEqual({ caseId: 'siti', section: 'escorted' });
  });
});

it('puts a woman who has left first when the baby who stayed has an urgent warning', () => {
  const [first] = listAt('09:00', {
    maria: [dilation('09:00', 5)],
    siti: [...DELIVERED, referral('08:35', { leftAt: iso('08:40') }), babyTemp('08:55', 35)],
  });

  expect(first).toEqual({ caseId: 'siti', section: 'left' });
});
