import { once } from 'node:events';
import { createServer } from 'node:http';
import { at, CASE_ID, caseAdmitted, iso } from '@lahira/domain/test/labours';
import { screen } from '@testing-library/react-native';
import { migrate } from '@db/migrate';
import { saveDrafts } from '@db/saveDrafts';
import { databaseNameOf } from '@session/openWorkplace';
import { flush, renderApp, tap } from '../../../test/renderApp';

let server;
let refuse;

/** A server that hangs until the test gives it an error code to answer with. */
beforeEach(() => {
  const refusal = new Promise((resolve) => {
    refuse = (code) => flush(() => resolve(code));
  });
  server = createServer(async ({ url }, response) => {
    if (url === '/time') {
      response.end(JSON.stringify({ serverTime: iso('10:00') }));
      return;
    }
    const body = JSON.stringify({ code: await refusal, message: '' });
    response.writeHead(401, { 'content-type': 'application/json' }).end(body);
  });
  return once(server.listen(0, '127.0.0.1'), 'listening');
});
afterEach(() => server.close().closeAllConnections());

async function askToSignOut() {
  await renderApp({
    entries: [caseAdmitted('08:00')],
    prepare(services) {
      services.apiUrl = `http://127.0.0.1:${server.address().port}`;
    },
  });
  await tap(/^Settings/, 'Sign out');
}

it('warns of active labours without waiting for a hanging network', async () => {
  await askToSignOut();

  expect(
    screen.getByText(/^Active labours: 1\. Without a signal, nobody can sign in/),
  ).toBeVisible();
});

it('says that the phone may hold the only copy if the server does not know her', async () => {
  await askToSignOut();

  await refuse('unauthorized');

  expect(await screen.findByText(/this phone may hold the only copy/)).toBeVisible();
});

it('shows the sign-in screen if she is removed while a sheet is open', async () => {
  await askToSignOut();

  await refuse('member_removed');

  expect(await screen.findByText(/^You were removed from the facility/)).toBeVisible();
});

it('counts an unsent entry at her other workplace', async () => {
  await renderApp({
    async prepare({ keystore, databases }) {
      const here = JSON.parse(await keystore.get('credentials'));
      const facility = { ...here.facility, id: 'other', name: 'PMB Sari' };
      const user = { ...here.user, id: 'sari-elsewhere', facilityId: facility.id };
      const there = { ...here, refreshToken: 'other', user, facility };
      await keystore.set('signedIn', JSON.stringify([here, there]));
      const db = await databases.open(databaseNameOf(facility.id));
      await migrate(db);
      const drafts = [{ entity: 'case', fields: { admittedAt: iso('09:00') } }];
      await saveDrafts(db, { caseId: CASE_ID, drafts, author: user, now: at('09:00') });
    },
  });

  await tap(/^Settings/, 'Sign out');

  expect(await screen.findByText(/^Entries not sent or not decided yet: 1\./)).toBeVisible();
});
