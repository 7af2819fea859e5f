import {
  applyChanges,
  babiesOf,
  buildRecord,
  closingFieldsOf,
  copiesBroughtBack,
  ENTITIES,
  toIso,
  type Fields,
  type Write,
  type WriteResult,
} from '@lahira/domain';
import type { BirthRecording, FieldEdit } from '../db/tables';
import { creditFirstRecorder, deletesColleaguesBirth, recordingsAfter } from './birthRecordings';
import { denialReasonOf } from './denialReasonOf';
import { answersConflict, arrivesLate, atClosingOf, keepAdditions, markedLate } from './lateWrites';
import { mergeFields, rememberEdit } from './mergeFields';
import type { PushRecords } from './PushRecords';
import { rememberUnseen, unseenEditsOf } from './takenBack';
import { updateCase } from './updateCase';
import type { Writer } from './writer';

interface Applying {
  write: Write;
  edit: FieldEdit;
  caseId: string;
  records: PushRecords;
  writer: Writer;
}

interface SortedFields {
  changes: Fields;
  /** A colleague gave another value, and she must choose. */
  disputed: string[];
  /** They would change what stood at closing. */
  refused: string[];
}

function sortFields(
  { write, edit, caseId, records, writer }: Applying,
  recordings: BirthRecording[],
): SortedFields {
  const { entity, fields } = write;
  const stored = records.findEdited(write);
  if (!stored) {
    // A colleague may have said that care goes on, which the closing phone need not know.
    const derived = entity === 'outcome' ? closingFieldsOf(entity, records.labourOf(caseId)) : {};
    return { changes: { ...fields, ...derived }, disputed: [], refused: [] };
  }

  const babies = babiesOf(records.labourOf(caseId));
  const { changes, heldFields: disputed } = mergeFields(write, edit, stored, babies);
  const stood = atClosingOf(write, caseId, records)?.fields;
  if (stood && arrivesLate(write, caseId, records) && !answersConflict(write, records, writer)) {
    const kept = keepAdditions(entity, changes, stood, stored.record);
    return {
      changes: kept.changes,
      disputed: [],
      refused: [...new Set([...disputed, ...kept.heldFields])],
    };
  }
  if (deletesColleaguesBirth(write, recordings)) {
    return { changes: {}, disputed: ['deleted'], refused: [] };
  }
  if (
    entity === 'case' &&
    records.find('case', caseId)?.record.deleted &&
    fields.deleted !== true
  ) {
    changes.deleted = false;
  }
  return { changes, disputed, refused: [] };
}

/** False if the changes would make the record invalid. Nothing is then stored. */
function storeChanges(
  { write, edit, caseId, records, writer }: Applying,
  changes: Fields,
): boolean {
  const { entity, id } = write;
  const stored = records.findEdited(write);
  if (stored && Object.keys(changes).length === 0) {
    return true;
  }
  const parsed = ENTITIES[entity].schema.safeParse({
    ...applyChanges(stored?.record ?? {}, changes),
    caseId,
  });
  if (!parsed.success) {
    return false;
  }

  const checkedWrite = { entity, id, fields: parsed.data, editedAt: toIso(edit.at) };
  const author = { id: writer.author.id, facilityId: writer.facilityId };
  const built = { ...buildRecord(checkedWrite, author, stored?.record), version: edit.version };
  const isLateEntry = entity !== 'case' && arrivesLate(write, caseId, records);
  const atClosing = atClosingOf(write, caseId, records);
  const record = isLateEntry ? markedLate(built, write, caseId, records) : built;
  records.put(entity, record, {
    ...rememberEdit(write, changes, edit, stored?.merge),
    atClosing,
  });
  updateCase(write, record, caseId, records);
  if (changes.deleted || changes.duplicateOf) {
    for (const copy of copiesBroughtBack(records.labourOf(caseId))) {
      records.put(copy.entity, { ...copy.record, version: copy.record.version + 1 });
    }
  }
  return true;
}

/** Applies to `records` as much of the write as may take effect. */
export function applyWrite(
  write: Write,
  editedAt: number,
  caseId: string,
  records: PushRecords,
  writer: Writer,
): WriteResult {
  const { writeId, entity, id, baseVersion } = write;
  const reason = denialReasonOf(write, editedAt, caseId, records, writer);
  if (reason) {
    return { writeId, status: 'denied', reason };
  }

  // After a restore from backup, the phone's version can be higher than the server's.
  const version = Math.max(records.find(entity, id)?.record.version ?? 0, baseVersion) + 1;
  const edit = { at: editedAt, version, sessionId: writer.sessionId };
  const applying = { write, edit, caseId, records, writer };
  const recordings = recordingsAfter(write, edit, writer.author.id, records);
  const { changes, disputed, refused } = sortFields(applying, recordings);
  const unseenEdits = unseenEditsOf(write, writer.sessionId, records.findEdited(write));
  const isValid = storeChanges(applying, changes);
  if (isValid) {
    creditFirstRecorder(write, edit, recordings, records);
  }
  const stored = records.find(entity, id);
  if (!isValid || !stored) {
    return { writeId, status: 'denied', reason: 'invalid' };
  }
  if (Object.keys(unseenEdits).length > 0) {
    records.put(entity, stored.record, rememberUnseen(unseenEdits, stored.merge));
  }
  if (refused.length > 0) {
    return { writeId, status: 'denied', reason: 'case_closed', heldFields: refused };
  }

  const { record, merge } = stored;
  const { choosers = [] } = merge;
  const otherChoosers = choosers.filter((userId) => userId !== writer.id);
  if (disputed.length > 0) {
    records.put(entity, record, { choosers: [...otherChoosers, writer.id] });
    return { writeId, status: 'conflict', record, heldFields: disputed };
  }
  if (write.isChoice) {
    const stillAsked = choosers.includes(writer.id) ? otherChoosers : choosers.slice(1);
    records.put(entity, record, { choosers: stillAsked });
  }
  return { writeId, status: 'ok', version: record.version };
}
