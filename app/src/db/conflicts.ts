import {
  applyChanges,
  changesOf,
  ENTITIES,
  lastWriterOf,
  pickFields,
  type EntityRecord,
  type Fields,
  type SyncedRecord,
} from '@lahira/domain';
import type { QueuedWrite } from './readOutbox';

/** She filled an empty field, and has emptied it again since. */
function isTakenBack(name: string, { write, copy }: QueuedWrite): boolean {
  const latest: Fields = { ...copy };
  const filledIt =
    write.base !== undefined && write.base[name] === undefined && name in write.fields;
  // On a stillbirth, an empty sign of life is part of her answer.
  return filledIt && latest[name] === undefined && latest.liveBirth !== false;
}

/** Her side of a conflict. A birth has her values only in the fields on which she must choose. */
export function withHerValues<Target extends object>(
  record: Target,
  queued: QueuedWrite,
): Target | SyncedRecord {
  const { write, copy, heldFields } = queued;
  if (ENTITIES[write.entity].merge !== 'user_chooses_field') {
    return copy;
  }
  const disputed = heldFields ?? Object.keys(changesOf(write, record));
  const names = disputed.filter((name) => !isTakenBack(name, queued));
  const updatedBy = lastWriterOf({ entity: write.entity, record: copy } as EntityRecord);
  return applyChanges(record, {
    ...pickFields(copy, [...names, 'deleted', 'updatedAt']),
    updatedBy,
  });
}
