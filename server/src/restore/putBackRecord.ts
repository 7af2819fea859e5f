import {
  applyChanges,
  caseIdOf,
  closingNumberOf,
  compareText,
  editableFieldsOf,
  lastWriterOf,
  pickFields,
  type Entity,
  type Fields,
  type PutBackResult,
  type SyncedRecord,
} from '@lahira/domain';
import { rememberEdit, type Merged } from '../sync/mergeFields';
import type { LogEntry } from '../sync/processWrite';
import type { PushRecords, StoredRecord } from '../sync/PushRecords';
import { editsAfter, type Edit } from './laterEdits';
import { mergeCopy } from './mergeCopy';
import { mayPutBack, type Offer } from './offer';
import { putBackLogEntry } from './putBackLogEntry';
import { creatorOf, type RecordCopy } from './recordCopy';

/** What one request's copies are put back into. */
export interface PutBackTarget extends Offer {
  records: PushRecords;
  log: LogEntry[];
  edits: Edit[];
  /** Everyone who is or was a member. */
  userIds: string[];
}

function isOutdated({ entity, record }: RecordCopy, records: PushRecords): boolean {
  const outcome = records.find('outcome', record.id)?.record;
  if (entity === 'outcome' && outcome && closingNumberOf(record) < closingNumberOf(outcome)) {
    return true;
  }
  return record.version <= (records.find(entity, record.id)?.merge.putBackVersion ?? 0);
}

function canTake(copy: RecordCopy, target: PutBackTarget): boolean {
  const { records, userIds } = target;
  const hasCase = copy.entity === 'case' || records.find('case', copy.caseId) !== undefined;
  const hasAuthors = [creatorOf(copy), lastWriterOf(copy)].every((id) => userIds.includes(id));
  return mayPutBack(target, copy.heldAt) && hasCase && hasAuthors;
}

/** Those of the lost edits, and of any that were made since the restore. */
function earlierAnswersOf(
  copy: SyncedRecord,
  stored: SyncedRecord,
): SyncedRecord['earlierAnswers'] {
  const kept = stored.earlierAnswers ?? [];
  const lost = (copy.earlierAnswers ?? []).filter(
    ({ until }) => !kept.some((edit) => edit.until === until),
  );
  if (lost.length === 0) {
    return stored.earlierAnswers;
  }
  return [...kept, ...lost].sort((a, b) => compareText(a.until, b.until));
}

/** The record keeps its earliest creator and its latest writer. */
function mergedRecord(
  copy: RecordCopy,
  stored: SyncedRecord,
  changes: Fields,
  wasEdited: boolean,
): SyncedRecord {
  const { record } = copy;
  const creation = pickFields(record, ['createdAt', 'createdBy', 'recordedBy']);
  const earlierAnswers = earlierAnswersOf(record, stored);
  if (!wasEdited) {
    const lastEdit = pickFields(record, [
      'updatedAt',
      'updatedBy',
      'late',
      'lateAfterClosing',
      'beforeLateEdits',
    ]);
    const version = Math.max(record.version, stored.version + 1);
    return applyChanges(stored, { ...changes, ...creation, ...lastEdit, earlierAnswers, version });
  }
  return applyChanges(stored, {
    ...changes,
    ...(record.createdAt < stored.createdAt ? creation : {}),
    ...(record.updatedAt > stored.updatedAt
      ? { updatedAt: record.updatedAt, updatedBy: lastWriterOf(copy) }
      : {}),
    earlierAnswers,
    version: Math.max(record.version, stored.version) + 1,
  });
}

function addLostRecord(copy: RecordCopy, target: PutBackTarget): PutBackResult {
  if (!canTake(copy, target)) {
    return { status: 'waiting' };
  }
  const { entity, record } = copy;
  target.records.put(entity, record, { putBackVersion: record.version });
  // The values before a lost edit are unknown, so the log gets an empty `before`.
  const before = record.updatedBy ? {} : null;
  const merged = { changes: editableFieldsOf(entity, record), heldFields: [] };
  target.log.push(putBackLogEntry({ copy, before, merged, record }, target));
  return { status: 'done' };
}

function mergeIntoStored(
  copy: RecordCopy,
  stored: StoredRecord<Entity>,
  target: PutBackTarget,
): PutBackResult {
  const { records, sender } = target;
  const { entity } = copy;
  const laterEdits = editsAfter(copy, target.edits);
  const merged: Merged = isOutdated(copy, records)
    ? { changes: {}, heldFields: [] }
    : mergeCopy(copy, stored, laterEdits);
  const { changes, heldFields } = merged;

  const hasNewValues = Object.keys(changes).length > 0 || heldFields.length > 0;
  // A lost closing changes none of the case's fields, but raises its version.
  const isNewer = hasNewValues || copy.record.version > stored.record.version;
  if (isNewer && !canTake(copy, target)) {
    return { status: 'waiting' };
  }
  if (!hasNewValues) {
    if (copy.record.version >= stored.record.version) {
      // The phone has been showing its own copy, so it must pull this one again.
      records.put(entity, stored.record);
    }
    return { status: 'done' };
  }

  const record = mergedRecord(copy, stored.record, changes, laterEdits.length > 0);
  const edit = { at: Date.parse(copy.record.updatedAt), version: record.version };
  records.put(entity, record, {
    ...rememberEdit({ entity, fields: changes }, changes, edit, stored.merge),
    putBackVersion: copy.record.version,
  });
  const before = editableFieldsOf(entity, stored.record);
  target.log.push(putBackLogEntry({ copy, before, merged, record }, target));
  if (heldFields.length === 0) {
    return { status: 'done' };
  }
  records.put(entity, record, { choosers: [...(stored.merge.choosers ?? []), sender.id] });
  return { status: 'conflict', record, heldFields };
}

/** Takes from the copy whatever the server lacks, and logs it under the copy's author. */
export function putBackRecord(copy: RecordCopy, target: PutBackTarget): PutBackResult {
  const stored = target.records.find(copy.entity, copy.record.id);
  if (!stored) {
    return addLostRecord(copy, target);
  }
  // A record never moves to another case.
  return caseIdOf(stored.record) === copy.caseId
    ? mergeIntoStored(copy, stored, target)
    : { status: 'waiting' };
}
