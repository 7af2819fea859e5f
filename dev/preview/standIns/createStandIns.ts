import { FakeConnectivity } from '@lahira/app/test/fakeConnectivity';
import { FakeReminders } from '@lahira/app/test/fakeReminders';
import { settableClock, type ClockSetting } from '@lahira/domain/test/settableClock';
import type { DeviceServices } from '@services/deviceServices';
import type { BackendState } from '../controlRoutes';
import { browserDatabases } from './browserDatabases';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserDocuments } from './browserDocuments';
import { browserStore } from './browserStore';
import { browserUncaughtErrors } from './browserUncaughtErrors';
import { escapeKey } from './escapeKey';

/** What the desk page and the browser tests can do to a phone. */
interface PhoneControls {
  clock: ClockSetting;
  reminders: FakeReminders;
  isOffline(): boolean;
  setOffline(isOffline: boolean): void;
}

declare global {
  interface Window {
    phone?: PhoneControls;
  }
}

export function createStandIns(name: string, backend: BackendState) {
  const clock = settableClock(backend.clock);
  const keyPrefix = `${backend.databaseId}/${name}`;
  const connectivity = new FakeConnectivity();
  const controls: PhoneControls = {
    clock,
    reminders: new FakeReminders(),
    isOffline: () => document.cookie.includes(`offline-${name}=true`),
    // The preview's proxy drops each request that comes with this cookie.
    setOffline(isOffline) {
      document.cookie = `offline-${name}=${isOffline}`;
      connectivity.set(!isOffline);
    },
  };
  const { now } = clock;
  const followBrowser = () => connectivity.set(navigator.onLine && !controls.isOffline());

  followBrowser();
  addEventListener('online', followBrowser);
  addEventListener('offline', followBrowser);
  setInterval(() => controls.reminders.ringUntil(now()), 500);

  const services: DeviceServices = {
    apiUrl: `/api/${name}`,
    now,
    databases: browserDatabases(keyPrefix),
    keystore: browserStore(`${keyPrefix}/keystore`),
    settings: browserStore(`${keyPrefix}/settings`),
    connectivity,
    reminders: controls.reminders,
    ...browserDocuments(),
    backButton: escapeKey(),
    uncaughtErrors: browserUncaughtErrors(),
    DateTimePicker: BrowserDateTimePicker,
  };
  return { services, controls };
}
