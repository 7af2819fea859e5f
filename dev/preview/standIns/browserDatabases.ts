import { sqlJsDatabase } from '@lahira/app/test/sqlJsDatabase';
import { del, get, keys, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { Databases } from '@services/database';

/** SQLite that survives a reload: its file goes into IndexedDB after every batch. */
export function browserDatabases(keyPrefix: string): Databases {
  const loading = initSqlJs({ locateFile: () => wasmUrl });
  const folder = `${keyPrefix}/`;
  return {
    async open(name) {
      const file = folder + name;
      const sqlite = new (await loading).Database(await get(file));
      const { select, batch } = sqlJsDatabase(sqlite);
      return {
        select,
        batch: (statements) => batch(statements).then(() => set(file, sqlite.export())),
      };
    },
    async list() {
      const files = (await keys<string>()).filter((file) => file.startsWith(folder));
      return files.map((file) => file.slice(folder.length));
    },
    async rename(name, newName) {
      await set(folder + newName, await get(folder + name));
      await del(folder + name);
    },
    remove: (name) => del(folder + name),
  };
}
