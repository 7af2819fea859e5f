import { compact, compareText, groupBy, type Birth, type Referral } from '@lahira/domain';
import type { Database } from '@services/database';

/** Only the latest cases are searched, since the phone's SQLite cannot index JSON. */
const CASES_SEARCHED = 500;
const MAX_OFFERED = 4;

/** Where the facility last sent a woman or a baby, the latest first. Her unsent referrals count. */
export async function readRecentDestinations(db: Database): Promise<string[]> {
  const unsent = await db.select<{ id: string; record: string }>(
    `SELECT id, copy AS record FROM outbox
     WHERE entity IN ('referral', 'birth') AND state IN ('pending', 'answered') ORDER BY position`,
  );
  const stored = await db.select<{ id: string; record: string }>(
    `SELECT id, record FROM records
     WHERE caseId IN (SELECT id FROM caseIndex ORDER BY admittedAt DESC LIMIT ${CASES_SEARCHED})
     AND entity IN ('referral', 'birth') AND record LIKE '%"destination":%'`,
  );
  const current = new Map<string, Referral | Birth>(
    [...stored, ...unsent].map(({ id, record }) => [id, JSON.parse(record)]),
  );
  const newestFirst = [...current.values()].sort((a, b) => compareText(b.updatedAt, a.updatedAt));
  const spellings = groupBy(compact(newestFirst.map(({ destination }) => destination)), (name) =>
    name.toLowerCase(),
  );
  return [...spellings.values()].slice(0, MAX_OFFERED).map(([latest]) => latest);
}
