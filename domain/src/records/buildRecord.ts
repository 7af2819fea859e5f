import type { User } from '../contract/facility';
import type { Write } from '../contract/sync';
import { ENTITIES, type SyncedRecord } from './entities';

type Author = Pick<User, 'id' | 'facilityId'>;

/**
 * A whole record from all of its checked fields, signed and dated. The phone stamps what it shows
 * until the server answers, and the server stamps what it keeps.
 */
export function buildRecord(
  { entity, id, fields, editedAt }: Pick<Write, 'entity' | 'id' | 'fields' | 'editedAt'>,
  writer: Author,
  before?: SyncedRecord,
): SyncedRecord {
  if (!before) {
    const origin =
      entity === 'case'
        ? { facilityId: writer.facilityId, createdBy: writer.id, status: 'active' }
        : { recordedBy: writer.id };
    return {
      ...fields,
      ...origin,
      id,
      version: 0,
      createdAt: editedAt,
      updatedAt: editedAt,
    } as SyncedRecord;
  }
  const stamp = Object.entries(before).filter(([name]) => !(name in ENTITIES[entity].schema.shape));
  return {
    ...fields,
    ...Object.fromEntries(stamp),
    updatedAt: editedAt,
    updatedBy: writer.id,
  } as SyncedRecord;
}

export function lastWriterOf(record: SyncedRecord): string {
  return record.updatedBy ?? ('createdBy' in record ? record.createdBy : record.recordedBy);
}
