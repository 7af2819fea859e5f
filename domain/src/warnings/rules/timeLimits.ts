import { babiesOf, type Labour } from '../../labour/labour';
import { secondStageSince, type Milestones } from '../../labour/milestones';
import { MINUTE } from '../../time';
import { LIMITS } from '../limits';
import type { RuleCode } from '../ruleCodes';

/** A rule that opens with the clock alone. */
export interface TimeLimit {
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

/** Whether the record tells how long the placenta took, or has taken so far. */
function isThirdStageTimed({ placentaAt, placentaOutBy }: Milestones, labour: Labour): boolean {
  if (placentaAt !== undefined) {
    return true;
  }
  if (placentaOutBy !== undefined) {
    // It came at an unknown time. Only a warning that she acknowledged shows that it was late.
    return labour.acknowledgements.some(({ ruleCode }) => ruleCode === 'placenta_retained');
  }
  return !babiesOf(labour).some(({ recordedAtClosing }) => recordedAtClosing);
}

export function timeLimitsOf(milestones: Milestones, labour: Labour): TimeLimit[] {
  const { para } = labour.case;
  // An unknown parity takes the shorter limit.
  const secondStage = para === 0 ? LIMITS.secondStage.firstBirth : LIMITS.secondStage.laterBirth;
  const { latentAt, activeAt, rupturedAt, firstBirthAt, lastBirthAt, placentaOutBy } = milestones;
  return [
    {
      code: 'latent_prolonged',
      since: latentAt,
      until: [activeAt, firstBirthAt],
      opensAfter: LIMITS.latentPhase.from,
    },
    {
      code: 'rupture_prolonged',
      since: rupturedAt,
      until: [lastBirthAt],
      opensAfter: moreThan(LIMITS.rupture.above),
      urgentAfter: moreThan(LIMITS.rupture.urgentAbove),
    },
    {
      code: 'second_stage_prolonged',
      since: secondStageSince(milestones),
      until: [lastBirthAt],
      opensAfter: secondStage.from,
      urgentAfter: secondStage.urgentFrom,
    },
    {
      code: 'placenta_retained',
      since: isThirdStageTimed(milestones, labour) ? lastBirthAt : undefined,
      until: [placentaOutBy],
      opensAfter: moreThan(LIMITS.placenta.above),
      urgentAfter: moreThan(LIMITS.placenta.above),
    },
  ];
}
