import {
  babyCheck,
  birth,
  byDewi,
  changed,
  closing,
  drug,
  fhr,
  handover,
  iso,
  labourWith,
  referral,
  reopening,
} from '../../test/labours';
import { MOTHER } from '../records/patient';
import { closingFieldsOf } from './closings';
import { isOnDuty, patientsRingingFor } from './duty';

const LEFT = referral('09:00', { leftAt: iso('09:15') });
const MEMBERS = ['sari', 'dewi', 'rina'].map((id) => ({ id, role: 'midwife', removed: false }));

function patientsOf(woman, { on, offDuty = [] }) {
  const onDutyIds = on.filter((userId) => isOnDuty(userId, offDuty, [woman], MEMBERS));
  return patientsRingingFor(onDutyIds, woman, MEMBERS);
}
const rings = (woman, phone) => patientsOf(woman, phone).includes(MOTHER);

describe("Sari's woman on the ward", () => {
  it('rings for a colleague on duty', () => {
    expect(rings(labourWith(), { on: ['dewi'] })).toBe(true);
  });

  it('does not ring for a colleague off duty', () => {
    expect(rings(labourWith(), { on: ['dewi'], offDuty: ['dewi'] })).toBe(false);
  });

  it('rings on a shared phone while anyone on it is on duty', () => {
    expect(rings(labourWith(), { on: ['dewi', 'rina'], offDuty: ['dewi'] })).toBe(true);
  });

  it('rings for Sari even if she had gone off duty', () => {
    expect(rings(labourWith(), { on: ['sari'], offDuty: ['sari'] })).toBe(true);
  });
});

it('keeps nobody on duty for a record that is only being corrected', () => {
  expect(
    isOnDuty('sari', ['sari'], [labourWith(closing('09:00'), reopening('10:00'))], MEMBERS),
  ).toBe(false);
});

it('still rings for a referred woman who has not left', () => {
  expect(rings(labourWith(referral('09:00', {})), { on: ['dewi'] })).toBe(true);
});

describe('a woman who left at 09:15', () => {
  const ESCORT = handover('09:10', 'dewi', 'escort_started');
  const BACK = handover('10:00', 'dewi', 'escort_ended');

  it('does not ring for her midwife who stayed', () => {
    expect(rings(labourWith(LEFT, fhr('09:15', 140)), { on: ['sari'] })).toBe(false);
  });

  it('rings for the midwife who goes with her', () => {
    expect(rings(labourWith(LEFT, ESCORT), { on: ['dewi'] })).toBe(true);
  });

  it('rings for a midwife who records on the way', () => {
    expect(rings(labourWith(LEFT, byDewi(fhr('09:30', 140))), { on: ['dewi'] })).toBe(true);
  });

  it.each([
    ['checks', babyCheck('09:30', 'well')],
    ['gives vitamin K to', drug('09:30', 'Vit K')],
    ['gives an antibiotic to', changed(drug('09:30', 'Gentamicin'), { patient: 1 })],
  ])('does not ring for a midwife who %s the baby who stayed behind', (_, entry) => {
    expect(rings(labourWith(birth('08:30'), LEFT, byDewi(entry)), { on: ['dewi'] })).toBe(false);
  });

  it('rings for a midwife who checks a baby born on the way', () => {
    const woman = labourWith(LEFT, birth('09:20'), byDewi(babyCheck('09:30', 'well')));

    expect(rings(woman, { on: ['dewi'] })).toBe(true);
  });

  it('stops ringing once that midwife is no longer with her', () => {
    expect(rings(labourWith(LEFT, byDewi(fhr('09:30', 140)), BACK), { on: ['dewi'] })).toBe(false);
  });

  it('goes on ringing in the ambulance when a colleague on the ward accepts her late', () => {
    const woman = labourWith(LEFT, ESCORT, handover('09:20', 'rina', 'accepted'));
    expect(rings(woman, { on: ['dewi'] })).toBe(true);
  });
});

describe("a baby who was born before Sari's woman left", () => {
  const ESCORT = handover('09:10', 'dewi', 'escort_started');
  const babyRings = (entries, phone) =>
    patientsOf(labourWith(birth('08:30'), LEFT, ...entries), phone).includes(1);

  it('rings for a colleague on duty who has recorded nothing', () => {
    expect(babyRings([ESCORT], { on: ['rina'] })).toBe(true);
  });

  it('does not ring for a colleague off duty', () => {
    expect(babyRings([ESCORT], { on: ['rina'], offDuty: ['rina'] })).toBe(false);
  });

  it('rings for the responsible midwife even if she had gone off duty', () => {
    expect(babyRings([], { on: ['sari'], offDuty: ['sari'] })).toBe(true);
  });

  it('rings for the escort while she is responsible, since all the others may be off duty', () => {
    expect(babyRings([ESCORT], { on: ['dewi'] })).toBe(true);
  });

  it('does not ring for the escort once a colleague has taken over', () => {
    const entries = [ESCORT, handover('09:20', 'rina', 'taken_over')];

    expect(babyRings(entries, { on: ['dewi'] })).toBe(false);
  });

  it('rings for the escort alone once she checks the baby on the way', () => {
    const entries = [ESCORT, byDewi(babyCheck('09:30', 'well'))];

    expect(['sari', 'dewi'].filter((id) => babyRings(entries, { on: [id] }))).toEqual(['dewi']);
  });

  it('rings on the ward again once the baby is checked there', () => {
    const entries = [ESCORT, byDewi(babyCheck('09:30', 'well')), babyCheck('09:40', 'well')];

    expect(babyRings(entries, { on: ['rina'] })).toBe(true);
  });
});

