import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { toIso } from '@lahira/domain';
import { apiForTests } from '../test/apiForTests';
import { call, newCoordinator } from '../test/callers';
import { spawnServer, startApiProcess } from '../test/startApiProcess';
import { whileAPushWaits } from '../test/whileAPushWaits';
import { admit } from '../test/writes';

const api = apiForTests();

it('refuses to start, and names each setting that is missing or wrong', async () => {
  const child = spawnServer({ DATABASE_URL: api.database.url, JWT_SECRET: 'short' });

  const [complaint, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'exit')]);

  expect([exitCode, complaint]).toEqual([
    1,
    'Lahira cannot start: SMTP_URL is not set; MAIL_FROM is not set; JWT_SECRET must have at least 32 characters\n',
  ]);
});

it('finishes a push that is under way before it shuts down', async () => {
  const { accessToken } = await newCoordinator(api);
  const second = await startApiProcess(api);
  const push = () =>
    call(
      second,
      'POST /sync',
      { sentAt: toIso(Date.now()), writes: [admit()] },
      { authorization: `Bearer ${accessToken}` },
    );
  let exitCode;

  const { status } = await whileAPushWaits(api, push, () => {
    exitCode = second.stop();
    return sleep(100);
  });

  expect([status, await exitCode]).toEqual([200, 0]);
});
