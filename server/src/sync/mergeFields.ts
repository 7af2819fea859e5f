import {
  CALLED_OFF_FIELDS,
  changedFields,
  changesOf,
  createsEntry,
  editableFieldsOf,
  ENTITIES,
  isSameValue,
  minuteOf,
  withoutFields,
  type Birth,
  type Entity,
  type Fields,
  type Write,
} from '@lahira/domain';
import type { FieldEdit, MergeState } from '../db/tables';
import { keepReferralWhole } from './calledOffReferral';
import { disputedFields } from './disputedFields';
import {
  haveBothTimedOneEvent,
  herTimeGivesWay,
  newerAnswerGivesWay,
  olderAnswerPrevails,
} from './firstAnswers';
import type { StoredRecord } from './PushRecords';
import { clearsReplacedAnswer, restoredFields } from './takenBack';

const SUGGESTED_DECISION = ['suggestedDecidedAt', 'suggestedReferredBy', 'suggestedReason'];

export interface Merged {
  /** What takes effect. */
  changes: Fields;
  /** The fields that were held back, and are put in front of her. */
  heldFields: string[];
}

/** The record as she knew it: the write's own `base`, and each field that her phone must have had. */
function seenFields(
  write: Write,
  { sessionId }: FieldEdit,
  { record, merge }: StoredRecord<Entity>,
): Fields {
  // While a birth is in conflict her phone has the colleague's version, but shows her own values.
  const trustsVersion =
    write.entity !== 'birth' || !write.base || record.version < write.baseVersion;
  const seen = { ...write.base };
  for (const [name, value] of Object.entries(editableFieldsOf(write.entity, record))) {
    const last = merge.fieldEdits?.[name] ?? {
      version: record.version,
      sessionId: merge.lastSessionId,
    };
    if (last.sessionId === sessionId || (trustsVersion && last.version <= write.baseVersion)) {
      seen[name] = value;
    }
  }
  return seen;
}

/** Another phone made it, after the version that she started from. */
function isConcurrent(edit: FieldEdit, last: FieldEdit, baseVersion: number): boolean {
  return last.version > baseVersion && last.sessionId !== edit.sessionId;
}

/** A phone's clock can be wrong, so times are compared only between concurrent edits. */
function isOutdated(edit: FieldEdit, last: FieldEdit | undefined, baseVersion: number): boolean {
  return last !== undefined && isConcurrent(edit, last, baseVersion) && edit.at < last.at;
}

/** Two midwives who have not synced can each refer her. Undefined for any other write. */
function earlierDecisionOf(
  { base }: Write,
  changes: Fields,
  current: Fields,
): 'stored' | 'incoming' | undefined {
  const incoming = changes.suggestedDecidedAt;
  const stored = current.suggestedDecidedAt;
  if (typeof incoming !== 'string' || typeof stored !== 'string' || base?.suggestedDecidedAt) {
    return undefined;
  }
  return Date.parse(stored) < Date.parse(incoming) ? 'stored' : 'incoming';
}

/** Her phone sends the write again after a restore, and a colleague's has put the record back. */
function repeatsCreation(
  write: Write,
  edit: FieldEdit,
  { record, merge }: StoredRecord<Entity>,
): boolean {
  return (
    merge.putBackVersion !== undefined &&
    createsEntry(write) &&
    edit.at === Date.parse(record.createdAt)
  );
}

/** A colleague took back the birth that she added to, and this baby was born only after she wrote. */
function predatesBirth(write: Write, edit: FieldEdit, current: Fields, merge: MergeState): boolean {
  const { birthAt } = current;
  if (typeof birthAt !== 'string' || write.baseVersion === 0 || createsEntry(write)) {
    return false;
  }
  // Only the write that creates a record sets its `caseId`.
  const creation = merge.fieldEdits?.caseId;
  const isRecordedAgain = creation !== undefined && isConcurrent(edit, creation, write.baseVersion);
  return isRecordedAgain && edit.at < minuteOf(birthAt);
}

/** Merges the write with whatever was written to the record since she saw it. */
export function mergeFields(
  write: Write,
  edit: FieldEdit,
  stored: StoredRecord<Entity>,
  babies: Birth[],
): Merged {
  const { entity, baseVersion } = write;
  if (repeatsCreation(write, edit, stored)) {
    return { changes: {}, heldFields: [] };
  }
  const seen = seenFields(write, edit, stored);
  const current = editableFieldsOf(entity, stored.record);
  const changes = changesOf({ ...write, base: write.base ?? seen }, current);
  const restored = restoredFields(write, edit.sessionId, stored.merge);

  if (ENTITIES[entity].merge === 'newest_field_wins') {
    const isOlderIn = (name: string) =>
      isOutdated(edit, stored.merge.fieldEdits?.[name], baseVersion);
    const earlierDecision = earlierDecisionOf(write, changes, current);
    const outdated = Object.keys(changes).filter((name) => {
      if (earlierDecision && SUGGESTED_DECISION.includes(name)) {
        return earlierDecision === 'stored';
      }
      // Ticks are merged one by one, so neither list replaces the other.
      if (Array.isArray(changes[name] ?? current[name])) {
        return false;
      }
      const answers = { name, seen: seen[name], hers: changes[name], standing: current[name] };
      if (haveBothTimedOneEvent(answers)) {
        return herTimeGivesWay(answers, babies);
      }
      if (isOlderIn(name)) {
        return !olderAnswerPrevails(answers);
      }
      return (
        entity === 'deliveryNotes' &&
        (newerAnswerGivesWay(answers) || clearsReplacedAnswer(answers))
      );
    });
    const merged = changedFields(current, { ...withoutFields(changes, outdated), ...restored });
    if (entity === 'referral') {
      const isOlder = CALLED_OFF_FIELDS.some(isOlderIn);
      return { changes: keepReferralWhole(write, merged, current, isOlder), heldFields: [] };
    }
    return { changes: merged, heldFields: [] };
  }
  const remaining = changedFields(current, { ...changes, ...restored });
  const heldFields = predatesBirth(write, edit, current, stored.merge)
    ? Object.keys(remaining)
    : disputedFields(entity, remaining, seen, current);
  return { changes: withoutFields(remaining, heldFields), heldFields };
}

/** What to remember for the next merge, now that the write has made `changes`. */
export function rememberEdit(
  { entity, fields }: Pick<Write, 'entity' | 'fields'>,
  changes: Fields,
  edit: FieldEdit,
  merge: MergeState = {},
): MergeState {
  const rule = ENTITIES[entity].merge;
  if (rule !== 'newest_field_wins' && rule !== 'user_chooses_field') {
    // An outcome keeps the session that closed the case.
    const first = rule === 'first_wins' ? merge.lastSessionId : undefined;
    return { lastSessionId: first ?? edit.sessionId };
  }
  const fieldEdits = { ...merge.fieldEdits };
  for (const name of Object.keys(ENTITIES[entity].schema.shape)) {
    if (name in changes) {
      fieldEdits[name] = {
        // A slow clock must not move the field's time backwards.
        at: Math.max(edit.at, fieldEdits[name]?.at ?? edit.at),
        version: edit.version,
        sessionId: isSameValue(changes[name] ?? [], fields[name] ?? [])
          ? edit.sessionId
          : undefined,
      };
    }
  }
  return { fieldEdits };
}
