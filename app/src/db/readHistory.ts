import type { Database } from '@services/database';
import { toSearchText } from './caseIndex';
import type { LocalLabour } from './localLabour';
import { readLabourOutline } from './readLabour';
import { IS_UNSYNCED } from './readOutbox';

export interface HistoryFilter {
  /** Words of the name or the record number, in any order. */
  search: string;
  admittedFrom?: string;
  admittedBefore?: string;
}

export const HISTORY_PAGE_SIZE = 15;

/** Closed and reopened cases, the latest admission first. */
export async function readHistory(
  db: Database,
  filter: HistoryFilter,
  page: number,
): Promise<LocalLabour[]> {
  const { search, admittedFrom = '0000', admittedBefore = '9999' } = filter;
  const terms = search.split(/\s+/).map(toSearchText).filter(Boolean);
  const rows = await db.select<{ id: string }>(
    `SELECT id FROM caseIndex INDEXED BY casesByAdmission
     WHERE admittedAt >= ? AND admittedAt < ? ${'AND instr(searchText, ?) > 0 '.repeat(terms.length)}
       AND (status = 'closed'
         OR EXISTS (SELECT 1 FROM records WHERE caseId = caseIndex.id AND entity = 'outcome')
         OR id IN (SELECT caseId FROM outbox WHERE entity = 'outcome' AND ${IS_UNSYNCED}))
     ORDER BY admittedAt DESC, id DESC
     LIMIT ${HISTORY_PAGE_SIZE} OFFSET ${page * HISTORY_PAGE_SIZE}`,
    [admittedFrom, admittedBefore, ...terms],
  );
  const labours = await Promise.all(rows.map(({ id }) => readLabourOutline(db, id)));
  return labours.filter((labour) => labour !== undefined);
}
