import {
  applyChanges,
  changedFields,
  changesOf,
  editableFieldsOf,
  ENTITIES,
  lastWriterOf,
  pickFields,
  type Entity,
  type EntityRecord,
  type Fields,
  type SyncedRecord,
} from '@lahira/domain';
import type { QueuedWrite } from './readOutbox';

export interface Conflict {
  entity: Entity;
  /** The record as it will be if she keeps all of her own values. */
  mine: SyncedRecord;
  theirs: SyncedRecord;
}

/** Her side of a conflict. A birth has her values only in the fields on which she must choose. */
export function withHerValues<Target extends object>(
  record: Target,
  { write, copy, heldFields }: QueuedWrite,
): Target | SyncedRecord {
  if (ENTITIES[write.entity].merge !== 'user_chooses_field') {
    return copy;
  }
  const names = heldFields ?? Object.keys(changesOf(write, record));
  const updatedBy = lastWriterOf({ entity: write.entity, record: copy } as EntityRecord);
  return applyChanges(record, {
    ...pickFields(copy, [...names, 'deleted', 'updatedAt']),
    updatedBy,
  });
}

/** Her values, in the fields where the two copies differ. */
export function differencesIn({ entity, mine, theirs }: Conflict): Fields {
  return changesOf(
    { entity, fields: changedFields(theirs, editableFieldsOf(entity, mine)) },
    theirs,
  );
}
