import type { Database, SqlValue } from '@services/database';
import { insertRows } from './insertRows';

const ROWS_PER_BATCH = 500;

/** Copies the rows that `to` lacks, in order. It can be run again after an interruption. */
export async function copyTable(table: string, from: Database, to: Database): Promise<void> {
  let lastPosition = 0;
  while (true) {
    // The outbox's own `position` is its rowid. It is left out, so copied writes join the end.
    const rows = await from.select<{ position: number } & Record<string, SqlValue>>(
      `SELECT rowid AS position, * FROM ${table}
       WHERE rowid > ${lastPosition} ORDER BY rowid LIMIT ${ROWS_PER_BATCH}`,
    );
    const last = rows.at(-1);
    if (!last) {
      return;
    }
    const copies = rows.map(({ position, ...row }) => row);
    await to.batch(insertRows(table, copies, 'IGNORE'));
    lastPosition = last.position;
  }
}
