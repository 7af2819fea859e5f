import {
  caseIdOf,
  editableFieldsOf,
  idSchema,
  type DenialReason,
  type WriteResult,
} from '@lahira/domain';
import type { Insertable } from 'kysely';
import type { CallingMember } from '../auth/callers';
import type { Tables } from '../db/tables';
import { applyWrite } from './applyWrite';
import type { PushRecords } from './PushRecords';
import { namedCaseId, type IncomingWrite } from './incomingWrite';
import { arrivesLate } from './denialReasonOf';

export type LogEntry = Insertable<Tables['writeLog']>;

/** Applies or refuses one write, and gives its line for the log. */
export function processWrite(
  { sent, writeId, write, editedAt }: IncomingWrite,
  records: PushRecords,
  writer: CallingMember,
  now: number,
): LogEntry {
  const before = write && records.find(write.entity, write.id)?.record;
  const caseId = before ? caseIdOf(before) : write && namedCaseId(write);
  const logged = (result: WriteResult, late = false): LogEntry => ({
    facilityId: writer.facilityId,
    userId: writer.id,
    writeId: idSchema.safeParse(writeId).data ?? null,
    caseId: caseId ?? null,
    editedAt: new Date(editedAt),
    receivedAt: new Date(now),
    write: JSON.stringify(sent),
    before: before ? editableFieldsOf(write.entity, before) : null,
    result,
    late,
  });
  const denied = (reason: DenialReason) => logged({ writeId, status: 'denied', reason });

  if (writer.isRemoved) {
    return denied('member_removed');
  }
  if (!write) {
    return denied('invalid');
  }
  if (!caseId) {
    return denied('caseId' in write.fields ? 'invalid' : 'unknown_record');
  }
  const isLate = arrivesLate(write, caseId, records);
  const result = applyWrite(write, editedAt, caseId, records, writer);
  return logged(result, isLate && result.status === 'ok');
}
