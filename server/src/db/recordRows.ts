import type { Database, Tables } from './tables';

export type RecordRow = Pick<Tables['records'], 'entity' | 'record'>;

/** Start every read of `records` here, so that none can return another facility's rows. */
export function recordsOf(db: Database, facilityId: string) {
  return db.selectFrom('records').where('facilityId', '=', facilityId);
}
