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

function refusalIfUnknown(
  { entity, id, baseVersion }: Write,
  caseId: string,
  records: PushRecords,
) {
  const lacksCase = entity !== 'case' && !records.find('case', caseId);
  const lacksRecord = baseVersion > 0 && !records.find(entity, id);
  return lacksCase || lacksRecord ? 'unknown_record' : undefined;
}

export function arrivesLate({ entity, id }: Write, caseId: string, records: PushRecords): boolean {
  const isClosed = records.find('outcome', caseId) !== undefined;
  return isClosed && !isAllowedAfterClosing(entity, !records.find(entity, id));
}

function refusalIfClosed(
  write: Write,
  caseId: string,
  records: PushRecords,
  writer: CallingMember,
) {
  if (!arrivesLate(write, caseId, records)) {
    return undefined;
  }
  const closingSessionId = records.find('outcome', caseId)?.merge.lastSessionId;
  const closedVersion = records.find('case', caseId)?.merge.closedVersion ?? 0;
  const knewOfClosing = write.caseVersion >= closedVersion || closingSessionId === writer.sessionId;
  return knewOfClosing || write.entity === 'outcome' || deletesCase(write)
    ? 'case_closed'
    : undefined;
}

function refusalIfOnlyAdded(
  { entity, id, fields }: Write,
  records: PushRecords,
  writer: CallingMember,
) {
  if (ENTITIES[entity].merge !== 'append_only' || !records.find(entity, id)) {
    return undefined;
  }
  const isOwnNote = entity === 'note' && records.find('note', id)?.record.recordedBy === writer.id;
  const onlyStrikesOut = Object.keys(fields).every((name) => name === 'deleted');
  return isOwnNote && onlyStrikesOut ? undefined : 'not_allowed';
}

function refusalToDeleteCase(write: Write, records: PushRecords, writer: CallingMember) {
  if (!deletesCase(write) || !records.find('case', write.id)) {
    return undefined;
  }
  const labour = records.labourOf(write.id);
  if (!mayDeleteCase(writer, labour.case)) {
    return 'not_allowed';
  }
  return isEmptyLabour(labour) ? undefined : 'case_not_empty';
}

/** Why the write may not be made, whatever its values. */
export function denialReasonOf(
  write: Write,
  caseId: string,
  records: PushRecords,
  writer: CallingMember,
): DenialReason | undefined {
  return (
    refusalIfUnknown(write, caseId, records) ??
    refusalIfClosed(write, caseId, records, writer) ??
    refusalIfOnlyAdded(write, records, writer) ??
    refusalToDeleteCase(write, records, writer)
  );
}