it('rings on the ward for a baby who is recorded as staying, also after an entry by the escort', () => {
  const woman = labourWith(
    birth('08:30'),
    referral('09:00', { leftAt: iso('09:15'), babyGoesAlong: false }),
    handover('09:10', 'dewi', 'escort_started'),
    byDewi(babyCheck('09:30', 'well')),
  );

  expect(patientsOf(woman, { on: ['rina'] })).toEqual([1]);
});

describe('a baby who goes along with her', () => {
  const ESCORT = handover('09:10', 'dewi', 'escort_started');
  const BOTH_LEFT = referral('09:00', { leftAt: iso('09:15'), babyGoesAlong: true });
  const rungIds = (...entries) => {
    const woman = labourWith(birth('08:30'), BOTH_LEFT, ...entries);
    return ['sari', 'dewi', 'rina'].filter((id) => patientsOf(woman, { on: [id] }).includes(1));
  };

  it('rings for the escort alone', () => {
    expect(rungIds(ESCORT)).toEqual(['dewi']);
  });

  it('rings for a midwife who checks the baby on the way', () => {
    expect(rungIds(byDewi(babyCheck('09:30', 'well')))).toEqual(['dewi']);
  });

  it('does not ring on the ward once the escort has ended', () => {
    expect(rungIds(ESCORT, handover('09:50', 'dewi', 'escort_ended'))).toEqual([]);
  });
});

it('does not ring on the ward for a baby who was born on the way', () => {
  expect(patientsOf(labourWith(LEFT, birth('09:20')), { on: ['rina'] })).toEqual([]);
});

describe("Dewi's escort, once the case is closed and care goes on again at 10:30", () => {
  const escorted = [LEFT, handover('09:10', 'dewi', 'escort_started')];
  const herClosing = byDewi(closing('10:00', 'referred_out'));
  const ringsForDewi = (...entries) => rings(labourWith(...escorted, ...entries), { on: ['dewi'] });
  const resumedAfter = (closed, clock = '10:30') =>
    changed(reopening(clock, true), closingFieldsOf('reopening', labourWith(closed)));
  const resumed = resumedAfter(herClosing);

  it('stays ended if she closed it and a colleague reopened it', () => {
    expect(ringsForDewi(herClosing, resumed)).toBe(false);
  });

  it('stays ended after a colleague has closed and reopened it a second time', () => {
    const second = changed(closing('11:00', 'referred_out'), { closingNumber: 2 });

    expect(ringsForDewi(resumed, second, resumedAfter(second, '11:30'))).toBe(false);
  });

  it('goes on if a colleague closed it', () => {
    const closed = closing('10:00', 'referred_out');

    expect(ringsForDewi(closed, resumedAfter(closed))).toBe(true);
  });

  it('goes on if she closed it before they set off', () => {
    const closed = byDewi(closing('09:12', 'referred_out'));

    expect(ringsForDewi(closed, resumedAfter(closed))).toBe(true);
  });

  it('goes on if she reopened it herself', () => {
    expect(ringsForDewi(herClosing, byDewi(resumed))).toBe(true);
  });

  it('stays ended if she reopens a later closing by a colleague', () => {
    const second = changed(closing('11:00', 'referred_out'), { closingNumber: 2 });

    expect(ringsForDewi(resumed, second, byDewi(resumedAfter(second, '11:30')))).toBe(false);
  });

  it.each([
    ['says that she goes with her', handover('10:40', 'dewi', 'escort_started')],
    ['records on the way', byDewi(fhr('10:40', 140))],
  ])('starts again when she %s', (_, entry) => {
    expect(ringsForDewi(herClosing, resumed, entry)).toBe(true);
  });
});

describe('the escort of a referral that was called off', () => {
  const steps = [
    handover('09:05', 'dewi', 'escort_started'),
    handover('09:10', 'sari', 'referral_called_off'),
  ];

  it('is not rung for a second referral', () => {
    const second = referral('11:00', { leftAt: iso('11:15') });

    expect(rings(labourWith(second, ...steps), { on: ['dewi'] })).toBe(false);
  });

  it('is not rung if she offered later, before she had heard of it', () => {
    const second = referral('11:00', { leftAt: iso('11:15') });
    const unaware = handover('09:20', 'rina', 'escort_started');

    expect(rings(labourWith(second, ...steps, unaware), { on: ['rina'] })).toBe(false);
  });

  it('is rung if she offered again once she had heard of it', () => {
    const second = referral('11:00', { leftAt: iso('11:15') });
    const again = handover('10:58', 'dewi', 'escort_started', { follows: steps[1].record.id });

    expect(rings(labourWith(second, ...steps, again), { on: ['dewi'] })).toBe(true);
  });

  it('is rung if she offered after the second decision, even without having heard', () => {
    const second = referral('11:00', { leftAt: iso('11:15') });
    const unaware = handover('11:10', 'rina', 'escort_started');

    expect(rings(labourWith(second, ...steps, unaware), { on: ['rina'] })).toBe(true);
  });

  it('is rung if the woman left under that referral after all', () => {
    expect(rings(labourWith(LEFT, ...steps), { on: ['dewi'] })).toBe(true);
  });
});
