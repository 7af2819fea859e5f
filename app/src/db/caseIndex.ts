import type { Case } from '@lahira/domain';
import type { Database, Statement } from '@services/database';

/** Leaves out case, accents, spaces and punctuation, so that `rm 01` finds `RM-01`. */
export function toSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s.,'’`"/-]/g, '');
}

export function indexCase({
  id,
  status,
  deleted,
  admittedAt,
  patientName = '',
  mrn = '',
  nik = '',
}: Case): Statement {
  return [
    'INSERT OR REPLACE INTO caseIndex (id, status, admittedAt, searchText) VALUES (?, ?, ?, ?)',
    [
      id,
      deleted ? 'deleted' : status,
      admittedAt,
      `${toSearchText(patientName)} ${toSearchText(mrn)} ${nik}`,
    ],
  ];
}

export async function isIndexed(db: Database, caseId: string): Promise<boolean> {
  return (await db.select('SELECT id FROM caseIndex WHERE id = ?', [caseId])).length > 0;
}

/** The indexed cases that are active on the server, or have writes in the outbox. */
export const OPEN_CASE_IDS = `SELECT id FROM caseIndex WHERE status = 'active'
  UNION SELECT caseId FROM outbox WHERE caseId IN (SELECT id FROM caseIndex)`;

export async function openCaseIds(db: Database): Promise<string[]> {
  const rows = await db.select<{ id: string }>(OPEN_CASE_IDS);
  return rows.map(({ id }) => id);
}
