import {
  ENTITIES,
  isAllowedAfterClosing,
  isEmptyLabour,
  mayDeleteCase,
  type DenialReason,
  type Write,
} from '@lahira/domain';
import type { CallingMember } from '../auth/callers';
import type { PushRecords } from './PushRecords';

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

/** The case is closed, and the write is not of a kind that a closed case always accepts. */
export function arrivesLate({ entity, id }: Write, caseId: string, records: PushRecords): boolean {
  const isClosed = records.find('outcome', caseId) !== undefined;
  const isNew = records.find(entity, id) === undefined;
  return isClosed && !isAllowedAfterClosing(entity, isNew);
}

/** A phone that was offline when the case was closed may still deliver what it recorded. */
function mayArriveLate(
  write: Write,
  caseId: string,
  records: PushRecords,
  writer: CallingMember,
): boolean {
  if (write.entity === 'outcome' || deletesCase(write)) {
    return false;
  }
  const closingSessionId = records.find('outcome', caseId)?.merge.lastSessionId;
  const closedVersion = records.find('case', caseId)?.merge.closedVersion ?? 0;
  const knewOfClosing = write.caseVersion >= closedVersion || closingSessionId === writer.sessionId;
  return !knewOfClosing;
}

function changesAppendOnlyRecord({ entity, id }: Write, records: PushRecords): boolean {
  return ENTITIES[entity].merge === 'append_only' && records.find(entity, id) !== undefined;
}

function strikesOutOwnNote(
  { entity, id, fields }: Write,
  records: PushRecords,
  writer: CallingMember,
): boolean {
  const isOwnNote = entity === 'note' && records.find('note', id)?.record.recordedBy === writer.id;
  return isOwnNote && Object.keys(fields).every((name) => name === 'deleted');
}

/** Why the write is denied, or undefined if it is allowed. Its field values are checked later. */
export function denialReasonOf(
  write: Write,
  caseId: string,
  records: PushRecords,
  writer: CallingMember,
): DenialReason | undefined {
  if (namesUnknownRecord(write, caseId, records)) {
    return 'unknown_record';
  }
  if (arrivesLate(write, caseId, records) && !mayArriveLate(write, caseId, records, writer)) {
    return 'case_closed';
  }
  if (changesAppendOnlyRecord(write, records) && !strikesOutOwnNote(write, records, writer)) {
    return 'not_allowed';
  }
  if (deletesCase(write) && records.find('case', caseId)) {
    const labour = records.labourOf(caseId);
    if (!mayDeleteCase(writer, labour.case)) {
      return 'not_allowed';
    }
    if (!isEmptyLabour(labour)) {
      return 'case_not_empty';
    }
  }
  return undefined;
}
