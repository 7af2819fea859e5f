import { caseIdOf, ENTITIES, ENTITY_NAMES, hasUnknownData } from '@lahira/domain';
import type { Database, Statement } from '@services/database';
import { insertRows } from './insertRows';
import { doseKeyOf } from './recordedDoses';

export interface PulledRecord {
  id: string;
  caseId?: string;
  version: number;
  updatedAt?: string;
}

export interface ArrivedRecord {
  entity: string;
  record: PulledRecord;
}

/** A list that this release does not know is stored under its own name. */
export function entityOfList(list: string): string {
  if (list === 'warnings') {
    return 'warning';
  }
  return ENTITY_NAMES.find((entity) => ENTITIES[entity].list === list) ?? list;
}

interface RecordToStore extends ArrivedRecord {
  /** By the server's clock. Version 1 did not store it. */
  pulledAt: string | null;
}

export function storeRecords(
  records: RecordToStore[],
  ifStored: 'REPLACE' | 'IGNORE' = 'REPLACE',
): Statement[] {
  const rows = records.map(({ entity, record, pulledAt }) => ({
    caseId: caseIdOf(record),
    entity,
    id: record.id,
    record: JSON.stringify(record),
    hasUnknownData: hasUnknownData(entity, record) ? 1 : 0,
    pulledAt,
    doseKey: doseKeyOf(entity, record),
  }));
  return insertRows('records', rows, ifStored);
}

/** Stores them again, since this release may know what an earlier one did not. */
export async function recheckUnknownRecords(db: Database): Promise<void> {
  const rows = await db.select<{ entity: string; record: string; pulledAt: string | null }>(
    'SELECT entity, record, pulledAt FROM records WHERE hasUnknownData = 1',
  );
  if (rows.length > 0) {
    const records = rows.map(({ entity, record, pulledAt }) => ({
      entity: entityOfList(entity),
      record: JSON.parse(record),
      pulledAt,
    }));
    await db.batch([
      ['DELETE FROM records WHERE hasUnknownData = 1', []],
      ...storeRecords(records),
    ]);
  }
}

export async function hasUnknownRecords(db: Database): Promise<boolean> {
  const rows = await db.select('SELECT id FROM records WHERE hasUnknownData = 1 LIMIT 1');
  return rows.length > 0;
}
