export type Fields = Record<string, unknown>;

/** The record after a write. A field that the write sets to null is removed. */
export function applyChanges<Target extends object>(record: Target, changes: Fields): Target {
  const changed = { ...record } as Fields;
  for (const [name, value] of Object.entries(changes)) {
    if (value === null) {
      delete changed[name];
    } else if (value !== undefined) {
      changed[name] = value;
    }
  }
  return changed as Target;
}

/** Null and undefined both mean an empty field. */
export function isSameValue(a: unknown, b: unknown): boolean {
  return JSON.stringify(a ?? null) === JSON.stringify(b ?? null);
}

/** The fields named in `after` that differ from `before`, with null for one that was emptied. */
export function changedFields(before: object, after: object): Fields {
  const old: Fields = { ...before };
  const changed: Fields = {};
  for (const [name, value] of Object.entries(after)) {
    if (!isSameValue(value, old[name])) {
      changed[name] = value ?? null;
    }
  }
  return changed;
}

export function withoutFields(fields: Fields, names: string[]): Fields {
  return Object.fromEntries(Object.entries(fields).filter(([name]) => !names.includes(name)));
}

/** The named fields as a write would set them, with null for one that the record lacks. */
export function pickFields(record: object, names: string[]): Fields {
  const values: Fields = { ...record };
  return Object.fromEntries(names.map((name) => [name, values[name] ?? null]));
}
