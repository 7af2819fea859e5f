import type { SqlValue, Statement } from '@services/database';
import { chunksOf } from '@utils/chunksOf';

/** SQLite's limit on the parameters of one statement, before version 3.32. */
const MOST_PARAMETERS = 999;

/** Many rows to a statement, because on a phone each statement is a call to native code. */
export function insertRows(
  table: string,
  rows: Record<string, SqlValue>[],
  ifStored: 'REPLACE' | 'IGNORE',
): Statement[] {
  const [first] = rows;
  if (!first) {
    return [];
  }
  const columns = Object.keys(first);
  const placeholders = `(${columns.map(() => '?').join()})`;
  const rowsPerStatement = Math.floor(MOST_PARAMETERS / columns.length);

  return chunksOf(rows, rowsPerStatement).map((chunk) => [
    `INSERT OR ${ifStored} INTO ${table} (${columns.join()}) VALUES ${chunk.map(() => placeholders).join()}`,
    chunk.flatMap((row) => columns.map((column) => row[column] ?? null)),
  ]);
}
