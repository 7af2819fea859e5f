import { HOUR, MINUTE, toIso, type Fields, type Write } from '@lahira/domain';
import { acknowledgeAll, entriesOf, inventLabourUntil, upTo } from './entries';
import { inventBirth } from './inventBirth';
import type { CaseWrites } from './inventLabour';
import { inventWoman } from './inventWoman';

/** Her next round is due in five minutes. */
export function normalLabour(now: number): Write[] {
  return inventLabourUntil(now - 25 * MINUTE, 8, { ...inventWoman('Ani', 101), bed: '1' });
}

/** Severe pre-eclampsia, on magnesium, with her warnings still to acknowledge. */
export function emergency(now: number): Write[] {
  const ago = (minutes: number) => now - minutes * MINUTE;
  const labour = inventLabourUntil(now + 70 * MINUTE, 3, {
    ...inventWoman('Bunga', 102),
    bed: '2',
  });
  const { readings, drug, action } = entriesOf(labour[0].id);
  return [
    ...upTo(now, labour),
    ...readings(ago(18), { type: 'sign', code: 'headache' }),
    ...readings(ago(17), { type: 'bp', valueNum: 170, valueNum2: 115 }),
    action(ago(16), 'help_called', 'Panggil bantuan'),
    action(ago(14), 'iv_line', 'Pasang infus'),
    action(ago(13), 'doctor_phoned', 'Telepon dokter'),
    drug(ago(10), 'MgSO4', '4 g IV'),
    action(ago(6), 'catheter', 'Kateter'),
    ...readings(
      ago(4),
      { type: 'bp', valueNum: 165, valueNum2: 110 },
      { type: 'pulse', valueNum: 96 },
      { type: 'fhr', valueNum: 148 },
      { type: 'breathing', valueNum: 20 },
      { type: 'reflex', code: 'present' },
      { type: 'urine', code: '3', code2: '0', valueNum: 150 },
    ),
  ];
}

export function postnatalTwins(now: number): Write[] {
  const labour = inventBirth({
    birthAt: now - 3 * HOUR - 20 * MINUTE,
    details: { ...inventWoman('Dahlia', 103), gestationWeeks: 37, bed: '5' },
    babies: [
      { babySex: 'F', weightGrams: 2650, lengthCm: 47, childNumber: 2 },
      { babySex: 'M', weightGrams: 2550, lengthCm: 46, childNumber: 3 },
    ],
  });
  return upTo(now, labour);
}

/** She was referred for fetal distress, and left at this time. */
export function referredAndLeft(leftAt: number, details: Fields): CaseWrites {
  const foundAt = leftAt - 20 * MINUTE;
  const decidedAt = leftAt - 15 * MINUTE;
  const labour = inventLabourUntil(foundAt - 30 * MINUTE, 4, details);
  const { entry, readings, action } = entriesOf(labour[0].id);
  const writes: CaseWrites = [
    ...labour,
    ...readings(foundAt, { type: 'fhr', valueNum: 104 }, { type: 'liquor', code: 'M' }),
    action(foundAt, 'left_side', 'Miring kiri'),
    entry(decidedAt, 'referral', {
      referralReason: 'Gawat janin',
      diagnosisText: 'Gawat janin, ketuban bercampur mekonium',
      destination: 'RSUD Contoh',
      acceptedBy: 'dr. Contoh',
      decidedAt: toIso(decidedAt),
      leftAt: toIso(leftAt),
    }),
  ];
  return [...writes, ...acknowledgeAll(writes, decidedAt, 'Dirujuk')];
}

/** Its author has offered her to this colleague. */
export function offeredLabour(now: number, offeredTo: string): Write[] {
  const labour = inventLabourUntil(now + 140 * MINUTE, 4, {
    ...inventWoman('Fitri', 105),
    bed: '3',
  });
  const offer = entriesOf(labour[0].id).entry(now - 5 * MINUTE, 'handover', {
    step: 'offered',
    offeredTo,
    note: 'Takut jarum. Ingin didampingi suami.',
  });
  return [...upTo(now, labour), offer];
}
