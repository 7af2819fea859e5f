import { Linking, NativeModules, Platform } from 'react-native';

const NOW = Date.parse('2027-01-07T03:00:00Z');
const LATER = NOW + 35 * 60_000;
const TEXT = { title: 'Check due', body: 'Open Lahira', channel: 'Reminders' };
const ALLOWED = { authorizationStatus: 1, android: { alarm: 1 } };
const REFUSED = { ...ALLOWED, authorizationStatus: 0 };

const pending = new Map();
const tray = new Map();
const native = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getConstants: () => ({ ANDROID_API_LEVEL: 34 }),
  createChannel: jest.fn(async () => {}),
  createTriggerNotification: async ({ id }, trigger) => pending.set(id, trigger),
  displayNotification: async (notification) => tray.set(notification.id, notification),
  async cancelAllNotificationsWithIds([id]) {
    pending.delete(id);
    tray.delete(id);
  },
  requestPermission: jest.fn(async () => ALLOWED),
  getNotificationSettings: jest.fn(async () => ALLOWED),
  isChannelBlocked: jest.fn(async () => false),
  openNotificationSettings: jest.fn(),
  openAlarmPermissionSettings: jest.fn(),
};
NativeModules.NotifeeApiModule = native;
Platform.OS = 'android';
const { AlarmType, AndroidImportance } = require('react-native-notify-kit');
const { phoneReminders } = require('./phoneReminders');

jest.useFakeTimers({ now: NOW });

beforeEach(() => {
  Platform.OS = 'android';
  pending.clear();
  tray.clear();
});

describe('a reminder', () => {
  it('is set as an alarm clock, which Doze does not hold back', async () => {
    await phoneReminders.schedule('sari', 'fhr', LATER, TEXT);

    expect([...pending.values()]).toMatchObject([
      { timestamp: LATER, alarmManager: { type: AlarmType.SET_ALARM_CLOCK } },
    ]);
  });

  it('has a channel with sound and high importance', async () => {
    await phoneReminders.schedule('sari', 'fhr', LATER, TEXT);

    expect(native.createChannel.mock.lastCall[0]).toMatchObject({
      name: 'Reminders',
      sound: 'default',
      importance: AndroidImportance.HIGH,
    });
  });

  it('is time-sensitive on iOS, and rings while the app is in front', async () => {
    // The library reads the platform once, as it loads.
    await jest.isolateModulesAsync(async () => {
      const iosModules = require('react-native').NativeModules;
      iosModules.NotifeeApiModule = { ...native, cancelNotification: jest.fn() };
      await require('./phoneReminders').phoneReminders.schedule('sari', 'fhr', NOW, TEXT);
    });

    expect(tray.get('sari:fhr').ios).toMatchObject({
      sound: 'default',
      interruptionLevel: 'timeSensitive',
      foregroundPresentationOptions: { banner: true, sound: true },
    });
  });

  it.each([
    ['has passed', NOW - 60_000],
    ['is too near for an alarm', NOW + 500],
  ])('rings at once when its time %s', async (_when, fireAt) => {
    await phoneReminders.schedule('sari', 'fhr', fireAt, TEXT);

    expect([...tray.values()]).toMatchObject([{ title: 'Check due', data: { caseId: 'sari' } }]);
  });

  it('replaces the pending one when it rings at once', async () => {
    await phoneReminders.schedule('sari', 'fhr', LATER, TEXT);
    await phoneReminders.schedule('sari', 'fhr', NOW, TEXT);

    expect(pending.size).toBe(0);
  });

  it('leaves those of other women and other types alone', async () => {
    await phoneReminders.schedule('sari', 'fhr', LATER, TEXT);
    await phoneReminders.schedule('sari', 'bp', LATER, TEXT);
    await phoneReminders.schedule('dewi', 'fhr', LATER, TEXT);

    expect(pending.size).toBe(3);
  });

  it('is no longer pending once cancelled', async () => {
    await phoneReminders.schedule('sari', 'fhr', LATER, TEXT);
    await phoneReminders.cancel('sari', 'fhr');

    expect(pending.size).toBe(0);
  });

  it('leaves the tray once cancelled', async () => {
    await phoneReminders.schedule('sari', 'fhr', NOW, TEXT);
    await phoneReminders.cancel('sari', 'fhr');

    expect(tray.size).toBe(0);
  });
});

describe('notifications', () => {
  it('is granted when she allows notifications', async () => {
    expect(await phoneReminders.permission()).toBe('granted');
  });

  it('is denied when she refuses them', async () => {
    native.requestPermission.mockResolvedValueOnce(REFUSED);

    expect(await phoneReminders.permission()).toBe('denied');
  });
});

describe('missing permissions', () => {
  it('are none when everything is allowed', async () => {
    expect(await phoneReminders.missingPermissions()).toEqual([]);
  });

  it('include refused notifications', async () => {
    native.getNotificationSettings.mockResolvedValueOnce(REFUSED);

    expect(await phoneReminders.missingPermissions()).toEqual(['notifications']);
  });

  it('include a blocked channel', async () => {
    native.isChannelBlocked.mockResolvedValueOnce(true);

    expect(await phoneReminders.missingPermissions()).toEqual(['notifications']);
  });

  it('include exact alarms being switched off', async () => {
    native.getNotificationSettings.mockResolvedValueOnce({ ...ALLOWED, android: { alarm: 0 } });

    expect(await phoneReminders.missingPermissions()).toEqual(['exact_alarms']);
  });
});

describe("the phone's settings", () => {
  it('open at alarms when exact alarms are off', async () => {
    await phoneReminders.openSettings('exact_alarms');

    expect(native.openAlarmPermissionSettings).toHaveBeenCalled();
  });

  it("open at the app's notifications when they are refused", async () => {
    await phoneReminders.openSettings('notifications');

    expect(native.openNotificationSettings).toHaveBeenLastCalledWith(null);
  });

  it('open at the channel when that is blocked', async () => {
    native.isChannelBlocked.mockResolvedValueOnce(true);

    await phoneReminders.openSettings('notifications');

    expect(native.openNotificationSettings).toHaveBeenLastCalledWith('reminders');
  });

  it("open at the app's page on iOS, where the library opens nothing", async () => {
    Platform.OS = 'ios';

    await phoneReminders.openSettings('notifications');

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
