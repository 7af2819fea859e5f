import { compareText, trueFirst } from '../compare';
import { drugOf } from '../records/drugNames';
import { isDrugByDrip, isInfusion, type Medication } from '../records/medication';
import { MINUTE, minuteOf } from '../time';
import { byEntryNumber, isKnownToFollow, type Entered } from './entryOrder';
import { withoutDeleted } from './labour';

export interface Infusion extends Pick<Entered, 'id' | 'at'> {
  /** 0 is a stop. */
  dropsPerMin: number;
  unitsPerL?: number;
  bagMl?: number;
}

/** A start, a new rate, a new bag or a stop of her oxytocin drip. It holds until the next one. */
export interface DripChange extends Entered {
  medication: Medication;
  isStop: boolean;
}

/** Contractions are counted over this long. */
const COUNTING_TIME = 10 * MINUTE;

/** Such words may record a stop or only plan one, so their entry changes nothing. */
const TYPED_STOP = /stop|henti|\baff\b/i;

/** A bag that is hung after the birth is stored as a drug with its dose, and so is a typed one. */
function isOxytocinDrip(medication: Medication): boolean {
  if (isInfusion(medication)) {
    return true;
  }
  const { name, dose = '' } = medication;
  const mentionsStop = TYPED_STOP.test(name) || TYPED_STOP.test(dose);
  return isDrugByDrip(medication) && !mentionsStop && drugOf(medication) === 'oxytocin';
}

/** The oldest first, and within a minute as entered. Failing that, the faster drip is the later. */
export function dripChangesOf(medications: Medication[]): DripChange[] {
  return withoutDeleted(medications)
    .filter(isOxytocinDrip)
    .map((medication) => ({
      id: medication.id,
      at: minuteOf(medication.givenAt),
      recordedBy: medication.recordedBy,
      entryNumber: medication.entryNumber,
      medication,
      isStop: isInfusion(medication) && !medication.dropsPerMin,
    }))
    .sort(
      (a, b) =>
        a.at - b.at ||
        byEntryNumber(a, b) ||
        trueFirst(a.isStop, b.isStop) ||
        (a.medication.dropsPerMin ?? 0) - (b.medication.dropsPerMin ?? 0) ||
        compareText(a.id, b.id),
    );
}

/** The changes that have figures for the chart's oxytocin rows. */
export function infusionsOf(dripChanges: DripChange[]): Infusion[] {
  return dripChanges
    .filter(({ medication }) => isInfusion(medication))
    .map(({ id, at, medication: { dropsPerMin = 0, doseUnitsPerL, bagMl } }) => ({
      id,
      at,
      dropsPerMin,
      unitsPerL: doseUnitsPerL,
      bagMl,
    }));
}

/** The last of these changes, unless that stopped the drip. */
export function runningDripOf(dripChanges: DripChange[]): DripChange | undefined {
  const latest = dripChanges.at(-1);
  return latest?.isStop ? undefined : latest;
}

/** Whether the drip ran at any moment of the ten minutes that end with this count. */
export function isOnOxytocin(count: Entered, dripChanges: DripChange[]): boolean {
  const countedFrom = count.at - COUNTING_TIME;
  const soFar = dripChanges.filter((change) => !isKnownToFollow(change, count));
  return (
    runningDripOf(soFar.filter(({ at }) => at < countedFrom)) !== undefined ||
    soFar.some(({ at, isStop }) => at >= countedFrom && !isStop)
  );
}
