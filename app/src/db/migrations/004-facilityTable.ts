import type { Statement } from '@services/database';

export async function facilityTable(): Promise<Statement[]> {
  return [['CREATE TABLE facility (id TEXT PRIMARY KEY, facility TEXT NOT NULL)', []]];
}
