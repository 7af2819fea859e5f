import { PUSH_LIMITS } from '@lahira/domain';
import { sql } from 'kysely';
import { apiForTests } from '../test/apiForTests';
import { call, newCoordinator } from '../test/callers';
import { startApi } from '../test/startApi';
import { admit, observe } from '../test/writes';

const logLines = [];
const api = apiForTests({ log: { write: (line) => logLines.push(line) } });

it('is healthy while the database answers', async () => {
  expect((await call(api, 'GET /health')).status).toBe(200);
});

it('tells clients to use TLS, to trust the content type and to cache nothing', async () => {
  const { headers } = await call(api, 'GET /sync');

  expect(Object.fromEntries(headers)).toMatchObject({
    'strict-transport-security': 'max-age=31536000',
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
});

it.each([
  'POST /sync',
  'GET /sync',
  'POST /facility',
  'GET /facility/members',
  'GET /facility/report',
  'GET /cases/1/audit',
  'GET /diagnoses',
])('answers %s without a token 401, before it looks at the request', async (request) => {
  expect((await call(api, request)).status).toBe(401);
});

it('compresses a pull', async () => {
  const sari = await newCoordinator(api);
  const newCase = admit();
  await sari.push(newCase, observe(newCase.id));

  expect((await sari.call('GET /sync')).headers.get('content-encoding')).toBe('gzip');
});

it('searches the bundled diagnoses', async () => {
  const { body } = await (await newCoordinator(api)).call('GET /diagnoses?q=locked+twins');

  expect(body).toMatchObject([{ code: 'O66.1', title: 'Obstructed labour due to locked twins' }]);
});

it.each([
  ['broken JSON', '/auth/code', '{', 'invalid_request'],
  ['a body past the limit', '/auth/code', ' '.repeat(PUSH_LIMITS.bytes + 1), 'too_large'],
  ['an unknown path', '/nowhere', '{}', 'not_found'],
])('answers %s with a code and a message', async (_, url, body, code) => {
  const reply = await fetch(api.url + url, {
    method: 'POST',
    body,
    headers: { 'content-type': 'application/json' },
  });

  expect(await reply.json()).toEqual({ code, message: expect.any(String) });
});

it('refuses requests past the rate limit', async () => {
  const strict = await startApi({ requestsPerMinute: 1 });
  await call(strict, 'GET /health');

  const reply = await call(strict, 'GET /health').finally(strict.stop);

  expect(reply).toMatchObject({ status: 429, body: { code: 'too_many_requests' } });
});

it('logs a search without what was searched for', async () => {
  await (await newCoordinator(api)).call('GET /diagnoses?q=sifilis');

  expect(logLines.filter((line) => line.includes('/diagnoses')).at(-1)).not.toContain('sifilis');
});

it('logs a database error without the row that caused it', async () => {
  await sql`alter table records add constraint fault check (record->>'bed' <> 'x')`.execute(api.db);

  await (await newCoordinator(api)).push(admit({ patientName: 'Rahasia', bed: 'x' }));

  expect(logLines.find((line) => line.includes('check constraint'))).not.toMatch(
    /Rahasia|Failing row/,
  );
});
