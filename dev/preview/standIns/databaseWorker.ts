import { sqlJsDatabase } from '@lahira/app/test/sqlJsDatabase';
import { del, get, keys, set } from 'idb-keyval';
import initSqlJs, { type Database as SqlJs } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { Statement } from '@services/database';

export type Call =
  | { name: 'list' }
  | { name: 'open' | 'remove'; file: string }
  | { name: 'rename'; file: string; newFile: string }
  | { name: 'select'; file: string; sql: string; params?: string[] }
  | { name: 'batch'; file: string; statements: Statement[] };

export type Answer<Result> = { result: Result } | { error: unknown };

const loading = initSqlJs({ locateFile: () => wasmUrl });
const opened = new Map<string, SqlJs>();

function sqliteOf(file: string): SqlJs {
  const sqlite = opened.get(file);
  if (!sqlite) {
    throw new Error('The database has been removed.');
  }
  return sqlite;
}

async function run(call: Call): Promise<unknown> {
  switch (call.name) {
    case 'list':
      return keys();
    case 'open':
      opened.set(call.file, new (await loading).Database(await get(call.file)));
      return undefined;
    case 'select':
      return sqlJsDatabase(sqliteOf(call.file)).select(call.sql, call.params);
    case 'batch':
      await sqlJsDatabase(sqliteOf(call.file)).batch(call.statements);
      return set(call.file, sqliteOf(call.file).export());
    case 'rename':
      await set(call.newFile, await get(call.file));
      return run({ name: 'remove', file: call.file });
    case 'remove':
      opened.delete(call.file);
      return del(call.file);
  }
}

addEventListener('message', ({ data }: MessageEvent<Call>) =>
  run(data).then(
    (result) => postMessage({ result }),
    (error) => postMessage({ error }),
  ),
);
