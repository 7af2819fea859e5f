import { changedFields, type Fields } from './changes';
import { editableFieldsOf, type Entity, type SyncedRecord } from './entities';
import { changesOf } from './writeChanges';

export interface Conflict {
  entity: Entity;
  /** The record as it will be if she keeps all of her own values. */
  mine: SyncedRecord;
  theirs: SyncedRecord;
}

export const CHOICES = ['mine', 'theirs'] as const;
export type Choice = (typeof CHOICES)[number];

/** Her values, in the fields where the two copies differ. */
export function differencesIn({ entity, mine, theirs }: Conflict): Fields {
  const fields = changedFields(theirs, editableFieldsOf(entity, mine));
  return changesOf({ entity, fields }, theirs);
}
