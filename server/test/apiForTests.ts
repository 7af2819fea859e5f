import { startApi, type TestApi } from './startApi';

/** One API for the test file, with its clock reset before each test. */
export function apiForTests(options?) {
  const api = {} as TestApi;
  beforeAll(async () => Object.assign(api, await startApi(options)));
  beforeEach(() => {
    api.clock.ahead = 0;
  });
  afterAll(() => api.stop());
  return api;
}
