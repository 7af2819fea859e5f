import { compact } from '../compact';
import { trueFirst } from '../compare';
import { OBSERVATION_TYPES } from '../observations/observationTypes';
import type { Entity, EntityRecord, RecordOf } from '../records/entities';
import { minuteOf } from '../time';
import { byEntryNumber } from './entryOrder';
import type { Labour } from './labour';

/** Something that happened at a time, and so has a place on the chart. */
export type Entry = EntityRecord<'observation' | 'medication' | 'note' | 'birth'> & { at: number };

export function toEntry(entityRecord: EntityRecord): Entry | undefined {
  switch (entityRecord.entity) {
    case 'observation':
      return { ...entityRecord, at: minuteOf(entityRecord.record.takenAt) };
    case 'medication':
      return { ...entityRecord, at: minuteOf(entityRecord.record.givenAt) };
    case 'note':
      return { ...entityRecord, at: minuteOf(entityRecord.record.notedAt) };
    case 'birth':
      return { ...entityRecord, at: minuteOf(entityRecord.record.birthAt) };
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

/** As they were entered, or else in the order of a round. Births and notes come last. */
function withinAMinute(a: Entry, b: Entry): number {
  if (isReadingOrDrug(a) && isReadingOrDrug(b)) {
    return byEntryNumber(a.record, b.record) || placeInRound(a) - placeInRound(b);
  }
  return trueFirst(isReadingOrDrug(a), isReadingOrDrug(b));
}

/** The entries that are not deleted, the oldest first. */
export function entriesOf(labour: Labour): Entry[] {
  return compact(recordsOf(labour).map(toEntry))
    .filter(({ record }) => !record.deleted)
    .sort((a, b) => a.at - b.at || withinAMinute(a, b));
}
