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

describe('with settings that are missing or wrong', () => {
  let stderr;
  let exitCode;

  beforeAll(async () => {
    const child = spawnServer({ DATABASE_URL: api.database.url, JWT_SECRET: 'short' });
    const exit = once(child, 'exit');
    stderr = await text(child.stderr);
    [exitCode] = await exit;
  });

  it('exits with a failure', () => {
    expect(exitCode).toBe(1);
  });

  it('names each such setting', () => {
    expect(stderr).toBe(
      'Lahira cannot start: SMTP_URL is not set; MAIL_FROM is not set; JWT_SECRET must have at least 32 characters\n',
    );
  });
});

describe('when `npm run start` gets SIGTERM during a push', () => {
  let reply;
  let exit;

  beforeAll(async () => {
    const { accessToken } = await newCoordinator(api);
    const second = await startApiProcess(api);
    const push = () =>
      call(
        second,
        'POST /sync',
        { sentAt: toIso(Date.now()), writes: [admit()] },
        { authorization: `Bearer ${accessToken}` },
      );

    reply = await whileAPushWaits(api, push, () => {
      exit = second.stop();
      return sleep(100);
    });
  });

  it('finishes the push', () => {
    expect(reply.status).toBe(200);
  });

  it('exits cleanly', async () => {
    expect(await exit).toBe(0);
  });
});
