import { sql, type RawBuilder } from 'kysely';

/** Unlike `in`, it takes an empty list, and any list is one parameter. */
export function isAnyOf(column: string, ids: string[]): RawBuilder<boolean> {
  return sql`${sql.ref(column)} = any(${ids}::uuid[])`;
}
