import { sql, type RawBuilder } from 'kysely';

/** For `where(column, '=', anyOf(ids))`. Unlike `in`, it is valid SQL when the list is empty. */
export function anyOf(ids: string[]): RawBuilder<string> {
  return sql`any(${ids})`;
}
