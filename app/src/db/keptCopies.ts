import { ENTITY_NAMES, toIso, type HeldCopy } from '@lahira/domain';
import type { Database, Statement } from '@services/database';
import { utf8Length } from '@utils/utf8Length';
import { OPEN_CASE_IDS } from './caseIndex';

// When the server has been restored, the phone sets aside a copy of everything that it holds. Each
// copy stays until a pull brings the same one, or the server has answered an offer of it.

export interface KeptCopy extends HeldCopy {
  rowid: number;
}

/** Members and the facility belong to no case. They sort first. */
export const NO_CASE = '';

/** More copies than fit in one call. */
const ROWS_READ = 100;

/** `syncedAt` is the server's time at the last pull. */
export function keepCopies(db: Database, syncedAt: number): Promise<void> {
  const keep = (rows: string): Statement => [
    `INSERT OR IGNORE INTO keptCopies (caseId, entity, id, heldAt, record) SELECT ${rows}`,
    [toIso(syncedAt)],
  ];
  const entities = ENTITY_NAMES.map((name) => `'${name}'`).join();
  return db.batch([
    keep(
      `caseId, entity, id, coalesce(pulledAt, ?), record FROM records WHERE entity IN (${entities})`,
    ),
    keep(`'${NO_CASE}', 'member', id, ?, member FROM members`),
    keep(`'${NO_CASE}', 'facility', id, ?, facility FROM facility`),
    // The server derives these again.
    ["DELETE FROM records WHERE entity = 'warning'", []],
  ]);
}

async function readWhere(db: Database, condition: string, params?: string[]): Promise<KeptCopy[]> {
  const rows = await db.select<Omit<KeptCopy, 'record'> & { record: string }>(
    `SELECT rowid, entity, heldAt, record FROM keptCopies WHERE ${condition}`,
    params,
  );
  return rows.map((row) => ({ ...row, record: JSON.parse(row.record) }));
}

export function keptCopiesOf(db: Database, caseId: string): Promise<KeptCopy[]> {
  return readWhere(db, 'caseId = ?', [caseId]);
}

export async function hasKeptRecords(db: Database): Promise<boolean> {
  return (await readWhere(db, 'caseId > ? LIMIT 1', [NO_CASE])).length > 0;
}

/**
 * The copies to offer next: as many as fit, and at least one if there is any. A case's closing
 * follows it at once, so that it never shows as active on a colleague's phone.
 */
export async function nextCopies(
  db: Database,
  userId: string,
  cases: 'open' | 'all',
  maxBytes: number,
): Promise<KeptCopy[]> {
  const onlyOpen = `AND caseId IN (${OPEN_CASE_IDS} UNION SELECT '${NO_CASE}')`;
  const candidates = await readWhere(
    db,
    `refusedUserId IS NOT ? ${cases === 'open' ? onlyOpen : ''}
     ORDER BY caseId,
       CASE entity WHEN 'case' THEN 1 WHEN 'reopening' THEN 2 WHEN 'outcome' THEN 3 WHEN 'note' THEN 5 ELSE 4 END,
       id, heldAt
     LIMIT ${ROWS_READ}`,
    [userId],
  );
  const copies: KeptCopy[] = [];
  let bytes = 0;
  for (const copy of candidates) {
    bytes += utf8Length(JSON.stringify(copy));
    if (copies.length > 0 && bytes > maxBytes) {
      break;
    }
    copies.push(copy);
  }
  return copies;
}

export function dropCopy({ rowid }: KeptCopy): Statement {
  return ['DELETE FROM keptCopies WHERE rowid = ?', [rowid]];
}

/** She does not offer it again until the facility or a member changes. A colleague may. */
export function holdCopyBack({ rowid }: KeptCopy, userId: string): Statement {
  return ['UPDATE keptCopies SET refusedUserId = ? WHERE rowid = ?', [userId, rowid]];
}
