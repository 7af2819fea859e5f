import type { User } from '../contract/facility';
import type { Write } from '../contract/sync';
import type { Fields } from './changes';
import { keepEarlierAnswers } from './earlierAnswers';
import { ENTITIES, type Entity, type EntityRecord, type SyncedRecord } from './entities';

type Author = Pick<User, 'id' | 'facilityId'>;

function metadataOf(entity: Entity, record: SyncedRecord): Fields {
  const { shape } = ENTITIES[entity].schema;
  return Object.fromEntries(Object.entries(record).filter(([name]) => !(name in shape)));
}

/**
 * A whole record: all of its validated fields, plus its author and times. The phone builds the one
 * that it shows until the server answers, and the server builds the one that it stores.
 */
export function buildRecord(
  { entity, id, fields, editedAt }: Pick<Write, 'entity' | 'id' | 'fields' | 'editedAt'>,
  author: Author,
  before?: SyncedRecord,
): SyncedRecord {
  if (before) {
    const edited = { updatedAt: editedAt, updatedBy: author.id };
    const record = { ...fields, ...metadataOf(entity, before), ...edited } as SyncedRecord;
    return keepEarlierAnswers(before, record, editedAt, author.id);
  }
  const created = { id, version: 0, createdAt: editedAt, updatedAt: editedAt };
  const owner =
    entity === 'case'
      ? { facilityId: author.facilityId, createdBy: author.id, status: 'active' }
      : { recordedBy: author.id };
  return { ...fields, ...owner, ...created } as SyncedRecord;
}

export function lastWriterOf({ entity, record }: EntityRecord): string {
  if (record.updatedBy !== undefined) {
    return record.updatedBy;
  }
  return entity === 'case' ? record.createdBy : record.recordedBy;
}
