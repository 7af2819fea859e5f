import { NativeModules } from 'react-native';
import initSqlJs from 'sql.js';

const files = new Map();
NativeModules.RNFSManager = {
  RNFSLibraryDirectoryPath: '/Library',
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  exists: async (path) => path === '/Library/LocalDatabase',
  readDir: async () => [...files.keys()].map((name) => ({ name })),
  async moveFile(fromPath, toPath) {
    const [from, to] = [fromPath, toPath].map((path) =>
      path.replace('/Library/LocalDatabase/', ''),
    );
    files.set(to, files.get(from));
    files.delete(from);
  },
};
const { phoneDatabases } = require('./phoneDatabases');

const connected = new Set();
const ADD = 'INSERT INTO readings VALUES (?, ?)';
let database;

/** Like the native modules, this runs every statement and reports each failure apart. */
function run(file, { sql, params }) {
  try {
    const rows = [];
    file.each(sql, params, (row) => rows.push(row));
    return { type: 'success', result: { rows } };
  } catch ({ message }) {
    return { type: 'error', result: { message } };
  }
}

beforeAll(async () => {
  const { Database } = await initSqlJs();
  NativeModules.SQLite = {
    open: jest.fn(({ name }, done) => {
      files.set(name, files.get(name) ?? new Database());
      connected.add(name);
      setTimeout(done);
    }),
    backgroundExecuteSqlBatch({ dbargs, executes }, done) {
      setTimeout(() => done(executes.map((each) => run(files.get(dbargs.dbname), each))), 5);
    },
    close({ path }, done) {
      connected.delete(path);
      setTimeout(done);
    },
    delete({ path }, done) {
      files.delete(path);
      setTimeout(done);
    },
  };
});

beforeEach(async () => {
  database = await phoneDatabases.open('test.db');
  await database.batch([['CREATE TABLE readings (id TEXT PRIMARY KEY, value REAL)', []]]);
});

afterEach(() => phoneDatabases.remove('test.db'));

it('reads back the text, numbers and nulls of a batch', async () => {
  await database.batch([
    [ADD, ['a', 36.8]],
    [ADD, ['b', null]],
  ]);

  expect(await database.select('SELECT * FROM readings')).toEqual([
    { id: 'a', value: 36.8 },
    { id: 'b', value: null },
  ]);
});

it('binds the parameters of a query', async () => {
  expect(await database.select('SELECT ? AS name', ['Sari'])).toEqual([{ name: 'Sari' }]);
});

it('keeps nothing from a batch in which one statement fails', async () => {
  const batch = database.batch([
    [ADD, ['a', 1]],
    [ADD, ['a', 2]],
    [ADD, ['b', 3]],
  ]);
  await Promise.allSettled([batch]);

  expect(await database.select('SELECT * FROM readings')).toEqual([]);
});

describe('on a full disk', () => {
  const overflow = () =>
    database.batch([
      [ADD, ['a', 1]],
      [ADD, ['b'.repeat(100_000), 2]],
      [ADD, ['c', 3]],
    ]);

  beforeEach(() => database.select('PRAGMA max_page_count = 5'));

  it('keeps nothing from a batch, not even the statements that would fit', async () => {
    await Promise.allSettled([overflow()]);

    expect(await database.select('SELECT id FROM readings')).toEqual([]);
  });

  it('gives the full disk as the reason', async () => {
    await expect(overflow()).rejects.toThrow('database or disk is full');
  });

  it('takes the next batch that fits', async () => {
    await Promise.allSettled([overflow(), database.batch([[ADD, ['d', 4]]])]);

    expect(await database.select('SELECT id FROM readings')).toEqual([{ id: 'd' }]);
  });
});

it('keeps nothing from a batch whose commit fails', async () => {
  await database.select('PRAGMA foreign_keys = ON');
  await database.select(
    'CREATE TABLE marks (id REFERENCES readings DEFERRABLE INITIALLY DEFERRED)',
  );

  await Promise.allSettled([database.batch([["INSERT INTO marks VALUES ('missing')", []]])]);

  expect(await database.select('SELECT id FROM marks')).toEqual([]);
});

it('never shows a query half of a batch', async () => {
  database.batch([
    [ADD, ['a', 1]],
    [ADD, ['b', 2]],
  ]);

  expect(await database.select('SELECT id FROM readings')).toHaveLength(2);
});

it('rejects a failed batch with an Error that gives the reason', async () => {
  const batch = database.batch([['DELETE FROM missing', []]]);

  await expect(batch).rejects.toStrictEqual(new Error('no such table: missing'));
});

it('rejects a failed query with an Error that gives the reason', async () => {
  const query = database.select('SELECT * FROM missing');

  await expect(query).rejects.toStrictEqual(new Error('no such table: missing'));
});

it('rejects when the file cannot be opened', async () => {
  NativeModules.SQLite.open.mockImplementationOnce((_file, _done, fail) => setTimeout(fail));

  await expect(phoneDatabases.open('broken')).rejects.toThrow('Could not open database');
});

it('keeps the file in the folder that iOS does not back up', () => {
  expect(NativeModules.SQLite.open.mock.lastCall[0].dblocation).toBe('nosync');
});

it('gives the same records when it is opened again', async () => {
  await database.batch([[ADD, ['a', 1]]]);

  const again = await phoneDatabases.open('test.db');

  expect(await again.select('SELECT id FROM readings')).toEqual([{ id: 'a' }]);
});

describe('renaming a database', () => {
  beforeEach(async () => {
    await database.batch([[ADD, ['a', 1]]]);
    await phoneDatabases.rename('test.db', 'renamed.db');
  });
  afterEach(() => phoneDatabases.remove('renamed.db'));

  it('closes it', () => {
    expect(connected.has('test.db')).toBe(false);
  });

  it('keeps its records under the new name', async () => {
    const renamed = await phoneDatabases.open('renamed.db');

    expect(await renamed.select('SELECT id FROM readings')).toEqual([{ id: 'a' }]);
  });
});

describe('removing a database', () => {
  it('closes it', async () => {
    await phoneDatabases.remove('test.db');

    expect(connected.has('test.db')).toBe(false);
  });

  it('deletes its file even while a write is under way', async () => {
    await Promise.all([database.batch([[ADD, ['a', 1]]]), phoneDatabases.remove('test.db')]);

    expect(files.has('test.db')).toBe(false);
  });

  it('makes a later write fail instead of waiting for ever', async () => {
    await phoneDatabases.remove('test.db');

    await expect(database.batch([[ADD, ['a', 1]]])).rejects.toThrow('removed');
  });
});

it('lists a database that was opened', async () => {
  await phoneDatabases.open('other.db');

  expect(await phoneDatabases.list()).toContain('other.db');
});
