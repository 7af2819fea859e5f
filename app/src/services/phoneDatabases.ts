import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import SQLite, {
  type Connection,
  type OnFailure,
  type ResultSet,
} from 'react-native-sqlite-storage';
import { createQueue } from '@utils/createQueue';
import type { Databases, SqlValue, Statement } from './database';

/** On iOS this is the one folder that the driver keeps out of backups. */
const location = 'default';

/** Where the driver keeps that location's files. It has no call that lists or renames them. */
const FOLDER =
  Platform.OS === 'ios'
    ? `${RNFS.LibraryDirectoryPath}/LocalDatabase`
    : `${RNFS.DocumentDirectoryPath}/../databases`;

const openNames = new Set<string>();

/** One call at a time, so that nothing runs inside another call's transaction. */
const enqueue = createQueue();

export const phoneDatabases: Databases = {
  async open(name) {
    const connection = await enqueue(async () => {
      const opened = await connect(name);
      openNames.add(name);
      return opened;
    });
    return {
      select: <Row>(sql: string, params: string[] = []) =>
        enqueue(() => {
          requireOpen(name);
          return query<Row>(connection, sql, params);
        }),
      batch: (statements) =>
        enqueue(() => {
          requireOpen(name);
          return runInTransaction(connection, statements);
        }),
    };
  },

  async list() {
    const files = (await RNFS.exists(FOLDER)) ? await RNFS.readDir(FOLDER) : [];
    return files.map(({ name }) => name);
  },

  rename: (name, newName) =>
    enqueue(async () => {
      openNames.delete(name);
      const connection = await connect(name);
      // The write-ahead log stays behind. Closing empties it too, but would not report a full disk.
      await query(connection, 'PRAGMA wal_checkpoint(TRUNCATE)', []);
      await close(connection);
      await RNFS.moveFile(`${FOLDER}/${name}`, `${FOLDER}/${newName}`);
    }),

  remove: (name) =>
    enqueue(async () => {
      openNames.delete(name);
      const connection = await connect(name);
      // Deleting alone would leave records behind in the write-ahead log on iOS.
      await close(connection);
      await promisify<void>((done, fail) => SQLite.deleteDatabase({ name, location }, done, fail));
    }),
};

/**
 * The driver's `sqlBatch` carries on after a failed statement. A full disk ends the transaction, so
 * each statement after it would be committed by itself.
 */
async function runInTransaction(connection: Connection, statements: Statement[]): Promise<void> {
  try {
    await query(connection, 'BEGIN', []);
    for (const [sql, params] of statements) {
      await query(connection, sql, params);
    }
    await query(connection, 'COMMIT', []);
  } catch (error) {
    // This fails if SQLite has already rolled back, and must not hide the reason.
    await Promise.allSettled([query(connection, 'ROLLBACK', [])]);
    throw error;
  }
}

function connect(name: string): Promise<Connection> {
  return promisify((done, fail) => SQLite.openDatabase({ name, location }, done, fail));
}

function close(connection: Connection): Promise<void> {
  return promisify((done, fail) => connection.close(done, fail));
}

async function query<Row>(connection: Connection, sql: string, params: SqlValue[]): Promise<Row[]> {
  const result = await promisify<ResultSet<Row>>((done, fail) =>
    connection.executeSql(sql, params, done, fail),
  );
  return result.rows.raw();
}

/** The driver would hold the call unanswered, then run it on the next database of that name. */
function requireOpen(name: string): void {
  if (!openNames.has(name)) {
    throw new Error('The database has been removed.');
  }
}

/** The driver's own promises hide a failed open, and reject with things that are not Errors. */
function promisify<Result>(
  call: (done: (result: Result) => void, fail: OnFailure) => void,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    call(resolve, (failure) =>
      reject(new Error(typeof failure === 'object' ? failure.message : failure)),
    );
  });
}
