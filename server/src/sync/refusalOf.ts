import {
  ENTITIES,
  isEmptyLabour,
  isTakenAfterClosing,
  mayDeleteCase,
  type DenialReason,
  type Write,
} from '@lahira/domain';
import type { CallingMember } from '../auth/callers';
import type { Casebook } from './Casebook';

function deletesCase({ entity, fields }: Write): boolean {
  return entity === 'case' && fields.deleted === true;
}

function refusalIfUnknown({ entity, id, baseVersion }: Write, caseId: string, casebook: Casebook) {
  const lacksCase = entity !== 'case' && !casebook.find('case', caseId);
  const lacksRecord = baseVersion > 0 && !casebook.find(entity, id);
  return lacksCase || lacksRecord ? 'unknown_record' : undefined;
}

export function arrivesLate({ entity, id }: Write, caseId: string, casebook: Casebook): boolean {
  const isClosed = casebook.find('outcome', caseId) !== undefined;
  return isClosed && !isTakenAfterClosing(entity, !casebook.find(entity, id));
}

function refusalIfClosed(write: Write, caseId: string, casebook: Casebook, writer: CallingMember) {
  if (!arrivesLate(write, caseId, casebook)) {
    return undefined;
  }
  const closingSessionId = casebook.find('outcome', caseId)?.merge.lastSessionId;
  const closedVersion = casebook.find('case', caseId)?.merge.closedVersion ?? 0;
  const knewOfClosing = write.caseVersion >= closedVersion || closingSessionId === writer.sessionId;
  return knewOfClosing || write.entity === 'outcome' || deletesCase(write)
    ? 'case_closed'
    : undefined;
}

function refusalIfOnlyAdded(
  { entity, id, fields }: Write,
  casebook: Casebook,
  writer: CallingMember,
) {
  if (ENTITIES[entity].merge !== 'only_added' || !casebook.find(entity, id)) {
    return undefined;
  }
  const isOwnNote = entity === 'note' && casebook.find('note', id)?.record.recordedBy === writer.id;
  const onlyStrikesOut = Object.keys(fields).every((name) => name === 'deleted');
  return isOwnNote && onlyStrikesOut ? undefined : 'not_allowed';
}

function refusalToDeleteCase(write: Write, casebook: Casebook, writer: CallingMember) {
  if (!deletesCase(write) || !casebook.find('case', write.id)) {
    return undefined;
  }
  const labour = casebook.labourOf(write.id);
  if (!mayDeleteCase(writer, labour.case)) {
    return 'not_allowed';
  }
  return isEmptyLabour(labour) ? undefined : 'case_not_empty';
}

/** Why the write may not be made, whatever its values. */
export function refusalOf(
  write: Write,
  caseId: string,
  casebook: Casebook,
  writer: CallingMember,
): DenialReason | undefined {
  return (
    refusalIfUnknown(write, caseId, casebook) ??
    refusalIfClosed(write, caseId, casebook, writer) ??
    refusalIfOnlyAdded(write, casebook, writer) ??
    refusalToDeleteCase(write, casebook, writer)
  );
}
