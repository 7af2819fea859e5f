import { compareText } from '../compare';
import { isInfusion, type Medication } from '../records/medication';
import { minuteOf } from '../time';
import { withoutDeleted } from './labour';

export interface Infusion {
  /** The medication's id. */
  id: string;
  at: number;
  /** 0 is a stop. */
  dropsPerMin: number;
  unitsPerL?: number;
}

/** The oldest first. Within a minute the faster drip counts as the later one. */
export function infusionsOf(medications: Medication[]): Infusion[] {
  return withoutDeleted(medications)
    .filter(isInfusion)
    .map(({ id, givenAt, dropsPerMin = 0, doseUnitsPerL }) => ({
      id,
      at: minuteOf(givenAt),
      dropsPerMin,
      unitsPerL: doseUnitsPerL,
    }))
    .sort((a, b) => a.at - b.at || a.dropsPerMin - b.dropsPerMin || compareText(a.id, b.id));
}

/** Whether the last of these entries left the drip running. */
export function isDripRunning(infusions: Infusion[]): boolean {
  const latest = infusions.at(-1);
  return latest !== undefined && latest.dropsPerMin > 0;
}
