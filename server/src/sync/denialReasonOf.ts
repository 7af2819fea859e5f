import {
  babiesOf,
  changesOf,
  ENTITIES,
  isEmptyLabour,
  mayDeleteCase,
  type DenialReason,
  type Labour,
  type Write,
} from '@lahira/domain';
import type { CallingMember } from '../auth/callers';
import { closingDenialOf } from './closingDenialOf';
import { answersConflict, arrivesLate, knewOfClosing } from './lateWrites';
import type { PushRecords } from './PushRecords';
import { hasRight, type Writer } from './writer';

function deletesCase({ entity, fields }: Write): boolean {
  return entity === 'case' && fields.deleted === true;
}

function namesUnknownRecord(
  { entity, id, baseVersion }: Write,
  caseId: string,
  records: PushRecords,
): boolean {
  const lacksCase = entity !== 'case' && !records.find('case', caseId);
  const lacksRecord = baseVersion > 0 && !records.find(entity, id);
  return lacksCase || lacksRecord;
}

function changesNothing(write: Write, records: PushRecords): boolean {
  const record = records.findEdited(write)?.record;
  if (!record) {
    return false;
  }
  return Object.keys(changesOf({ base: { ...record }, ...write }, record)).length === 0;
}

/** Phones derive a birth's id from the baby's number, but another client may not. */
function doublesBirth({ id, fields }: Write, labour: Labour): boolean {
  const before = labour.births.find((birth) => birth.id === id);
  const fetus = before?.fetus ?? fields.fetus ?? 1;
  return (
    fields.deleted !== true &&
    babiesOf(labour).some((baby) => baby.id !== id && baby.fetus === fetus)
  );
}

function changesAppendOnlyRecord({ entity, id }: Write, records: PushRecords): boolean {
  return ENTITIES[entity].merge === 'append_only' && records.find(entity, id) !== undefined;
}

function strikesOutOwnNote(
  { entity, id, fields }: Write,
  records: PushRecords,
  writer: CallingMember,
): boolean {
  const note = entity === 'note' ? records.find('note', id) : undefined;
  // The session that carried a colleague's note may also carry her Undo.
  const isOwnNote =
    note?.record.recordedBy === writer.id || note?.merge.lastSessionId === writer.sessionId;
  return isOwnNote && Object.keys(fields).every((name) => name === 'deleted');
}

/** Why the write is denied, or undefined if it is allowed. Its field values are checked later. */
export function denialReasonOf(
  write: Write,
  editedAt: number,
  caseId: string,
  records: PushRecords,
  writer: Writer,
): DenialReason | undefined {
  if (namesUnknownRecord(write, caseId, records)) {
    return 'unknown_record';
  }
  if (write.entity === 'outcome' || write.entity === 'reopening') {
    const reason = closingDenialOf(write, editedAt, records.labourOf(caseId), writer);
    if (reason) {
      return reason;
    }
  }
  if (changesNothing(write, records)) {
    return undefined;
  }
  // A phone that was offline when the case was closed may still deliver what it recorded.
  const isLate = arrivesLate(write, caseId, records) && !answersConflict(write, records, writer);
  if (isLate && (deletesCase(write) || knewOfClosing(write, caseId, records, writer))) {
    return 'case_closed';
  }
  if (write.entity === 'birth' && doublesBirth(write, records.labourOf(caseId))) {
    return 'invalid';
  }
  if (changesAppendOnlyRecord(write, records) && !strikesOutOwnNote(write, records, writer)) {
    return 'not_allowed';
  }
  if (deletesCase(write) && records.find('case', caseId)) {
    const labour = records.labourOf(caseId);
    if (!hasRight(writer, (member) => mayDeleteCase(member, labour.case))) {
      return 'not_allowed';
    }
    if (!isEmptyLabour(labour)) {
      return 'case_not_empty';
    }
  }
  return undefined;
}
