import {
  applyChanges,
  ENTITIES,
  stampRecord,
  toIso,
  type SyncedRecord,
  type Write,
  type WriteResult,
} from '@lahira/domain';
import type { CallingMember } from '../auth/callers';
import type { Casebook } from './Casebook';
import { mergeFields } from './mergeFields';
import { arrivesLate, refusalOf } from './refusalOf';

/** An outcome closes its case, and any entry revives a case that was deleted as empty. */
function updateCase(write: Write, entry: SyncedRecord, caseId: string, casebook: Casebook): void {
  const patient = casebook.find('case', caseId)?.record;
  if (!patient || write.entity === 'case') {
    return;
  }
  const next = {
    ...patient,
    deleted: false,
    version: Math.max(patient.version, write.caseVersion) + 1,
  };
  if (write.entity === 'outcome') {
    casebook.put(
      'case',
      { ...next, status: 'closed', closedAt: entry.createdAt },
      { closedVersion: next.version },
    );
  } else if (patient.deleted && write.fields.deleted !== true) {
    casebook.put('case', next);
  }
}

/** Puts one write into the casebook, or says why not. */
export function applyWrite(
  write: Write,
  editedAt: number,
  caseId: string,
  casebook: Casebook,
  writer: CallingMember,
): WriteResult {
  const { writeId, entity, id, baseVersion } = write;
  const reason = refusalOf(write, caseId, casebook, writer);
  if (reason) {
    return { writeId, status: 'denied', reason };
  }

  const filed = casebook.find(entity, id);
  const isContested =
    filed && filed.record.version > baseVersion && filed.merge.lastSessionId !== writer.sessionId;
  if (isContested && ENTITIES[entity].merge === 'she_chooses') {
    return { writeId, status: 'conflict', record: filed.record };
  }

  // After a restore she may have seen a higher version than the server now holds.
  const version = Math.max(filed?.record.version ?? 0, baseVersion) + 1;
  const { winning, merge } = mergeFields(
    write,
    { at: editedAt, version, sessionId: writer.sessionId },
    filed?.merge,
  );
  const fields = ENTITIES[entity].schema.safeParse({
    ...applyChanges(filed?.record ?? {}, winning),
    caseId,
  }).data;
  if (!fields) {
    return { writeId, status: 'denied', reason: 'invalid' };
  }

  const record = {
    ...stampRecord({ entity, id, fields, editedAt: toIso(editedAt) }, writer, filed?.record),
    version,
    ...(entity !== 'case' && arrivesLate(write, caseId, casebook) && { late: true }),
  };
  casebook.put(entity, record, merge);
  updateCase(write, record, caseId, casebook);
  return { writeId, status: 'ok', version };
}
