import { createLimiter } from './createLimiter';

const forEver = () => new Promise(() => {});

it('refuses a task whose turn does not come in time', async () => {
  const limit = createLimiter(1, 10);
  limit('melati', forEver);

  await expect(limit('melati', async () => 'done')).rejects.toMatchObject({ code: 'unavailable' });
});

it('passes the turn on when a task fails', async () => {
  const limit = createLimiter(1, 10_000);

  const [, second] = await Promise.allSettled([
    limit('melati', () => Promise.reject(new Error('failed'))),
    limit('melati', async () => 'done'),
  ]);

  expect(second).toEqual({ status: 'fulfilled', value: 'done' });
});
