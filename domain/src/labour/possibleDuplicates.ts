import { compareText, trueFirst } from '../compare';
import { applyChanges } from '../records/changes';
import { drugOf } from '../records/drugNames';
import { routeIn } from '../records/drugRoutes';
import type { EntityRecord } from '../records/entities';
import { isDrugByDrip, isInfusion } from '../records/medication';
import { milligramsIn } from '../records/milligramsIn';
import { namesBaby } from '../records/patient';
import { MINUTE } from '../time';
import { entriesOf, isReadingOrDrug, type ReadingOrDrug } from './entries';
import type { Labour } from './labour';

/** Two midwives' entries that may be one event. If it was one, `kept` stays and `extra` goes. */
export interface PossibleDuplicate {
  kept: ReadingOrDrug;
  extra: ReadingOrDrug;
}

/** Shorter than the 15 minutes between two checks after the birth. */
const LONGEST_GAP = 10 * MINUTE;

/** What the entry is an amount of. Undefined for an entry that does not add up. */
export function amountOf({ entity, record }: ReadingOrDrug): string | undefined {
  // Of a mother's or a baby's danger signs, only fits are counted. The others are there or not.
  if (entity === 'observation' && record.code === 'fit') {
    return `${record.type} fit`;
  }
  if (entity === 'observation') {
    return record.type === 'blood_loss' && record.valueNum !== 0 ? record.type : undefined;
  }
  return isInfusion(record) ? undefined : (drugOf(record) ?? record.name.toLowerCase());
}

const doseOf = ({ entity, record }: ReadingOrDrug) =>
  entity === 'medication' ? record.dose : undefined;
const isDrip = ({ entity, record }: ReadingOrDrug) =>
  entity === 'medication' && isDrugByDrip(record);

/** A bag and an injection of oxytocin are two doses. */
function isBagAndInjection(a: ReadingOrDrug, b: ReadingOrDrug): boolean {
  return amountOf(a) === 'oxytocin' && isDrip(a) !== isDrip(b);
}

const routeOf = (entry: ReadingOrDrug) => (isDrip(entry) ? 'drip' : routeIn(doseOf(entry) ?? ''));
const weightOf = (entry: ReadingOrDrug) => milligramsIn(doseOf(entry) ?? '');
const areKnownToDiffer = <Value>(a?: Value, b?: Value) =>
  a !== undefined && b !== undefined && a !== b;

const patientOf = ({ entity, record }: ReadingOrDrug) =>
  entity === 'medication' ? record.patient : record.fetus;

/** As in magnesium's 4 g IV and its 6 g drip. One difference alone may be a slip. */
function differInWeightAndRoute(a: ReadingOrDrug, b: ReadingOrDrug): boolean {
  return areKnownToDiffer(weightOf(a), weightOf(b)) && areKnownToDiffer(routeOf(a), routeOf(b));
}

/** By two midwives, or under one sign-in on two phones. */
function areFromTwoSources({ record: a }: ReadingOrDrug, { record: b }: ReadingOrDrug): boolean {
  const arePhonesKnown = a.phoneId !== undefined && b.phoneId !== undefined;
  return a.recordedBy !== b.recordedBy || (arePhonesKnown && a.phoneId !== b.phoneId);
}

function mayBeOne(a: ReadingOrDrug, b: ReadingOrDrug): boolean {
  return (
    areFromTwoSources(a, b) &&
    Math.abs(a.at - b.at) <= LONGEST_GAP &&
    amountOf(a) === amountOf(b) &&
    !areKnownToDiffer(patientOf(a), patientOf(b)) &&
    !isBagAndInjection(a, b) &&
    !differInWeightAndRoute(a, b) &&
    !a.record.separateFrom?.includes(b.record.id) &&
    !b.record.separateFrom?.includes(a.record.id)
  );
}

const mlOf = ({ entity, record }: ReadingOrDrug) =>
  entity === 'observation' ? (record.valueNum ?? 0) : 0;
const hasDose = (entry: ReadingOrDrug) => Boolean(doseOf(entry));
const isNamedForBaby = ({ entity, record }: ReadingOrDrug) =>
  entity === 'medication' && namesBaby(record);

/** Every phone keeps the same one, so that two midwives who both answer do not delete both. */
function toPair(a: ReadingOrDrug, b: ReadingOrDrug): PossibleDuplicate {
  const order =
    mlOf(b) - mlOf(a) ||
    trueFirst(hasDose(a), hasDose(b)) ||
    trueFirst(isNamedForBaby(a), isNamedForBaby(b)) ||
    a.at - b.at ||
    compareText(a.record.id, b.record.id);
  return order < 0 ? { kept: a, extra: b } : { kept: b, extra: a };
}

function amountsIn(labour: Labour): ReadingOrDrug[] {
  return entriesOf(labour)
    .filter(isReadingOrDrug)
    .filter((entry) => amountOf(entry) !== undefined);
}

function pairsWith(entry: ReadingOrDrug, others: ReadingOrDrug[]): PossibleDuplicate[] {
  return others.filter((other) => mayBeOne(entry, other)).map((other) => toPair(entry, other));
}

/** The doses, blood losses and fits that two midwives recorded within minutes, the oldest first. */
export function possibleDuplicatesIn(labour: Labour): PossibleDuplicate[] {
  const amounts = amountsIn(labour);
  return amounts.flatMap((entry, index) => pairsWith(entry, amounts.slice(index + 1)));
}

export function possibleDuplicatesOf(entry: ReadingOrDrug, labour: Labour): PossibleDuplicate[] {
  return pairsWith(entry, amountsIn(labour));
}

/** A possible duplicate with the same amount. */
export function equalCopyOf(entry: ReadingOrDrug, labour: Labour): ReadingOrDrug | undefined {
  return amountsIn(labour).find(
    (other) =>
      mayBeOne(entry, other) && mlOf(other) === mlOf(entry) && doseOf(other) === doseOf(entry),
  );
}

type Copy = EntityRecord<'observation' | 'medication'>;

/**
 * Each entry that was deleted in favour of a copy that is now deleted too, made to count again.
 * Otherwise two midwives could each remove one copy, and a dose that was given would be lost.
 */
export function copiesBroughtBack({ observations, medications }: Labour): Copy[] {
  const deleted = [
    ...observations.map((record): Copy => ({ entity: 'observation', record })),
    ...medications.map((record): Copy => ({ entity: 'medication', record })),
  ].filter(({ record }) => record.deleted);
  const deletedIds = new Set(deleted.map(({ record }) => record.id));

  const broughtBack: Copy[] = [];
  // Of two that name each other only one comes back, and it is the same one everywhere.
  for (const { entity, record } of deleted.sort((a, b) => compareText(a.record.id, b.record.id))) {
    if (record.duplicateOf !== undefined && deletedIds.has(record.duplicateOf)) {
      const standing = applyChanges(record, { deleted: false, duplicateOf: null });
      broughtBack.push({ entity, record: standing } as Copy);
      deletedIds.delete(record.id);
    }
  }
  return broughtBack;
}
