import { caseIdOf, ENTITIES, ENTITY_NAMES, hasUnknownData } from '@lahira/domain';
import type { Database, Statement } from '@services/database';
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

/** `pulledAt` is by the server's clock. Version 1 did not store it. */
export function storeRecord(
  entity: string,
  record: PulledRecord,
  pulledAt: string | null,
  ifStored: 'REPLACE' | 'IGNORE' = 'REPLACE',
): Statement {
  return [
    `INSERT OR ${ifStored} INTO records (caseId, entity, id, record, hasUnknownData, pulledAt, doseKey) VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      caseIdOf(record),
      entity,
      record.id,
      JSON.stringify(record),
      hasUnknownData(entity, record) ? 1 : 0,
      pulledAt,
      doseKeyOf(entity, record),
    ],
  ];
}

/** Stores them again, since this release may know what an earlier one did not. */
export async function recheckUnknownRecords(db: Database): Promise<void> {
  const rows = await db.select<{ entity: string; record: string; pulledAt: string | null }>(
    'SELECT entity, record, pulledAt FROM records WHERE hasUnknownData = 1',
  );
  if (rows.length > 0) {
    await db.batch([
      ['DELETE FROM records WHERE hasUnknownData = 1', []],
      ...rows.map(({ entity, record, pulledAt }) =>
        storeRecord(entityOfList(entity), JSON.parse(record), pulledAt),
      ),
    ]);
  }
}

export async function hasUnknownRecords(db: Database): Promise<boolean> {
  const rows = await db.select('SELECT id FROM records WHERE hasUnknownData = 1 LIMIT 1');
  return rows.length > 0;
}
