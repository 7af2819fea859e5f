import { compareText } from '../compare';
import { isInfusion, type Medication } from '../records/medication';
import { MINUTE, minuteOf } from '../time';
import { byEntryNumber, isKnownToFollow, type Entered } from './entryOrder';
import { withoutDeleted } from './labour';

export interface Infusion extends Entered {
  /** 0 is a stop. */
  dropsPerMin: number;
  unitsPerL?: number;
  bagMl?: number;
}

/** Contractions are counted over this long. */
const COUNTING_TIME = 10 * MINUTE;

/** The oldest first, and within a minute as entered. Failing that, the faster drip is the later. */
export function infusionsOf(medications: Medication[]): Infusion[] {
  return withoutDeleted(medications)
    .filter(isInfusion)
    .map(({ id, givenAt, recordedBy, entryNumber, dropsPerMin = 0, doseUnitsPerL, bagMl }) => ({
      id,
      at: minuteOf(givenAt),
      recordedBy,
      entryNumber,
      dropsPerMin,
      unitsPerL: doseUnitsPerL,
      bagMl,
    }))
    .sort(
      (a, b) =>
        a.at - b.at ||
        byEntryNumber(a, b) ||
        a.dropsPerMin - b.dropsPerMin ||
        compareText(a.id, b.id),
    );
}

/** Whether the last of these entries left the drip running. */
export function isDripRunning(infusions: Infusion[]): boolean {
  const latest = infusions.at(-1);
  return latest !== undefined && latest.dropsPerMin > 0;
}

/** Whether the drip ran at any moment of the ten minutes that end with this count. */
export function isOnOxytocin(count: Entered, infusions: Infusion[]): boolean {
  const countedFrom = count.at - COUNTING_TIME;
  const soFar = infusions.filter((infusion) => !isKnownToFollow(infusion, count));
  return (
    isDripRunning(soFar.filter(({ at }) => at < countedFrom)) ||
    soFar.some(({ at, dropsPerMin }) => at >= countedFrom && dropsPerMin > 0)
  );
}
