import { compact } from '@lahira/domain';
import type { Database } from '@services/database';
import { toSearchText } from './caseIndex';
import { matchesChoices, tracesOf, type HistoryChoices } from './historyChoices';
import type { LocalLabour } from './localLabour';
import { readLabourOutline } from './readLabour';

export interface HistoryFilter extends HistoryChoices {
  /** Words of the name, the record number or the NIK, in any order. */
  search: string;
  admittedFrom?: string;
  admittedBefore?: string;
}

export const HISTORY_PAGE_SIZE = 15;

async function readCandidates(
  db: Database,
  filter: HistoryFilter,
  page: number,
): Promise<LocalLabour[]> {
  const { search, admittedFrom = '0000', admittedBefore = '9999' } = filter;
  const terms = search.split(/\s+/).map(toSearchText).filter(Boolean);
  const traces = tracesOf(filter).map(
    (trace) => `AND (EXISTS (SELECT 1 FROM records WHERE caseId = caseIndex.id AND (${trace}))
      OR id IN (SELECT caseId FROM outbox))`,
  );
  const rows = await db.select<{ id: string }>(
    `SELECT id FROM caseIndex INDEXED BY casesByAdmission
     WHERE admittedAt >= ? AND admittedAt < ? ${'AND instr(searchText, ?) > 0 '.repeat(terms.length)}
       AND (status = 'closed'
         OR EXISTS (SELECT 1 FROM records WHERE caseId = caseIndex.id AND entity = 'outcome')
         OR id IN (SELECT caseId FROM outbox WHERE entity = 'outcome'))
       ${traces.join(' ')}
     ORDER BY admittedAt DESC, id DESC
     LIMIT ${HISTORY_PAGE_SIZE} OFFSET ${page * HISTORY_PAGE_SIZE}`,
    [admittedFrom, admittedBefore, ...terms],
  );
  return compact(await Promise.all(rows.map(({ id }) => readLabourOutline(db, id))));
}

/** Closed and reopened cases, the latest admission first. */
export async function readHistory(
  db: Database,
  filter: HistoryFilter,
  page: number,
): Promise<LocalLabour[]> {
  if (!filter.outcome && !filter.referral && !filter.warning) {
    return readCandidates(db, filter, page);
  }

  // Not every candidate matches, so only reading from the start tells where a page begins.
  const end = (page + 1) * HISTORY_PAGE_SIZE;
  const matches: LocalLabour[] = [];
  for (let batch = 0; matches.length < end; batch += 1) {
    const candidates = await readCandidates(db, filter, batch);
    if (candidates.length === 0) {
      break;
    }
    for (const labour of candidates) {
      if (await matchesChoices(db, labour, filter)) {
        matches.push(labour);
      }
    }
  }
  return matches.slice(end - HISTORY_PAGE_SIZE, end);
}
