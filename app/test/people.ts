import { AppState } from 'react-native';
import { migrate } from '@db/migrate';
import { databaseNameOf } from '@session/openWorkplace';
import { storePins, toStoredPin } from '@session/pin';
import { readRoster, storeRoster } from '@session/roster';
import { pullInto } from './oldSqlite';
import { flush, tap } from './renderApp';

export const PINS = { sari: '1111', dewi: '2222' };
const PRACTICE = { id: 'practice', name: 'PMB Sari', timeZone: 'Asia/Jakarta' };

async function addSignIn({ keystore }, changes) {
  const { credentials, signIns } = await readRoster(keystore);
  await storeRoster(keystore, {
    credentials,
    signIns: [...signIns, { ...credentials, ...changes }],
  });
}

export const withPins = ({ keystore }) =>
  storePins(keystore, {
    'sari@clinic.test': toStoredPin(PINS.sari),
    'dewi@clinic.test': toStoredPin(PINS.dewi),
  });

/** Dewi shares Sari's phone. */
export async function withColleague(services) {
  await withPins(services);
  const user = { id: 'dewi', name: 'Dewi', role: 'midwife' };
  await addSignIn(services, { email: 'dewi@clinic.test', refreshToken: 'dewi', user });
}

/** Sari also has her own practice, which holds these entries. */
export const withPractice = (entries) => async (services) => {
  const user = { id: 'sari-at-practice', name: 'Sari', role: 'coordinator' };
  await addSignIn(services, { refreshToken: 'practice', user, facility: PRACTICE });
  const db = await services.databases.open(databaseNameOf(PRACTICE.id));
  await migrate(db);
  await pullInto(db, entries);
};

export const typePin = (pin) => tap(...pin);

function setAppState(state) {
  return flush(() => {
    AppState.currentState = state;
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
  });
}

export async function stayAwayUntil(app, clock) {
  await setAppState('background');
  app.setClock(clock);
  await setAppState('active');
}
