import { groupBy } from '@lahira/domain';
import type { Database, Statement } from '@services/database';
import { doseKeyOf } from '../recordedDoses';

export async function recordedDoses(db: Database): Promise<Statement[]> {
  const drugs = await db.select<{ position: number; record: string }>(
    "SELECT rowid AS position, record FROM records WHERE entity = 'medication'",
  );
  const byDoseKey = groupBy(drugs, ({ record }) => doseKeyOf('medication', JSON.parse(record)));
  return [
    ['ALTER TABLE records ADD COLUMN doseKey TEXT', []],
    ...[...byDoseKey].map(([doseKey, same]): Statement => [
      `UPDATE records SET doseKey = ? WHERE rowid IN (${same.map(({ position }) => position).join()})`,
      [doseKey],
    ]),
    ['CREATE INDEX recordsByDose ON records (doseKey, id) WHERE doseKey IS NOT NULL', []],
  ];
}
