import { once } from 'node:events';
import { createServer } from 'node:http';
import { caseAdmitted, iso } from '@lahira/domain/test/labours';
import { screen } from '@testing-library/react-native';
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
