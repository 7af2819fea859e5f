import { caseIdOf, DAY, type PullReply } from '@lahira/domain';
import type { Database, Statement } from '@services/database';
import type { PulledRecord } from './records';

/** A case that is off Case List, and that she may need to be told about. */
export interface CaseNotice {
  caseId: string;
  /** It was closed or deleted while on her list, or it took an entry after closing. */
  kind: 'ended' | 'late';
  arrivedAt: string;
}

/** A first sync brings every late entry that there ever was. */
const LATE_ENTRY_IS_NEWS_FOR = 7 * DAY;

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

export function noteLateEntries(
  records: (PulledRecord & { late?: boolean; updatedAt?: string })[],
  serverTime: string,
): Statement[] {
  const since = Date.parse(serverTime) - LATE_ENTRY_IS_NEWS_FOR;
  return records
    .filter(({ late, updatedAt = serverTime }) => late === true && Date.parse(updatedAt) > since)
    .map((record) => [
      "INSERT OR REPLACE INTO caseNotices (caseId, kind, arrivedAt) VALUES (?, 'late', ?)",
      [caseIdOf(record), serverTime],
    ]);
}

/** Those about late entries first, then the newest. */
export function readCaseNotices(db: Database): Promise<CaseNotice[]> {
  return db.select<CaseNotice>(
    'SELECT caseId, kind, arrivedAt FROM caseNotices ORDER BY kind DESC, arrivedAt DESC',
  );
}

export function removeCaseNotice(db: Database, { caseId, kind }: CaseNotice): Promise<void> {
  return db.batch([['DELETE FROM caseNotices WHERE caseId = ? AND kind = ?', [caseId, kind]]]);
}
