import { randomUUID } from 'node:crypto';
import { toIso } from '@lahira/domain';
import { startApi, type TestApi } from './startApi';

/** One API for the test file, with its clock put right before each test. */
export function apiForTests(options?) {
  const api = {} as TestApi;
  beforeAll(async () => Object.assign(api, await startApi(options)));
  beforeEach(() => {
    api.clock.ahead = 0;
  });
  afterAll(() => api.stop());
  return api;
}

export async function call({ url }, request, body?, headers = {}) {
  const [method, path] = request.split(' ');
  const response = await fetch(url + path, {
    method,
    headers: { ...(body && { 'content-type': 'application/json' }), ...headers },
    body: body && JSON.stringify(body),
  });
  return {
    status: response.status,
    headers: response.headers,
    body: response.status === 204 ? undefined : await response.json(),
  };
}

export const newEmail = () => `${randomUUID()}@clinic.test`;

export async function signIn(api, email = newEmail()) {
  await call(api, 'POST /auth/code', { email });
  const { body: session } = await call(api, 'POST /auth/verify', {
    email,
    code: api.inbox.codeFor(email),
  });
  const caller = {
    ...session,
    email,
    call: (request, body?, headers?) =>
      call(api, request, body, { authorization: `Bearer ${caller.accessToken}`, ...headers }),
    push: async (...writes) =>
      (await caller.call('POST /sync', { sentAt: toIso(Date.now()), writes })).body.results,
    pull: async (since = '') => (await caller.call(`GET /sync?since=${since}`)).body,
  };
  return caller;
}

export const NEW_FACILITY = {
  name: 'Sari',
  facility: { name: 'Puskesmas Melati', type: 'health_centre', timeZone: 'Asia/Jakarta' },
};

export async function newCoordinator(api) {
  const caller = await signIn(api);
  return Object.assign(caller, (await caller.call('POST /facility', NEW_FACILITY)).body);
}

export async function newColleague(api, { facility }) {
  const caller = await signIn(api);
  const joined = await caller.call('POST /facility/join', {
    name: 'Dewi',
    joinCode: facility.joinCode,
  });
  return Object.assign(caller, joined.body);
}
