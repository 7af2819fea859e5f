/* eslint-env jest */
import { fakeNotifeeModule } from './fakeNotifeeModule';

const [DENIED, AVAILABLE] = [1, 2];

/** The native half of react-native-background-fetch. */
function fakeFetchModule(os, isAllowed) {
  return {
    addListener() {},
    removeListeners() {},
    configure: jest.fn(async () => {
      if (os === 'ios' && !isAllowed()) {
        throw new Error(String(DENIED));
      }
      return AVAILABLE;
    }),
    status: async () => (isAllowed() ? AVAILABLE : DENIED),
    scheduleTask: jest.fn(async () => true),
    finish: jest.fn(),
  };
}

/**
 * The real reminder and background services with their libraries' JavaScript, over fake native
 * modules. All are loaded afresh, since the libraries read the platform once.
 */
export function nativePhone(os = 'android') {
  jest.resetModules();
  const reactNative = require('react-native');
  const { AppRegistry, AppState, DeviceEventEmitter, Linking, NativeModules } = reactNative;
  reactNative.Platform.OS = os;

  const headlessTasks = new Map();
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, provideTask) =>
      headlessTasks.set(name, (event) => provideTask()(event)),
    );

  /** On Android with no screen, it resolves when the system may end the app. */
  async function send(name, event) {
    if (os === 'android' && !phone.isInFront) {
      await headlessTasks.get(name)(event);
    } else {
      DeviceEventEmitter.emit(name, event);
    }
  }

  const phone = fakeNotifeeModule(os, send);
  NativeModules.NotifeeApiModule = phone.notifee;
  NativeModules.RNBackgroundFetch = fakeFetchModule(os, () => phone.allowsBackground);

  return Object.assign(phone, {
    isInFront: true,
    allowsBackground: true,
    jobs: NativeModules.RNBackgroundFetch,
    openAppSettings: Linking.openSettings,
    startJob: (taskId) =>
      send(phone.isInFront ? 'fetch' : 'BackgroundFetch', { taskId, timeout: false }),
    endJob: (taskId) =>
      send(phone.isInFront ? 'fetch' : 'BackgroundFetch', { taskId, timeout: true }),
    leaveApp: () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
    reminders: require('@services/phoneReminders').phoneReminders,
    background: require('@services/phoneBackground').phoneBackground,
  });
}
