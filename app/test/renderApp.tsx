import { once } from 'node:events';
import { createServer } from 'node:net';
import { at, CASE_ID, caseAdmitted } from '@lahira/domain/test/labours';
import { act, configure, fireEvent, render, screen, within } from '@testing-library/react-native';
import { createAppContext } from '@context/AppContext';
import { migrate } from '@db/migrate';
import { readLabour } from '@db/readLabour';
import { databaseNameOf } from '@session/openWorkplace';
import { App } from '../App';
import { fakeServices } from './fakeServices';
import { newOldSqlite, pullInto, SARI } from './oldSqlite';

configure({ asyncUtilTimeout: 15_000 });

const FACILITY = { id: SARI.facilityId, name: 'Puskesmas Melati', timeZone: 'Asia/Jakarta' };
export const DATABASE_NAME = databaseNameOf(FACILITY.id);
const accessToken = `header.${btoa(JSON.stringify({ exp: 0 }))}.signature`;

/** These phones have no signal. The tests in dev/ run against the real server. */
const deadLine = createServer((socket) => socket.resetAndDestroy());
beforeAll(() => once(deadLine.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(deadLine.close(), 'close'));

/** The whole app in English at 10:00, signed in unless `user` is null, holding these entries. */
export async function renderApp({
  entries = [],
  laterEntries = [],
  clock = '10:00',
  user = SARI,
  firstText = user ? FACILITY.name : 'Lahira',
  prepare = (_services) => {},
} = {}) {
  const time = { now: typeof clock === 'string' ? at(clock) : clock };
  const services = fakeServices(
    `http://127.0.0.1:${deadLine.address().port}`,
    () => time.now,
    newOldSqlite,
  );
  const db = await services.databases.open(DATABASE_NAME);
  await migrate(db);
  await pullInto(db, entries);
  await pullInto(db, laterEntries, { serverTime: new Date(time.now).toISOString() });
  await services.settings.set('preferences', JSON.stringify({ language: 'en' }));
  if (user) {
    await services.keystore.set(
      'credentials',
      JSON.stringify({
        accessToken,
        refreshToken: 'r',
        email: 'sari@clinic.test',
        user,
        facility: FACILITY,
      }),
    );
  }
  services.connectivity.set(false);
  await prepare(services);

  let context = createAppContext(services);
  render(<App app={context} />);
  await screen.findByText(firstText);
  await flush();
  return {
    services,
    stored: () => readLabour(db, CASE_ID),
    pick: (picked) => flush(() => services.picker.shown.onPick(at(picked))),
    pressBack: () => flush(() => services.backButton.press()),
    /** Ends the app and starts it again. These entries arrive from a colleague in between. */
    async restart(arriving = []) {
      screen.unmount();
      await pullInto(db, arriving, { serverTime: new Date(time.now).toISOString() });
      context = createAppContext(services);
      render(<App app={context} />);
      await flush();
    },
    /** Corrects the true time with no question, as a sync does while a sheet is open. */
    correctTimeTo: (trueTime) => flush(() => context.services.clock.answer(at(trueTime))),
    setClock(later) {
      time.now = at(later);
    },
  };
}

/** On the partograph of Siti Aminah in bed 3, admitted at 08:00 unless the entries say otherwise. */
export async function atBedside(entries = [], options?) {
  const app = await renderApp({
    entries: [caseAdmitted('08:00', { bed: '3' }), ...entries],
    ...options,
  });
  await tap(/^SA/);
  return app;
}

/** Lets SQLite and the queries that it feeds finish. */
export function flush(action = () => {}) {
  return act(async () => {
    action();
    await new Promise((resolve) => setTimeout(resolve, 10));
  });
}

export async function tap(...names) {
  for (const name of names) {
    const button = await screen.findByRole('button', { name });
    await flush(() => fireEvent.press(button));
  }
}

export async function choose(group, name) {
  const [option] = (await screen.findAllByLabelText(group)).flatMap((part) =>
    within(part).queryAllByRole('radio', { name }),
  );
  await flush(() => fireEvent.press(option));
}

export async function type(values) {
  for (const [label, text] of Object.entries(values)) {
    const box = (await screen.findAllByLabelText(label)).find((part) => part.type === 'TextInput');
    await flush(() => fireEvent.changeText(box, text));
  }
}
