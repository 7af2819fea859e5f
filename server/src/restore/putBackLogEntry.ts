import { randomUUID } from 'node:crypto';
import {
  lastWriterOf,
  pickFields,
  type Fields,
  type SyncedRecord,
  type Write,
} from '@lahira/domain';
import type { Merged } from '../sync/mergeFields';
import type { LogEntry } from '../sync/processWrite';
import type { Offer } from './offer';
import type { RecordCopy } from './recordCopy';

interface TakenCopy {
  copy: RecordCopy;
  before: Fields | null;
  merged: Merged;
  /** As it is now stored. */
  record: SyncedRecord;
}

/** The lost writes to a record are logged as one, under the member who made the last of them. */
export function putBackLogEntry(
  { copy, before, merged: { changes, heldFields }, record }: TakenCopy,
  { sender, now }: Offer,
): LogEntry {
  const writeId = randomUUID();
  const write: Write = {
    writeId,
    entity: copy.entity,
    id: record.id,
    baseVersion: 0,
    caseVersion: 0,
    editedAt: copy.record.updatedAt,
    fields: { ...changes, ...pickFields(copy.record, heldFields) },
  };
  return {
    facilityId: sender.facilityId,
    userId: lastWriterOf(copy),
    putBackBy: sender.id,
    writeId,
    caseId: copy.caseId,
    editedAt: new Date(write.editedAt),
    receivedAt: new Date(now),
    write: JSON.stringify(write),
    before,
    result:
      heldFields.length > 0
        ? { writeId, status: 'conflict', record, heldFields }
        : { writeId, status: 'ok', version: record.version },
    late: copy.entity !== 'case' && copy.record.late === true,
  };
}
