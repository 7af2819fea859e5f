import SQLite, {
  type Connection,
  type OnFailure,
  type ResultSet,
} from 'react-native-sqlite-storage';
import type { Databases } from './database';

/** On iOS this is the one folder that the driver keeps out of backups. */
const location = 'default';

const openNames = new Set<string>();

export const phoneDatabases: Databases = {
  async open(name) {
    const connection = await connect(name);
    openNames.add(name);
    return {
      async select<Row>(sql: string, params: string[] = []) {
        requireOpen(name);
        return query<Row>(connection, sql, params);
      },
      async batch(statements) {
        requireOpen(name);
        await promisify<void>((done, fail) => connection.sqlBatch(statements, done, fail));
      },
    };
  },

  async remove(name) {
    openNames.delete(name);
    const connection = await connect(name);
    // The driver refuses to close while busy. It works in order, so this waits for earlier calls.
    await query(connection, 'SELECT 1', []);
    // Deleting alone would leave records behind in the write-ahead log on iOS.
    await promisify<void>((done, fail) => connection.close(done, fail));
    await promisify<void>((done, fail) => SQLite.deleteDatabase({ name, location }, done, fail));
  },
};

function connect(name: string): Promise<Connection> {
  return promisify((done, fail) => SQLite.openDatabase({ name, location }, done, fail));
}

async function query<Row>(connection: Connection, sql: string, params: string[]): Promise<Row[]> {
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
