import { sqlJsDatabase } from '@lahira/app/test/sqlJsDatabase';
import { del, get, keys, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { Databases } from '@services/database';

/** SQLite that survives a reload: its file goes into IndexedDB after every batch. */
export function browserDatabases(keyPrefix: string): Databases {
  const loading = initSqlJs({ locateFile: () => wasmUrl });
  return {
    async open(name) {
      const file = `${keyPrefix}/${name}`;
      const sqlite = new (await loading).Database(await get(file));
      const { select, batch } = sqlJsDatabase(sqlite);
      return {
        select,
        batch: (statements) => batch(statements).then(() => set(file, sqlite.export())),
      };
    },
    async list() {
      const folder = `${keyPrefix}/`;
      const files = (await keys<string>()).filter((file) => file.startsWith(folder));
      return files.map((file) => file.slice(folder.length));
    },
    remove: (name) => del(`${keyPrefix}/${name}`),
  };
}
