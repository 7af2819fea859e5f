import { isDeepStrictEqual } from 'node:util';
import {
  applyChanges,
  changesOf,
  editableFieldsOf,
  ENTITIES,
  givenFields,
  isSameValue,
  type Entity,
  type Fields,
} from '@lahira/domain';
import type { Merged } from '../sync/mergeFields';
import type { StoredRecord } from '../sync/PushRecords';
import type { Edit } from './laterEdits';
import type { RecordCopy } from './recordCopy';

/** The edit replaced the very value that the copy has. */
function replacesCopy(
  { write, before }: Edit,
  { entity, record }: RecordCopy,
  name: string,
): boolean {
  const replaced = [before ?? {}, { ...before, ...write.base }];
  return replaced.some((fields) =>
    isSameValue(givenFields(entity, fields)[name], givenFields(entity, record)[name]),
  );
}

/**
 * What the copy changes in the stored record. It wins each field that nobody has edited since it was
 * given out. A field that both sides changed goes by the entity's rule for two writers.
 */
export function mergeCopy(
  copy: RecordCopy,
  stored: StoredRecord<Entity>,
  laterEdits: Edit[],
): Merged {
  const { entity, record } = copy;
  const rule = ENTITIES[entity].merge;
  const current = editableFieldsOf(entity, stored.record);
  const differing = Object.entries(editableFieldsOf(entity, record)).filter(
    // Not compared as JSON: PostgreSQL reorders the keys of nested objects.
    ([name, value]) => !isDeepStrictEqual(value, current[name]),
  );
  const changes: Fields = {};
  const heldFields: string[] = [];

  for (const [name, value = null] of differing) {
    const edits = laterEdits.filter(({ applied }) => name in applied);
    const [firstEdit] = edits;
    if (edits.some((edit) => replacesCopy(edit, copy, name))) {
      continue;
    }
    if (!firstEdit || rule === 'first_wins') {
      changes[name] = value;
    } else if (Array.isArray(value ?? firstEdit.applied[name])) {
      const ticks = { entity, fields: { [name]: value }, base: firstEdit.before ?? {} };
      Object.assign(changes, changesOf(ticks, stored.record));
    } else if (rule !== 'newest_field_wins') {
      heldFields.push(name);
    } else if (edits.every(({ editedAt }) => editedAt < new Date(record.updatedAt))) {
      changes[name] = value;
    }
  }

  // For example a lost systolic pressure that is below the diastolic one entered since.
  if (!ENTITIES[entity].schema.safeParse(applyChanges(current, changes)).success) {
    return { changes: {}, heldFields: differing.map(([name]) => name) };
  }
  return { changes, heldFields };
}
