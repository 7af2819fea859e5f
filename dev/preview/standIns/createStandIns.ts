import { FakeBackground } from '@lahira/app/test/fakeBackground';
import { FakeConnectivity } from '@lahira/app/test/fakeConnectivity';
import { FakeDisplay } from '@lahira/app/test/fakeDisplay';
import { FakeFeedback } from '@lahira/app/test/fakeFeedback';
import { FakeReminders } from '@lahira/app/test/fakeReminders';
import { settableClock, type ClockSetting } from '@lahira/domain/test/settableClock';
import type { DeviceServices } from '@services/deviceServices';
import type { BackendState } from '../controlRoutes';
import { browserDatabases } from './browserDatabases';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserDocuments } from './browserDocuments';
import { browserKeystore } from './browserKeystore';
import { browserStore } from './browserStore';
import { browserUncaughtErrors } from './browserUncaughtErrors';
import { enlargeText } from './enlargeText';
import { escapeKey } from './escapeKey';

/** What the desk page and the browser tests can do to a phone. */
interface PhoneControls {
  /** The true time. Moving it is time passing. */
  clock: ClockSetting;
  clockError(): number;
  /** Sets the phone's own clock this far ahead of the true time. */
  setClockError(error: number): void;
  reboot(): void;
  textScale(): number;
  /** Changes the phone's text size, which restarts the app. */
  setTextScale(scale: number): void;
  /** From the next start, the sign-ins cannot be read. */
  damageKey(): Promise<void>;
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
  const keystore = browserKeystore(`${keyPrefix}/keystore`);
  const connectivity = new FakeConnectivity();
  const background = new FakeBackground();
  const controls: PhoneControls = {
    clock,
    clockError: () => Number(localStorage.getItem(`${keyPrefix}/clockError`)),
    setClockError: (error) => localStorage.setItem(`${keyPrefix}/clockError`, String(error)),
    reboot() {
      localStorage.setItem(`${keyPrefix}/bootedAt`, String(clock.now()));
      location.reload();
    },
    textScale: () => Number(localStorage.getItem(`${keyPrefix}/textScale`) ?? 1),
    setTextScale(scale) {
      localStorage.setItem(`${keyPrefix}/textScale`, String(scale));
      location.reload();
    },
    damageKey: keystore.damage,
    reminders: new FakeReminders(),
    isOffline: () => document.cookie.includes(`offline-${name}=true`),
    // The preview's proxy drops each request that comes with this cookie.
    setOffline(isOffline) {
      document.cookie = `offline-${name}=${isOffline}`;
      connectivity.set(!isOffline);
    },
  };
  const now = () => clock.now() + controls.clockError();
  const bootedAt = Number(localStorage.getItem(`${keyPrefix}/bootedAt`));
  const followBrowser = () => connectivity.set(navigator.onLine && !controls.isOffline());

  enlargeText(controls.textScale());
  followBrowser();
  addEventListener('online', followBrowser);
  addEventListener('offline', followBrowser);
  setInterval(() => {
    if (controls.reminders.ringUntil(now()).length > 0) {
      background.wake();
    }
  }, 500);

  const services: DeviceServices = {
    apiUrl: `/api/${name}`,
    now,
    uptime: () => clock.now() - bootedAt,
    databases: browserDatabases(keyPrefix),
    keystore,
    settings: browserStore(`${keyPrefix}/settings`),
    connectivity,
    reminders: controls.reminders,
    background,
    ...browserDocuments(),
    backButton: escapeKey(),
    display: new FakeDisplay(),
    feedback: new FakeFeedback(),
    uncaughtErrors: browserUncaughtErrors(),
    DateTimePicker: BrowserDateTimePicker,
  };
  return { services, controls };
}
