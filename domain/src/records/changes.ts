export type Fields = Record<string, unknown>;

/** The record after a write. A field that the write sets to null is removed. */
export function applyChanges<Target extends object>(record: Target, changes: Fields): Target {
  const given = Object.entries(changes).filter(([, value]) => value !== undefined);
  const merged = Object.entries({ ...record, ...Object.fromEntries(given) });
  return Object.fromEntries(merged.filter(([, value]) => value !== null)) as Target;
}

/** The fields named in `after` that differ from `before`, with null for one that was emptied. */
export function changedFields<After extends object>(
  before: object,
  after: After,
): { [Name in keyof After]?: After[Name] | null } {
  const old: Fields = { ...before };
  const changed = Object.entries(after)
    .map(([name, value]) => [name, value ?? null])
    .filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(old[name] ?? null));
  return Object.fromEntries(changed);
}
