import { caseIdOf, type PullReply } from '@lahira/domain';
import type { Database } from '@services/database';
import { indexCase } from './caseIndex';
import { noteEndedCases, noteLateEntries } from './caseNotices';
import { casesToIndex } from './casesToIndex';
import { storeFacility } from './facility';
import { storeMember } from './members';
import { markAnsweredAsSent, requeueEarlyWrites } from './outbox';
import { caseIdsWithWrites } from './readOutbox';
import { entityOfList, storeRecord, type PulledRecord } from './records';
import { dropSettledConflicts } from './resolveConflict';

/** The records of every list in the page, also of a list that only a newer release knows. */
function recordsIn({ members, ...page }: PullReply): { entity: string; record: PulledRecord }[] {
  const lists = Object.entries(page).filter(([, value]) => Array.isArray(value));
  return lists.flatMap(([list, records]) =>
    (records as PulledRecord[]).map((record) => ({ entity: entityOfList(list), record })),
  );
}

/** Stores a page of a pull, whole or not at all, and gives the ids of the cases that changed. */
export async function storePage(db: Database, page: PullReply): Promise<string[]> {
  const records = recordsIn(page);
  const arrived = new Set(records.map(({ record }) => caseIdOf(record)));
  // Only after the last page is every answered write's record sure to be here.
  const answered = page.hasMore ? [] : await caseIdsWithWrites(db, 'answered');

  const statements = [
    ...records.map(({ entity, record }) => storeRecord(entity, record)),
    ...noteEndedCases(page),
    ...noteLateEntries(
      records.map(({ record }) => record),
      page.serverTime,
    ),
    ...(await casesToIndex(db, page, records)).map(indexCase),
    ...(page.members ?? []).map(storeMember),
    ...(page.facility ? [storeFacility(page.facility)] : []),
    ...(answered.length > 0 ? markAnsweredAsSent(page.serverTime) : []),
    ...(await requeueEarlyWrites(db, arrived)),
  ];
  if (statements.length > 0) {
    await db.batch(statements);
  }
  const changed = [...new Set([...arrived, ...answered])];
  if (changed.length > 0 && !page.hasMore) {
    await dropSettledConflicts(db, changed);
  }
  return changed;
}
