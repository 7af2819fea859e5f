import {
  applyChanges,
  buildRecord,
  ENTITIES,
  toIso,
  type SyncedRecord,
  type Write,
  type WriteResult,
} from '@lahira/domain';
import type { CallingMember } from '../auth/callers';
import type { PushRecords } from './PushRecords';
import { mergeFields } from './mergeFields';
import { arrivesLate, denialReasonOf } from './denialReasonOf';

/** An outcome closes its case, and any entry revives a case that was deleted as empty. */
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

/** Puts one write into the casebook, or says why not. */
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
  const isContested =
    stored &&
    stored.record.version > baseVersion &&
    stored.merge.lastSessionId !== writer.sessionId;
  if (isContested && ENTITIES[entity].merge === 'user_chooses') {
    return { writeId, status: 'conflict', record: stored.record };
  }

  // After a restore she may have seen a higher version than the server now holds.
  const version = Math.max(stored?.record.version ?? 0, baseVersion) + 1;
  const { winning, merge } = mergeFields(
    write,
    { at: editedAt, version, sessionId: writer.sessionId },
    stored?.merge,
  );
  const fields = ENTITIES[entity].schema.safeParse({
    ...applyChanges(stored?.record ?? {}, winning),
    caseId,
  }).data;
  if (!fields) {
    return { writeId, status: 'denied', reason: 'invalid' };
  }

  const record = {
    ...buildRecord({ entity, id, fields, editedAt: toIso(editedAt) }, writer, stored?.record),
    version,
    ...(entity !== 'case' && arrivesLate(write, caseId, records) && { late: true }),
  };
  records.put(entity, record, merge);
  updateCase(write, record, caseId, records);
  return { writeId, status: 'ok', version };
}
