import { apiForTests } from '../../test/apiForTests';
import { call, newEmail } from '../../test/callers';
import { smtpMailer } from './mailer';

const api = apiForTests();
let email;

const askForCode = () => call(api, 'POST /auth/code', { email });
const verify = () => call(api, 'POST /auth/verify', { email, code: api.inbox.codeFor(email) });

beforeEach(() => {
  email = newEmail();
  api.inbox.fault = undefined;
});

describe('when the mail server refuses', () => {
  it('says that the mail failed', async () => {
    api.inbox.fault = 'refuses';

    expect((await askForCode()).body.code).toBe('mail_failed');
  });

  it('still takes the code that she has', async () => {
    await askForCode();
    api.inbox.fault = 'refuses';
    await askForCode();

    expect((await verify()).status).toBe(200);
  });

  it("does not use up the address's codes", async () => {
    api.inbox.fault = 'refuses';
    await Promise.all(Array.from({ length: 5 }, askForCode));
    api.inbox.fault = undefined;

    expect((await askForCode()).status).toBe(204);
  });
});

describe('when the mail server takes the mail and then stalls', () => {
  const stalledEmail = newEmail();
  let reply;

  beforeAll(async () => {
    api.inbox.fault = 'never confirms';
    reply = await call(api, 'POST /auth/code', { email: stalledEmail });
  }, 60_000);

  it('says that the mail is slow', () => {
    expect(reply.body.code).toBe('mail_slow');
  });

  it('takes the code that arrived', async () => {
    email = stalledEmail;

    expect((await verify()).status).toBe(200);
  });
});

it('gives up on a mail server that never greets', async () => {
  api.inbox.fault = 'never greets';

  expect((await askForCode()).body.code).toBe('mail_failed');
}, 60_000);

it('sends nothing without TLS to a mail server that is not local', async () => {
  // 0.0.0.0 reaches the test's own inbox, by a name that does not count as local.
  const mailer = smtpMailer(api.inbox.url.replace('127.0.0.1', '0.0.0.0'), 'lahira@clinic.test');

  await expect(mailer.send({ to: email, subject: 'Code', text: '123456' })).rejects.toMatchObject({
    code: 'ETLS',
  });
});
