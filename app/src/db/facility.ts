import type { Facility } from '@lahira/domain';
import type { Database, Statement } from '@services/database';

export function storeFacility(facility: Facility): Statement {
  return [
    'INSERT OR REPLACE INTO facility (id, facility) VALUES (?, ?)',
    [facility.id, JSON.stringify(facility)],
  ];
}

/** Undefined until the first sync. */
export async function readFacility(db: Database): Promise<Facility | undefined> {
  const [row] = await db.select<{ facility: string }>('SELECT facility FROM facility');
  return row ? JSON.parse(row.facility) : undefined;
}
