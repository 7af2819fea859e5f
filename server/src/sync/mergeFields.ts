import { ENTITIES, type Fields, type Write } from '@lahira/domain';
import type { FieldEdit, MergeState } from '../db/tables';

/** Clocks decide only between edits made unaware of each other, since a clock can be wrong. */
function supersedes(edit: FieldEdit, last: FieldEdit, baseVersion: number): boolean {
  return last.version <= baseVersion || last.sessionId === edit.sessionId || last.at <= edit.at;
}

/** The fields of the write that take effect, and what to remember for the next merge. */
export function mergeFields(
  { entity, fields, baseVersion }: Write,
  edit: FieldEdit,
  merge: MergeState = {},
): { winning: Fields; merge: MergeState } {
  if (ENTITIES[entity].merge !== 'newest_field_wins') {
    return { winning: fields, merge: { lastSessionId: edit.sessionId } };
  }
  const winning: Fields = {};
  const fieldEdits = { ...merge.fieldEdits };
  for (const name of Object.keys(ENTITIES[entity].schema.shape)) {
    const last = fieldEdits[name];
    if (name in fields && (!last || supersedes(edit, last, baseVersion))) {
      winning[name] = fields[name];
      fieldEdits[name] = { ...edit, at: Math.max(edit.at, last?.at ?? edit.at) };
    }
  }
  return { winning, merge: { fieldEdits } };
}
