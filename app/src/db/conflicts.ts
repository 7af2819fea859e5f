import {
  applyChanges,
  changesOf,
  ENTITIES,
  lastWriterOf,
  pickFields,
  type EntityRecord,
  type SyncedRecord,
} from '@lahira/domain';
import type { QueuedWrite } from './readOutbox';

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
