import { EventType } from 'react-native-notify-kit';

const FOREGROUND = 'app.notifee.notification-event';
const BACKGROUND = 'app.notifee.notification-event-background';
const REMINDER = { notification: { data: { caseId: 'sari' } } };
const TAP = { type: EventType.PRESS, detail: REMINDER };

async function startApp({ launchedBy = null } = {}) {
  jest.resetModules();
  const { DeviceEventEmitter, NativeModules } = require('react-native');
  NativeModules.NotifeeApiModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getInitialNotification: async () => launchedBy,
  };
  const { collectReminderTaps, watchReminderTaps } = require('./reminderTaps');
  await collectReminderTaps();

  const opened = [];
  const watch = () => watchReminderTaps((caseId) => opened.push(caseId));
  return { phone: DeviceEventEmitter, watch, opened };
}

it.each([
  ['in front', FOREGROUND],
  ['in the background', BACKGROUND],
])('reports a tap while the app is %s', async (_where, eventName) => {
  const { phone, watch, opened } = await startApp();
  watch();

  phone.emit(eventName, TAP);

  expect(opened).toEqual(['sari']);
});

it('holds the tap that started the app until someone watches', async () => {
  const { watch, opened } = await startApp({ launchedBy: REMINDER });

  watch();

  expect(opened).toEqual(['sari']);
});

it('does not repeat that tap for a later watcher', async () => {
  const { watch, opened } = await startApp({ launchedBy: REMINDER });

  watch();
  watch();

  expect(opened).toEqual(['sari']);
});

it('ignores a reminder that is swiped away', async () => {
  const { phone, watch, opened } = await startApp();
  watch();

  phone.emit(FOREGROUND, { type: EventType.DISMISSED, detail: REMINDER });

  expect(opened).toEqual([]);
});

it('reports nothing to a watcher that has stopped', async () => {
  const { phone, watch, opened } = await startApp();
  const stop = watch();

  stop();
  phone.emit(FOREGROUND, TAP);

  expect(opened).toEqual([]);
});
