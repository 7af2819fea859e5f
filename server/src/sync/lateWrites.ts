import {
  changedFields,
  editableFieldsOf,
  ENTITIES,
  isAllowedAfterClosing,
  pickFields,
  ticksIn,
  withoutFields,
  type Entity,
  type Fields,
  type SyncedRecord,
  type Write,
} from '@lahira/domain';
import type { CallingMember } from '../auth/callers';
import type { MergeState } from '../db/tables';
import { clashingFields } from './disputedFields';
import type { Merged } from './mergeFields';
import type { PushRecords } from './PushRecords';

/** What the write's record held when the case was closed. Undefined while the case is active. */
export function atClosingOf(
  write: Write,
  caseId: string,
  records: PushRecords,
): MergeState['atClosing'] {
  const closedVersion = records.closedVersionOf(caseId);
  if (closedVersion === undefined) {
    return undefined;
  }
  const stored = records.findEdited(write);
  if (!stored) {
    return { closedVersion };
  }
  if (stored.merge.atClosing?.closedVersion === closedVersion) {
    return stored.merge.atClosing;
  }
  return { closedVersion, fields: editableFieldsOf(write.entity, stored.record) };
}

/** The case is closed, and the write is not of a kind that a closed case always accepts. */
export function arrivesLate(write: Write, caseId: string, records: PushRecords): boolean {
  const atClosing = atClosingOf(write, caseId, records);
  return atClosing !== undefined && !isAllowedAfterClosing(write.entity, !atClosing.fields);
}

/** Marks a record as late, with what a phone needs to tell how it stood, and at which closing. */
export function markedLate(
  record: SyncedRecord,
  write: Write,
  caseId: string,
  records: PushRecords,
) {
  const stood = atClosingOf(write, caseId, records)?.fields;
  const names = Object.keys(editableFieldsOf(write.entity, record));
  const beforeLateEdits = stood ? changedFields(record, pickFields(stood, names)) : undefined;
  const lateAfterClosing = records.find('outcome', caseId)?.record.closingNumber;
  return { ...record, late: true, lateAfterClosing, beforeLateEdits };
}

/** The server asked her to choose, so a closing since then does not stand in the way. */
export function answersConflict(
  write: Write,
  records: PushRecords,
  writer: CallingMember,
): boolean {
  const choosers = records.findEdited(write)?.merge.choosers ?? [];
  if (write.isChoice) {
    // On a shared phone, a colleague can answer in place of the one who was asked.
    return choosers.length > 0;
  }
  // Version 1 sends no base, and does not mark a choice.
  return write.base === undefined && choosers.includes(writer.id);
}

export function knewOfClosing(
  write: Write,
  caseId: string,
  records: PushRecords,
  writer: CallingMember,
): boolean {
  const closingSessionId = records.find('outcome', caseId)?.merge.lastSessionId;
  const closedVersion = records.closedVersionOf(caseId) ?? 0;
  return write.caseVersion >= closedVersion || closingSessionId === writer.sessionId;
}

/** Keeps the changes that only add to what `stood` at closing, and holds back the others. */
export function keepAdditions(
  entity: Entity,
  changes: Fields,
  stood: Fields,
  current: object,
): Merged {
  const heldFields: string[] = [];
  const addedTicks: Fields = {};
  for (const name of clashingFields(entity, changes, {}, stood)) {
    const ticks = ticksIn(changes[name]);
    if (!Array.isArray(stood[name])) {
      heldFields.push(name);
    } else if (stood[name].some((tick) => !ticks.includes(tick))) {
      heldFields.push(name);
      addedTicks[name] = [...new Set([...stood[name], ...ticks])];
    }
  }

  const isOneValue = ENTITIES[entity].merge === 'user_chooses';
  if ('deleted' in changes || 'fetus' in changes || (isOneValue && heldFields.length > 0)) {
    return { changes: {}, heldFields: Object.keys(changes) };
  }
  return {
    changes: { ...withoutFields(changes, heldFields), ...changedFields(current, addedTicks) },
    heldFields,
  };
}
