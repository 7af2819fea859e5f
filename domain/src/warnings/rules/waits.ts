import type { Milestones } from '../../labour/milestones';
import type { Case } from '../../records/case';
import { HOUR, MINUTE } from '../../time';
import type { RuleCode } from '../ruleCodes';

/** A rule that opens with the clock alone. */
export interface Wait {
  code: RuleCode;
  /** Undefined while the wait has not begun. */
  since?: number;
  /** Any one of these ends it. */
  until: (number | undefined)[];
  opensAfter: number;
  urgentAfter?: number;
}

/** Times are whole minutes, so "more than" begins a minute later. */
const moreThan = (duration: number) => duration + MINUTE;

export function waitsOf(milestones: Milestones, { para }: Case): Wait[] {
  const { latentAt, activeAt, rupturedAt, fullyDilatedAt, firstBirthAt, lastBirthAt, placentaAt } =
    milestones;
  return [
    {
      code: 'latent_prolonged',
      since: latentAt,
      until: [activeAt, firstBirthAt],
      opensAfter: 8 * HOUR,
    },
    {
      code: 'rupture_prolonged',
      since: rupturedAt,
      until: [lastBirthAt],
      opensAfter: moreThan(24 * HOUR),
    },
    {
      code: 'second_stage_prolonged',
      since: fullyDilatedAt ?? firstBirthAt,
      until: [lastBirthAt],
      opensAfter: para === 0 ? 2 * HOUR : HOUR,
      urgentAfter: para === 0 ? 3 * HOUR : 2 * HOUR,
    },
    {
      code: 'placenta_retained',
      since: lastBirthAt,
      until: [placentaAt],
      opensAfter: moreThan(30 * MINUTE),
      urgentAfter: moreThan(30 * MINUTE),
    },
  ];
}
