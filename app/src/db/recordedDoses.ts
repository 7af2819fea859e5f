import type { Medication } from '@lahira/domain';
import type { Database } from '@services/database';

/** A drug's name, dose and patient as someone recorded them, and how often. */
export interface RecordedDose {
  name: string;
  dose: string;
  patient?: number;
  count: number;
}

const UNSENT_DRUGS = "outbox WHERE entity = 'medication' AND state IN ('pending', 'answered')";

/** What the `doseKey` column holds for a record. The phone's SQLite cannot index JSON. */
export function doseKeyOf(entity: string, record: object): string | null {
  const { name, dose, patient, deleted }: Partial<Medication> = record;
  return entity === 'medication' && dose && !deleted
    ? JSON.stringify({ name, dose, patient })
    : null;
}

/** Every dose of the facility that this phone holds, her unsent ones included. */
export async function readRecordedDoses(db: Database): Promise<RecordedDose[]> {
  const unsent = await db.select<{ copy: string }>(
    `SELECT copy FROM outbox WHERE position IN (SELECT max(position) FROM ${UNSENT_DRUGS} GROUP BY id)`,
  );
  const stored = await db.select<{ doseKey: string; count: number }>(
    `SELECT doseKey, count(*) AS count FROM records INDEXED BY recordsByDose
     WHERE doseKey IS NOT NULL AND id NOT IN (SELECT id FROM ${UNSENT_DRUGS})
     GROUP BY doseKey`,
  );
  const rows = [
    ...unsent.map(({ copy }) => ({ doseKey: doseKeyOf('medication', JSON.parse(copy)), count: 1 })),
    ...stored,
  ];
  return rows.flatMap(({ doseKey, count }) => (doseKey ? [{ ...JSON.parse(doseKey), count }] : []));
}
