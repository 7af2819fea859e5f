import { ENTITIES, type Fields, type SyncedRecord } from '@lahira/domain';
import type { Draft } from './saveDrafts';

/** The drafts that take a save back: a new entry is deleted, and a change gets its old values. */
export function undoDrafts(drafts: Draft[], saved: SyncedRecord[]): Draft[] {
  return drafts.map(({ entity, before, fields }, index) => {
    const record = saved[index];
    const old: Fields = { ...before };
    const oldValues = Object.fromEntries(Object.keys(fields).map((name) => [name, old[name]]));
    const isNewEntry = before === undefined && 'deleted' in ENTITIES[entity].schema.shape;
    return { entity, before: record, fields: isNewEntry ? { deleted: true } : oldValues } as Draft;
  });
}
