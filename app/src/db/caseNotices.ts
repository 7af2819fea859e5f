import { caseIdOf, DAY, type PullReply } from '@lahira/domain';
import type { Database, Statement } from '@services/database';
import type { ArrivedRecord, PulledRecord } from './records';

/** A case that is off Case List, and that she may need to be told about. */
export interface CaseNotice {
  caseId: string;
  /**
   * It was closed or deleted while on her list; it took an entry after closing; or it was closed on
   * this phone before a colleague's entries had come.
   */
  kind: 'ended' | 'late' | 'unseen';
  arrivedAt: string;
}

/** A first sync brings every late entry that there ever was. */
const LATE_ENTRY_IS_NEWS_FOR = 7 * DAY;

const CLINICAL_ENTITIES = ['observation', 'medication', 'birth', 'deliveryNotes'];

/** Must run before the page's cases are indexed, while the index still says which were active. */
export function noteEndedCases({ cases = [], serverTime }: PullReply): Statement[] {
  return cases
    .filter(({ status, deleted }) => deleted || status === 'closed')
    .map(({ id }) => [
      `INSERT OR REPLACE INTO caseNotices (caseId, kind, arrivedAt)
       SELECT id, 'ended', ? FROM caseIndex WHERE id = ? AND status = 'active'`,
      [serverTime, id],
    ]);
}

function storeNotice(caseId: string, kind: CaseNotice['kind'], arrivedAt: string): Statement {
  return [
    'INSERT OR REPLACE INTO caseNotices (caseId, kind, arrivedAt) VALUES (?, ?, ?)',
    [caseId, kind, arrivedAt],
  ];
}

export function noteLateEntries(
  records: (PulledRecord & { late?: boolean; updatedAt?: string })[],
  serverTime: string,
): Statement[] {
  const since = Date.parse(serverTime) - LATE_ENTRY_IS_NEWS_FOR;
  return records
    .filter(({ late, updatedAt = serverTime }) => late === true && Date.parse(updatedAt) > since)
    .map((record) => storeNotice(caseIdOf(record), 'late', serverTime));
}

/** Must run before answered writes are dropped, while the outbox still holds the closing. */
export async function noteUnseenEntries(
  db: Database,
  records: ArrivedRecord[],
  serverTime: string,
): Promise<Statement[]> {
  const entries = records.filter(({ entity }) => CLINICAL_ENTITIES.includes(entity));
  if (entries.length === 0) {
    return [];
  }
  const writes = await db.select<{ caseId: string; entity: string; id: string }>(
    `SELECT caseId, entity, id FROM outbox
     WHERE caseId IN (SELECT caseId FROM outbox WHERE entity = 'outcome' AND state <> 'denied')`,
  );
  return entries
    .filter(({ record }) => writes.some(({ caseId }) => caseId === caseIdOf(record)))
    .filter(
      ({ entity, record }) => !writes.some((own) => own.entity === entity && own.id === record.id),
    )
    .map(({ record }) => storeNotice(caseIdOf(record), 'unseen', serverTime));
}

/** Those about entries first, then the newest. */
export function readCaseNotices(db: Database): Promise<CaseNotice[]> {
  return db.select<CaseNotice>(
    `SELECT caseId, kind, arrivedAt FROM caseNotices
     ORDER BY CASE kind WHEN 'unseen' THEN 1 WHEN 'late' THEN 2 ELSE 3 END, arrivedAt DESC`,
  );
}

export function removeCaseNotice(db: Database, { caseId, kind }: CaseNotice): Promise<void> {
  return db.batch([['DELETE FROM caseNotices WHERE caseId = ? AND kind = ?', [caseId, kind]]]);
}
