import { AxiosError } from 'axios';
import { z } from 'zod';
import { emptyDatabase } from '../../test/oldSqlite';
import { AppError } from './AppError';
import { describeError } from './describeError';

const NAME = 'Siti Aminah';

function httpError(request, reply = {}) {
  const config = { method: 'get', url: '/sync', ...request };
  return new AxiosError('Failed', 'ERR_BAD_RESPONSE', config, {}, { status: 502, ...reply });
}

it('lists an error and its causes by name and code', () => {
  const error = new AppError('not_shared', Object.assign(new TypeError(), { code: 'ENOSPC' }));

  expect(describeError(error).chain).toEqual(['AppError not_shared', 'TypeError ENOSPC']);
});

it('describes a failed request without its ids and query', () => {
  const error = httpError({ url: '/cases/0b9f6c1e-52aa-4c0e-9d55-3f1f6a7d8e90/audit?since=12' });

  expect(describeError(error).chain).toEqual([
    'AxiosError ERR_BAD_RESPONSE GET /cases/:id/audit HTTP 502',
  ]);
});

it('names each field that a schema refused, once', () => {
  const schema = z.object({ cases: z.object({ age: z.number() }).array() });
  const { error } = schema.safeParse({ cases: [{ age: '27' }, { age: '31' }] });

  expect(describeError(error).chain).toEqual(['ZodError invalid_type at cases.*.age']);
});

it('gives the code of an SQLite failure', async () => {
  const db = await emptyDatabase();
  const error = await db.select('SELECT * FROM missing').catch((failure) => failure);

  expect(describeError(error).chain).toEqual(['Error SQLITE_ERROR (no such table)']);
});

it('keeps the frames of a Hermes stack', () => {
  const stack = 'Error: broken\n    at save (address at index.android.bundle:1:4821)';

  expect(describeError(Object.assign(new Error('broken'), { stack })).frames).toEqual([
    'at save (address at index.android.bundle:1:4821)',
  ]);
});

it('stops following causes that go round in a circle', () => {
  const error = new Error();
  error.cause = error;

  expect(describeError(error).chain).toHaveLength(5);
});

it.each([
  ['a message', new Error(`Cannot save ${NAME}`)],
  ['a message that looks like a stack', new Error(`Note:\n    at ${NAME} (bed:3:10)`)],
  ["a cause's message", new AppError('not_saved', new Error(NAME))],
  ['an SQLite message', new Error(`UNIQUE constraint failed: ${NAME}`)],
  ["an error's name", Object.assign(new Error(), { name: NAME })],
  ["an error's code", Object.assign(new Error(), { code: NAME })],
  ['a thrown string', NAME],
  ['a thrown object', { patientName: NAME }],
  ["a request's body", httpError({ data: { email: 'siti@clinic.test' } })],
  ["a request's headers", httpError({ headers: { Authorization: 'Bearer siti' } })],
  ["a request's query", httpError({ url: '/diagnoses?q=siti', params: { q: 'siti' } })],
  ["a reply's body", httpError({}, { data: { message: NAME } })],
  ['a value that a schema refused', z.enum(['a']).safeParse(NAME).error],
  ['a key that a schema refused', z.record(z.string(), z.null()).safeParse({ [NAME]: 1 }).error],
])('leaves out a name in %s', (_, error) => {
  expect(JSON.stringify(describeError(error))).not.toMatch(/siti/i);
});
