import type { Database, Statement } from '@services/database';
import { doseKeyOf } from '../recordedDoses';

export async function recordedDoses(db: Database): Promise<Statement[]> {
  const drugs = await db.select<{ position: number; record: string }>(
    "SELECT rowid AS position, record FROM records WHERE entity = 'medication'",
  );
  return [
    ['ALTER TABLE records ADD COLUMN doseKey TEXT', []],
    ...drugs.map(({ position, record }): Statement => [
      'UPDATE records SET doseKey = ? WHERE rowid = ?',
      [doseKeyOf('medication', JSON.parse(record)), position],
    ]),
    ['CREATE INDEX recordsByDose ON records (doseKey, id) WHERE doseKey IS NOT NULL', []],
  ];
}
