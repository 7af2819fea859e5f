import { isSameValue, mergeTicks, ticksIn } from '@lahira/domain';
import { get } from 'react-hook-form';
import type { FormEdit } from '@db/unsavedForms';

function isTickList(value: unknown): value is unknown[] {
  return Array.isArray(value) && value.every((item) => typeof item !== 'object');
}

function isGroupOfFields(value: unknown): value is object {
  return typeof value === 'object' && value !== null && !isTickList(value);
}

/** The paths of the fields whose values differ from `before`. */
export function changedPaths(before: object, values: object, prefix = ''): string[] {
  return Object.entries(values).flatMap(([name, value]) => {
    const path = `${prefix}${name}`;
    if (isGroupOfFields(value) && isGroupOfFields(get(before, path))) {
      return changedPaths(before, value, `${path}.`);
    }
    return isSameValue(value, get(before, path)) ? [] : [path];
  });
}

/** Fits her edits to the record as it now stands. A field that was saved meanwhile stays as saved. */
export function rebaseEdits(
  edits: FormEdit[],
  stored: object,
): { restored: FormEdit[]; overtaken: FormEdit[] } {
  const restored: FormEdit[] = [];
  const overtaken: FormEdit[] = [];
  for (const edit of edits) {
    const { path, from, to } = edit;
    const current: unknown = get(stored, path);
    if (isSameValue(current, from)) {
      restored.push(edit);
    } else if (isTickList(to)) {
      const ticks = mergeTicks([], ticksIn(from), to, ticksIn(current));
      restored.push({ path, from: current, to: ticks ?? [] });
    } else if (!isSameValue(current, to)) {
      overtaken.push(edit);
    }
  }
  return { restored, overtaken };
}
