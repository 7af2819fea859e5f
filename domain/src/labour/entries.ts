import { compact } from '../compact';
import { compareText } from '../compare';
import { OBSERVATION_TYPES, OBSERVATIONS } from '../observations/observationTypes';
import type { Entity, EntityRecord, RecordOf } from '../records/entities';
import { isOxytocinInjection } from '../records/medication';
import { startOfMinute } from '../time';
import { byEntryNumber } from './entryOrder';
import type { Labour } from './labour';

type TimedRecord = EntityRecord<'observation' | 'medication' | 'note' | 'birth'>;

/** Something that happened at a time, and so has a place on the chart. */
export type Entry = TimedRecord & { at: number };

/** With its seconds, which `at` leaves out. */
function exactTimeOf({ entity, record }: TimedRecord): number {
  switch (entity) {
    case 'observation':
      return Date.parse(record.takenAt);
    case 'medication':
      return Date.parse(record.givenAt);
    case 'note':
      return Date.parse(record.notedAt);
    case 'birth':
      return Date.parse(record.birthAt);
  }
}

export function toEntry(entityRecord: EntityRecord): Entry | undefined {
  switch (entityRecord.entity) {
    case 'observation':
    case 'medication':
    case 'note':
    case 'birth':
      return { ...entityRecord, at: startOfMinute(exactTimeOf(entityRecord)) };
    default:
      return undefined;
  }
}

/** Every record of the labour, deleted ones included. */
export function recordsOf(labour: Labour): EntityRecord[] {
  const lists: { [E in Entity]: (RecordOf[E] | undefined)[] } = {
    case: [labour.case],
    observation: labour.observations,
    medication: labour.medications,
    birth: labour.births,
    note: labour.notes,
    acknowledgement: labour.acknowledgements,
    referral: [labour.referral],
    deliveryNotes: [labour.deliveryNotes],
    outcome: [labour.outcome ?? labour.reopenedOutcome],
    reopening: labour.reopenings,
    handover: labour.handovers,
  };
  return Object.entries(lists).flatMap(([entity, records]) =>
    compact<object>(records).map((record) => ({ entity, record }) as EntityRecord),
  );
}

export type ReadingOrDrug = Extract<Entry, { entity: 'observation' | 'medication' }>;

export function isReadingOrDrug(entry: Entry): entry is ReadingOrDrug {
  return entry.entity === 'observation' || entry.entity === 'medication';
}

function placeInRound({ entity, record }: ReadingOrDrug): number {
  return entity === 'observation'
    ? OBSERVATION_TYPES.indexOf(record.type)
    : OBSERVATION_TYPES.length;
}

function followsABirth({ entity, record }: ReadingOrDrug): boolean {
  return entity === 'observation'
    ? OBSERVATIONS[record.type].subject === 'baby'
    : isOxytocinInjection(record);
}

const PLACE_IN_MINUTE = { readingOrDrug: 0, birth: 1, afterBirth: 2, note: 3 };

function placeInMinute(entry: Entry, birthMinutes: number[]): number {
  if (!isReadingOrDrug(entry)) {
    return PLACE_IN_MINUTE[entry.entity];
  }
  const isAfterBirth = birthMinutes.includes(entry.at) && followsABirth(entry);
  return isAfterBirth ? PLACE_IN_MINUTE.afterBirth : PLACE_IN_MINUTE.readingOrDrug;
}

/** As they were entered. Readings with no number go in the order of a round, and twins by number. */
function asEntered(a: Entry, b: Entry): number {
  if (isReadingOrDrug(a) && isReadingOrDrug(b)) {
    return byEntryNumber(a.record, b.record) || placeInRound(a) - placeInRound(b);
  }
  if (a.entity === 'birth' && b.entity === 'birth') {
    return a.record.fetus - b.record.fetus;
  }
  return compareText(a.record.createdAt, b.record.createdAt);
}

/**
 * A note has no entry number, so its seconds move it ahead of her later entries of that minute.
 * A time that she picked has no seconds, and leaves the note last.
 */
function withNotesInTurn(sorted: Entry[]): Entry[] {
  const placed: Entry[] = [];
  for (const entry of sorted) {
    if (entry.entity !== 'note' || exactTimeOf(entry) === entry.at) {
      placed.push(entry);
      continue;
    }
    const next = placed.findIndex(
      (other) =>
        other.at === entry.at &&
        other.record.recordedBy === entry.record.recordedBy &&
        exactTimeOf(other) > exactTimeOf(entry),
    );
    placed.splice(next === -1 ? placed.length : next, 0, entry);
  }
  return placed;
}

/** The entries that are not deleted, the oldest first, and in the same order on every phone. */
export function entriesOf(labour: Labour): Entry[] {
  const entries = compact(recordsOf(labour).map(toEntry)).filter(({ record }) => !record.deleted);
  const birthMinutes = entries.filter(({ entity }) => entity === 'birth').map(({ at }) => at);
  const placeOf = (entry: Entry) => placeInMinute(entry, birthMinutes);
  const sorted = entries.sort(
    (a, b) =>
      a.at - b.at ||
      placeOf(a) - placeOf(b) ||
      asEntered(a, b) ||
      compareText(a.record.id, b.record.id),
  );
  return withNotesInTurn(sorted);
}
