import { caseIdOf, groupBy, type Case, type PullReply } from '@lahira/domain';
import type { Database } from '@services/database';
import { isIndexed } from './caseIndex';
import type { ArrivedRecord } from './records';

/** How many of the case's records the phone has once these are stored. No rule reads a note. */
async function countWith(db: Database, caseId: string, arrived: ArrivedRecord[]): Promise<number> {
  const stored = await db.select<{ entity: string; id: string }>(
    'SELECT entity, id FROM records WHERE caseId = ?',
    [caseId],
  );
  const keys = [...stored, ...arrived.map(({ entity, record }) => ({ entity, id: record.id }))]
    .filter(({ entity }) => entity !== 'note')
    .map(({ entity, id }) => `${entity} ${id}`);
  return new Set(keys).size;
}

async function storedCase(db: Database, caseId: string): Promise<Case[]> {
  const rows = await db.select<{ record: string }>(
    "SELECT record FROM records WHERE caseId = ? AND entity = 'case'",
    [caseId],
  );
  return rows.map(({ record }) => JSON.parse(record));
}

/**
 * Lists and reminders find cases through the index. A case that is new to the phone stays out of it
 * until all of its records are here, because a part of a labour would be misjudged.
 */
export async function casesToIndex(
  db: Database,
  { cases = [], caseSizes = {} }: PullReply,
  records: ArrivedRecord[],
): Promise<Case[]> {
  const toIndex: Case[] = [];
  for (const [caseId, arrived] of groupBy(records, ({ record }) => caseIdOf(record))) {
    const onPage = cases.filter(({ id }) => id === caseId);
    const size = caseSizes[caseId];
    if (await isIndexed(db, caseId)) {
      toIndex.push(...onPage);
    } else if (size === undefined || (await countWith(db, caseId, arrived)) >= size) {
      toIndex.push(...(onPage.length > 0 ? onPage : await storedCase(db, caseId)));
    }
  }
  return toIndex;
}
