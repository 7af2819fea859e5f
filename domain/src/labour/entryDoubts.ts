import { compact } from '../compact';
import { isSameValue } from '../records/changes';
import { MOTHER } from '../records/patient';
import { minuteOf, startOfMinute } from '../time';
import { isLeftWithBaby } from './babiesLeftBehind';
import { entriesOf, isReadingOrDrug, type ReadingOrDrug } from './entries';
import { isOnTheWay } from './escorts';
import type { Labour } from './labour';
import { runningDripOf } from './oxytocin';
import { amountOf } from './possibleDuplicates';
import { measuredOf } from './readings';
import { timelineOf, type Timeline } from './timeline';

/** Why an entry may be a slip. `at` is the time of what it disagrees with. */
export type EntryDoubt =
  | { code: 'lower_than_earlier' | 'higher_than_later'; at: number; cm: number }
  | {
      code:
        | 'already_recorded'
        | 'intact_after_rupture'
        | 'liquor_before_intact'
        | 'drip_runs_later'
        | 'mother_has_left';
      at: number;
    };

function valuesOf({ entity, record }: ReadingOrDrug): unknown[] {
  return entity === 'observation'
    ? [record.type, record.fetus ?? 1, record.valueNum, record.valueNum2, record.code, record.code2]
    : [
        record.name.toLowerCase(),
        record.dose?.toLowerCase(),
        record.doseUnitsPerL,
        record.dropsPerMin,
        record.patient ?? MOTHER,
      ];
}

function repeatDoubt(entry: ReadingOrDrug, labour: Labour, now: number): EntryDoubt | undefined {
  // A re-check at the bedside may well give the same value, and it adds to no total.
  if (entry.at >= startOfMinute(now) && amountOf(entry) === undefined) {
    return undefined;
  }
  const isRepeat = entriesOf(labour)
    .filter(isReadingOrDrug)
    .some((other) => other.at === entry.at && isSameValue(valuesOf(other), valuesOf(entry)));
  return isRepeat ? { code: 'already_recorded', at: entry.at } : undefined;
}

function dilationDoubt(cm: number, time: number, { readings }: Timeline): EntryDoubt | undefined {
  const dilations = measuredOf(readings, 'dilation');
  const earlier = dilations.filter(({ at }) => at <= time).at(-1);
  if (earlier && cm < earlier.cm) {
    return { code: 'lower_than_earlier', at: earlier.at, cm: earlier.cm };
  }
  const later = dilations.find(({ at }) => at > time);
  if (later && cm > later.cm) {
    return { code: 'higher_than_later', at: later.at, cm: later.cm };
  }
  return undefined;
}

function liquorDoubt(
  isIntact: boolean,
  time: number,
  { readings, milestones }: Timeline,
): EntryDoubt | undefined {
  const { rupturedAt } = milestones;
  if (rupturedAt !== undefined && rupturedAt <= time) {
    return isIntact ? { code: 'intact_after_rupture', at: rupturedAt } : undefined;
  }
  const laterIntact = measuredOf(readings, 'liquor').find(
    ({ at, code }) => at > time && code === 'I',
  );
  return laterIntact && !isIntact
    ? { code: 'liquor_before_intact', at: laterIntact.at }
    : undefined;
}

function stopDoubt(time: number, { dripChanges }: Timeline): EntryDoubt | undefined {
  const running = runningDripOf(dripChanges);
  return running && running.at > time ? { code: 'drip_runs_later', at: running.at } : undefined;
}

function sequenceDoubt(
  { entity, record, at }: ReadingOrDrug,
  timeline: Timeline,
): EntryDoubt | undefined {
  if (entity === 'medication') {
    return record.dropsPerMin === 0 ? stopDoubt(at, timeline) : undefined;
  }
  if (record.type === 'dilation' && record.valueNum !== undefined) {
    return dilationDoubt(record.valueNum, at, timeline);
  }
  return record.type === 'liquor' ? liquorDoubt(record.code === 'I', at, timeline) : undefined;
}

/** A correction keeps its recorder, so only her own can make her an escort. */
function canMakeEscort(userId: string, labour: Labour, replacedId?: string): boolean {
  const replaced = entriesOf(labour)
    .filter(isReadingOrDrug)
    .find(({ record }) => record.id === replacedId);
  return !replaced || (replaced.record.recordedBy === userId && !isOnTheWay(replaced, labour));
}

/** It may be meant for the baby. As the mother's, it would turn this phone's reminders over to her. */
function departureDoubt(
  entry: ReadingOrDrug,
  userId: string,
  labour: Labour,
  replacedId?: string,
): EntryDoubt | undefined {
  const leftAt = labour.referral?.leftAt;
  if (!leftAt || !isOnTheWay(entry, labour) || !isLeftWithBaby(userId, labour)) {
    return undefined;
  }
  return canMakeEscort(userId, labour, replacedId)
    ? { code: 'mother_has_left', at: minuteOf(leftAt) }
    : undefined;
}

/** What to ask before an entry is saved. A correction is not compared with `replacedId`, its old self. */
export function doubtsAbout(
  entry: ReadingOrDrug,
  userId: string,
  labour: Labour,
  now: number,
  replacedId?: string,
): EntryDoubt[] {
  const rest = {
    ...labour,
    observations: labour.observations.filter(({ id }) => id !== replacedId),
    medications: labour.medications.filter(({ id }) => id !== replacedId),
  };
  return compact([
    departureDoubt(entry, userId, labour, replacedId),
    repeatDoubt(entry, rest, now),
    sequenceDoubt(entry, timelineOf(rest)),
  ]);
}
