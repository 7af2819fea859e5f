import { Linking, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';
import { cancelRings } from './phoneRings';
import { watchReminderTaps } from './reminderEvents';
import { CHANNEL_IDS, toChannel, toNotification } from './reminderNotification';
import type { ReminderPermission, ReminderScheduler } from './reminderScheduler';
import { ringTimesOf } from './ringTimesOf';

/** iOS rounds an alarm down to the second, and never rings one that is then in the past. */
const SHORTEST_ALARM_MS = 2_000;

/** It played on the notification stream, and would linger in the phone's settings. */
const VERSION_1_CHANNEL_ID = 'reminders';

export const phoneReminders: ReminderScheduler = {
  async schedule(caseId, type, fireAt, text, options = {}) {
    await notifee.createChannel(toChannel(text, options));
    await notifee.deleteChannel(VERSION_1_CHANNEL_ID);
    await phoneReminders.cancel(caseId, type);

    const firstAt = Math.max(fireAt, Date.now());
    for (const [index, time] of ringTimesOf(firstAt, options).entries()) {
      await ringAt(time, toNotification({ caseId, type, firstAt, index }, text, options));
    }
  },

  cancel: (caseId, type) => cancelRings(caseId, (ring) => ring.type === type),

  silence(caseId) {
    const answeredAt = Date.now();
    return cancelRings(caseId, ({ firstAt }) => firstAt <= answeredAt);
  },

  async permission() {
    return isAuthorized(await notifee.requestPermission()) ? 'granted' : 'denied';
  },

  async missingPermissions() {
    const settings = await notifee.getNotificationSettings();
    const missingPermissions: ReminderPermission[] = [];
    if (!isAuthorized(settings)) {
      missingPermissions.push('notifications');
    } else if (await findBlockedChannel()) {
      missingPermissions.push('channels');
    }
    if (settings.android.alarm === AndroidNotificationSetting.DISABLED) {
      missingPermissions.push('exact_alarms');
    }
    if ((await BackgroundFetch.status()) !== BackgroundFetch.STATUS_AVAILABLE) {
      missingPermissions.push('background');
    }
    return missingPermissions;
  },

  async hasBatterySaver() {
    return Boolean((await notifee.getPowerManagerInfo()).activity);
  },

  async openSettings(page) {
    if (Platform.OS === 'ios' || page === 'background') {
      await Linking.openSettings();
    } else if (page === 'exact_alarms') {
      await notifee.openAlarmPermissionSettings();
    } else if (page === 'battery_saver') {
      await notifee.openPowerManagerSettings();
    } else if (page === 'channels') {
      await notifee.openNotificationSettings(await findBlockedChannel());
    } else {
      await notifee.openNotificationSettings();
    }
  },

  watchTaps: watchReminderTaps,
};

async function ringAt(time: number, notification: Notification): Promise<void> {
  if (time - Date.now() < SHORTEST_ALARM_MS) {
    await notifee.displayNotification(notification);
    return;
  }
  await notifee.createTriggerNotification(notification, {
    type: TriggerType.TIMESTAMP,
    timestamp: time,
    // Doze holds every other kind of alarm back by minutes.
    alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
  });
}

async function findBlockedChannel(): Promise<string | undefined> {
  for (const id of CHANNEL_IDS) {
    if (await notifee.isChannelBlocked(id)) {
      return id;
    }
  }
  return undefined;
}

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus === AuthorizationStatus.AUTHORIZED;
}
