import {
  applyChanges,
  buildRecord,
  ENTITIES,
  toIso,
  type Entity,
  type SyncedRecord,
  type Write,
  type WriteResult,
} from '@lahira/domain';
import type { CallingMember } from '../auth/callers';
import type { PushRecords, StoredRecord } from './PushRecords';
import { mergeFields } from './mergeFields';
import { arrivesLate, denialReasonOf } from './denialReasonOf';

/** An outcome closes its case, and any new entry restores a case that was deleted as empty. */
function updateCase(write: Write, entry: SyncedRecord, caseId: string, records: PushRecords): void {
  const caseRecord = records.find('case', caseId)?.record;
  if (!caseRecord || write.entity === 'case') {
    return;
  }
  const next = {
    ...caseRecord,
    deleted: false,
    version: Math.max(caseRecord.version, write.caseVersion) + 1,
  };
  if (write.entity === 'outcome') {
    records.put(
      'case',
      { ...next, status: 'closed', closedAt: entry.createdAt },
      { closedVersion: next.version },
    );
  } else if (caseRecord.deleted && write.fields.deleted !== true) {
    records.put('case', next);
  }
}

function wasChangedByAnotherPhone(
  { record, merge }: StoredRecord<Entity>,
  baseVersion: number,
  writer: CallingMember,
): boolean {
  return record.version > baseVersion && merge.lastSessionId !== writer.sessionId;
}

/** Applies the write to `records`, unless the result is a denial or a conflict. */
export function applyWrite(
  write: Write,
  editedAt: number,
  caseId: string,
  records: PushRecords,
  writer: CallingMember,
): WriteResult {
  const { writeId, entity, id, baseVersion } = write;
  const reason = denialReasonOf(write, caseId, records, writer);
  if (reason) {
    return { writeId, status: 'denied', reason };
  }

  const stored = records.find(entity, id);
  const canConflict = ENTITIES[entity].merge === 'user_chooses';
  if (canConflict && stored && wasChangedByAnotherPhone(stored, baseVersion, writer)) {
    return { writeId, status: 'conflict', record: stored.record };
  }

  // After a restore from backup, the phone's version can be higher than the server's.
  const version = Math.max(stored?.record.version ?? 0, baseVersion) + 1;
  const { acceptedFields, merge } = mergeFields(
    write,
    { at: editedAt, version, sessionId: writer.sessionId },
    stored?.merge,
  );
  const parsed = ENTITIES[entity].schema.safeParse({
    ...applyChanges(stored?.record ?? {}, acceptedFields),
    caseId,
  });
  if (!parsed.success) {
    return { writeId, status: 'denied', reason: 'invalid' };
  }

  const checkedWrite = { entity, id, fields: parsed.data, editedAt: toIso(editedAt) };
  const built = { ...buildRecord(checkedWrite, writer, stored?.record), version };
  const isLateEntry = entity !== 'case' && arrivesLate(write, caseId, records);
  const record = isLateEntry ? { ...built, late: true } : built;
  records.put(entity, record, merge);
  updateCase(write, record, caseId, records);
  return { writeId, status: 'ok', version };
}
