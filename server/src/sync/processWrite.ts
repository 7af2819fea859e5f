import {
  caseIdOf,
  changesOf,
  editableFieldsOf,
  ENTITIES,
  idSchema,
  isSameValue,
  type DenialReason,
  type Fields,
  type Write,
} from '@lahira/domain';
import type { Insertable } from 'kysely';
import type { Tables } from '../db/tables';
import { applyWrite } from './applyWrite';
import { namedCaseId, type IncomingWrite } from './incomingWrite';
import { arrivesLate } from './lateWrites';
import type { PushRecords } from './PushRecords';
import type { Writer } from './writer';

export type LogEntry = Insertable<Tables['writeLog']>;

/** The case that the write belongs to, and the record's fields before it. Null where there is none. */
function targetOf(
  write: Write | undefined,
  records: PushRecords,
): Pick<LogEntry, 'caseId' | 'before'> {
  if (!write) {
    return { caseId: null, before: null };
  }
  const stored = records.find(write.entity, write.id)?.record;
  if (!stored) {
    return { caseId: namedCaseId(write) ?? null, before: null };
  }
  const before = records.findEdited(write) ? editableFieldsOf(write.entity, stored) : null;
  return { caseId: caseIdOf(stored), before };
}

/** Of a form that merges unasked, the changes that have left the record as it was `before`. */
function overtakenFieldsOf(
  write: Write,
  before: Fields | null | undefined,
  records: PushRecords,
): string[] | undefined {
  const stored = records.findEdited(write);
  if (!before || !stored || ENTITIES[write.entity].merge !== 'newest_field_wins') {
    return undefined;
  }
  const after = editableFieldsOf(write.entity, stored.record);
  const names = Object.keys(changesOf(write, before)).filter((name) =>
    isSameValue(before[name], after[name]),
  );
  return names.length > 0 ? names : undefined;
}

/** Applies or denies one write, and returns its entry for the write log. */
export function processWrite(
  { sent, writeId, write, editedAt }: IncomingWrite,
  records: PushRecords,
  writer: Writer,
  now: number,
): LogEntry {
  const { caseId, before } = targetOf(write, records);
  const entry = {
    facilityId: writer.facilityId,
    userId: writer.author.id,
    sentBy: writer.author.id === writer.id ? null : writer.id,
    writeId: idSchema.safeParse(writeId).data ?? null,
    caseId,
    editedAt: new Date(editedAt),
    receivedAt: new Date(now),
    write: JSON.stringify(sent),
    before,
  };
  const denied = (reason: DenialReason): LogEntry => ({
    ...entry,
    result: { writeId, status: 'denied', reason },
    late: false,
  });

  if (writer.author.removedAt) {
    return denied('member_removed');
  }
  if (!write) {
    return denied('invalid');
  }
  if (writer.isAuthorUnknown) {
    return denied('unknown_record');
  }
  if (!caseId) {
    const hasMalformedCaseId = write.fields.caseId !== undefined;
    return denied(hasMalformedCaseId ? 'invalid' : 'unknown_record');
  }
  const isLate = arrivesLate(write, caseId, records);
  const versionBefore = records.find(write.entity, write.id)?.record.version;
  const result = applyWrite(write, editedAt, caseId, records, writer);
  const hasChanged = records.find(write.entity, write.id)?.record.version !== versionBefore;
  const overtakenFields = overtakenFieldsOf(write, before, records);
  return { ...entry, result: { ...result, overtakenFields }, late: isLate && hasChanged };
}
