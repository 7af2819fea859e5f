import type { Databases } from '@services/database';
import { createQueue } from '@utils/createQueue';
import type { Answer, Call } from './databaseWorker';

/**
 * SQLite that works off the screens' thread, one call at a time, as a phone's does. It survives a
 * reload, since a batch ends only once its file is in IndexedDB.
 */
export function browserDatabases(keyPrefix: string): Databases {
  const worker = new Worker(new URL('./databaseWorker.ts', import.meta.url), { type: 'module' });
  const enqueue = createQueue();
  const folder = `${keyPrefix}/`;

  function send<Result>(call: Call): Promise<Result> {
    return new Promise((resolve, reject) => {
      worker.onmessage = ({ data }: MessageEvent<Answer<Result>>) =>
        'error' in data ? reject(data.error) : resolve(data.result);
      worker.onerror = () => reject(new Error('The database worker failed.'));
      worker.postMessage(call);
    });
  }
  const ask = <Result>(call: Call) => enqueue(() => send<Result>(call));

  return {
    async open(name) {
      const file = folder + name;
      await ask({ name: 'open', file });
      return {
        select: (sql, params) => ask({ name: 'select', file, sql, params }),
        batch: (statements) => ask({ name: 'batch', file, statements }),
      };
    },
    async list() {
      const files = await ask<string[]>({ name: 'list' });
      return files
        .filter((file) => file.startsWith(folder))
        .map((file) => file.slice(folder.length));
    },
    rename: (name, newName) =>
      ask({ name: 'rename', file: folder + name, newFile: folder + newName }),
    remove: (name) => ask({ name: 'remove', file: folder + name }),
  };
}
