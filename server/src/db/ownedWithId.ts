import { sql, type Expression, type RawBuilder } from 'kysely';

/**
 * The facility's rows that have one of these ids in the column. The facility is compared in a way
 * that no index serves: PostgreSQL takes a new facility for a tiny one, and would read all of it.
 */
export function ownedWithId(
  facilityId: string,
  column: string,
  ids: string[] | Expression<string[]>,
): RawBuilder<boolean> {
  return sql`${sql.ref(column)} = any(${ids}::uuid[]) and "facilityId" is not distinct from ${facilityId}`;
}
