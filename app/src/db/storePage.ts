import { caseIdOf, type PullReply } from '@lahira/domain';
import type { Database } from '@services/database';
import { indexCase } from './caseIndex';
import { noteEndedCases, noteLateEntries, noteUnseenEntries } from './caseNotices';
import { casesToIndex } from './casesToIndex';
import { compareMembersWithKept, compareWithKept } from './compareWithKept';
import { storeFacility } from './facility';
import { storeMember } from './members';
import { dropAnswered, requeueEarlyWrites } from './outbox';
import { caseIdsWithWrites, keepLatestCopyInConflicts } from './readOutbox';
import { entityOfList, storeRecords, type ArrivedRecord, type PulledRecord } from './records';
import { dropEmptyConflicts } from './resolveConflict';

/** The records of every list in the page, also of a list that only a newer release knows. */
function recordsIn({ members, ...page }: PullReply): ArrivedRecord[] {
  const lists = Object.entries(page).filter(([, value]) => Array.isArray(value));
  return lists.flatMap(([list, records]) =>
    (records as PulledRecord[]).map((record) => ({ entity: entityOfList(list), record })),
  );
}

/** Stores a page of a pull, whole or not at all, and gives the ids of the cases that changed. */
export async function storePage(db: Database, pulled: PullReply): Promise<string[]> {
  const { records, statements: keptChanges } = await compareWithKept(db, recordsIn(pulled));
  const taken = new Set(records.map(({ record }) => record));
  const page = { ...pulled, cases: pulled.cases?.filter((caseRecord) => taken.has(caseRecord)) };
  const arrived = new Set(records.map(({ record }) => caseIdOf(record)));
  // Only after the last page is every answered write's record sure to be here.
  const answered = page.hasMore ? [] : await caseIdsWithWrites(db, 'answered');

  const statements = [
    ...keptChanges,
    ...compareMembersWithKept(page),
    ...storeRecords(records.map((each) => ({ ...each, pulledAt: page.serverTime }))),
    ...noteEndedCases(page),
    ...noteLateEntries(
      records.map(({ record }) => record),
      page.serverTime,
    ),
    ...(await noteUnseenEntries(db, records, page.serverTime)),
    ...(await casesToIndex(db, page, records)).map(indexCase),
    ...(page.members ?? []).map(storeMember),
    ...(page.facility ? [storeFacility(page.facility)] : []),
    ...(answered.length > 0 ? [keepLatestCopyInConflicts(), dropAnswered()] : []),
    ...(await requeueEarlyWrites(db, arrived)),
  ];
  if (statements.length > 0) {
    await db.batch(statements);
  }
  const changed = [...new Set([...arrived, ...answered])];
  if (changed.length > 0 && !page.hasMore) {
    await dropEmptyConflicts(db, changed);
  }
  return changed;
}
