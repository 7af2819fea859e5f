import { ENTITIES, type Fields, type Write } from '@lahira/domain';
import type { FieldEdit, MergeState } from '../db/tables';

/** A phone's clock can be wrong, so times are compared only between concurrent edits. */
function supersedes(edit: FieldEdit, last: FieldEdit, baseVersion: number): boolean {
  const phoneHadLastEdit = last.version <= baseVersion || last.sessionId === edit.sessionId;
  return phoneHadLastEdit || last.at <= edit.at;
}

/** The fields of the write that take effect, and what to remember for the next merge. */
export function mergeFields(
  { entity, fields, baseVersion }: Write,
  edit: FieldEdit,
  merge: MergeState = {},
): { acceptedFields: Fields; merge: MergeState } {
  if (ENTITIES[entity].merge !== 'newest_field_wins') {
    return { acceptedFields: fields, merge: { lastSessionId: edit.sessionId } };
  }
  const acceptedFields: Fields = {};
  const fieldEdits = { ...merge.fieldEdits };
  for (const name of Object.keys(ENTITIES[entity].schema.shape)) {
    const last = fieldEdits[name];
    if (name in fields && (!last || supersedes(edit, last, baseVersion))) {
      acceptedFields[name] = fields[name];
      // A slow clock must not move the field's time backwards.
      const at = last ? Math.max(edit.at, last.at) : edit.at;
      fieldEdits[name] = { ...edit, at };
    }
  }
  return { acceptedFields, merge: { fieldEdits } };
}
