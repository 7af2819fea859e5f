import { at } from '@lahira/domain/test/labours';
import { AlarmType, AndroidImportance } from 'react-native-notify-kit';
import { nativePhone } from '../../test/nativePhone';

const NOW = at('10:00');
const LATER = at('10:35');
const TEXT = { title: 'Check due', body: 'Open Lahira', channel: 'Reminders' };
let phone;
let reminders;

function startOn(os) {
  phone = nativePhone(os);
  reminders = phone.reminders;
}
const pendingTimes = () => [...phone.pending.values()].map(({ timestamp }) => timestamp);

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  startOn('android');
});

describe('a reminder', () => {
  it('is set as an alarm clock, which Doze does not hold back', async () => {
    await reminders.schedule('sari', 'fhr', LATER, TEXT);

    expect([...phone.pending.values()]).toMatchObject([
      { timestamp: LATER, alarmManager: { type: AlarmType.SET_ALARM_CLOCK } },
    ]);
  });

  it("has a channel with sound and high importance, in place of version 1's", async () => {
    phone.channels.set('reminders', {});

    await reminders.schedule('sari', 'fhr', LATER, TEXT);

    expect([...phone.channels.values()]).toMatchObject([
      { id: 'reminder-alarms', sound: 'default', importance: AndroidImportance.HIGH },
    ]);
  });

  it('is time-sensitive on iOS, and rings while the app is in front', async () => {
    startOn('ios');

    await reminders.schedule('sari', 'fhr', NOW, TEXT);

    expect(phone.rung[0].ios).toMatchObject({
      sound: 'default',
      interruptionLevel: 'timeSensitive',
      foregroundPresentationOptions: { banner: true, sound: true },
    });
  });

  it.each([
    ['has passed', NOW - 60_000],
    ['is too near for an alarm', NOW + 500],
  ])('rings at once when its time %s', async (_when, fireAt) => {
    await reminders.schedule('sari', 'fhr', fireAt, TEXT);

    expect(phone.rung).toMatchObject([{ title: 'Check due' }]);
  });

  it('repeats three times, two minutes apart', async () => {
    await reminders.schedule('sari', 'fhr', LATER, TEXT, { repeats: true });

    expect(pendingTimes()).toEqual([at('10:35'), at('10:37'), at('10:39'), at('10:41')]);
  });

  it('replaces the pending one and its repeats', async () => {
    await reminders.schedule('sari', 'fhr', LATER, TEXT, { repeats: true });
    await reminders.schedule('sari', 'fhr', at('11:05'), TEXT);

    expect(pendingTimes()).toEqual([at('11:05')]);
  });

  it('replaces one that version 1 set', async () => {
    phone.pending.set('sari:fhr', { timestamp: at('10:20') });

    await reminders.schedule('sari', 'fhr', LATER, TEXT);

    expect(pendingTimes()).toEqual([LATER]);
  });

  it('leaves those of other women and other types alone', async () => {
    await reminders.schedule('sari', 'fhr_2', LATER, TEXT);
    await reminders.schedule('dewi', 'fhr', LATER, TEXT);
    await reminders.schedule('sari', 'fhr', LATER, TEXT);

    expect(phone.pending.size).toBe(3);
  });

  it('leaves the tray and stops repeating once cancelled', async () => {
    await reminders.schedule('sari', 'fhr', NOW, TEXT, { repeats: true });
    await reminders.cancel('sari', 'fhr');

    expect([...phone.tray, ...phone.pending]).toEqual([]);
  });

  it('is silenced without her later ones', async () => {
    await reminders.schedule('sari', 'fhr', NOW, TEXT, { repeats: true });
    await reminders.schedule('sari', 'bp', LATER, TEXT);

    await reminders.silence('sari');

    expect(pendingTimes()).toEqual([LATER]);
  });
});

describe('an urgent warning', () => {
  const ring = () => reminders.schedule('sari', 'fhr', NOW, TEXT, { isUrgent: true });

  it('lights the screen and loops its sound', async () => {
    await ring();

    expect(phone.rung[0].android).toMatchObject({ lightUpScreen: true, loopSound: true });
  });

  it('has a channel with a sound of its own', async () => {
    await ring();

    expect(phone.channels.get(phone.rung[0].android.channelId).sound).toBe('urgent_alarm');
  });

  it('has the long sound on iOS', async () => {
    startOn('ios');

    await ring();

    expect(phone.rung[0].ios.sound).toBe('urgent_alarm.wav');
  });
});

describe('permissions', () => {
  it.each([
    ['granted', true],
    ['denied', false],
  ])('reports that notifications are %s', async (answer, allowsNotifications) => {
    Object.assign(phone, { allowsNotifications });

    expect(await reminders.permission()).toBe(answer);
  });

  it.each(['android', 'ios'])('misses none on %s when everything is allowed', async (os) => {
    startOn(os);

    expect(await reminders.missingPermissions()).toEqual([]);
  });

  it.each([
    ['notifications', { allowsNotifications: false }],
    ['channels', { blockedChannelId: 'urgent-alarms' }],
    ['exact_alarms', { allowsExactAlarms: false }],
    ['background', { allowsBackground: false }],
  ])('misses %s when that is switched off', async (permission, setting) => {
    Object.assign(phone, setting);

    expect(await reminders.missingPermissions()).toEqual([permission]);
  });

  it.each([
    [true, 'AutoStartManagementActivity'],
    [false, null],
  ])('gives %s for a battery saver whose screen is %s', async (hasOne, batterySaverScreen) => {
    Object.assign(phone, { batterySaverScreen });

    expect(await reminders.hasBatterySaver()).toBe(hasOne);
  });
});

describe("the phone's settings", () => {
  it.each([
    ['notifications', 'openNotificationSettings'],
    ['exact_alarms', 'openAlarmPermissionSettings'],
    ['battery_saver', 'openPowerManagerSettings'],
  ])('open at the page for %s', async (page, method) => {
    await reminders.openSettings(page);

    expect(phone.notifee[method]).toHaveBeenCalled();
  });

  it('open at the channel that is blocked', async () => {
    phone.blockedChannelId = 'urgent-alarms';

    await reminders.openSettings('channels');

    expect(phone.notifee.openNotificationSettings).toHaveBeenCalledWith('urgent-alarms');
  });

  it("open at the app's page on iOS, where the library opens nothing", async () => {
    startOn('ios');

    await reminders.openSettings('notifications');

    expect(phone.openAppSettings).toHaveBeenCalled();
  });
});
