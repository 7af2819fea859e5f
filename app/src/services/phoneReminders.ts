import { Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';
import type { ReminderPermission, ReminderScheduler, ReminderText } from './reminderScheduler';
import { watchReminderTaps } from './reminderTaps';

/** Android fixes a channel's sound and importance on first use: changing them takes a new id. */
const CHANNEL_ID = 'reminders';

/** Android 7 reads these from the notification, and later versions from its channel. */
const LOUD = { importance: AndroidImportance.HIGH, sound: 'default' };

/** iOS rounds an alarm down to the second, and never rings one that is then in the past. */
const SHORTEST_ALARM_MS = 2_000;

export const phoneReminders: ReminderScheduler = {
  async schedule(caseId, type, fireAt, text) {
    await notifee.createChannel({ id: CHANNEL_ID, name: text.channel, ...LOUD });
    await phoneReminders.cancel(caseId, type);

    const notification = toNotification(caseId, type, text);
    if (fireAt - Date.now() < SHORTEST_ALARM_MS) {
      await notifee.displayNotification(notification);
      return;
    }
    await notifee.createTriggerNotification(notification, {
      type: TriggerType.TIMESTAMP,
      timestamp: fireAt,
      // Doze holds every other kind of alarm back by minutes.
      alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
    });
  },

  cancel: (caseId, type) => notifee.cancelNotification(notificationId(caseId, type)),

  async permission() {
    return isAuthorized(await notifee.requestPermission()) ? 'granted' : 'denied';
  },

  async missingPermissions() {
    const settings = await notifee.getNotificationSettings();
    const missingPermissions: ReminderPermission[] = [];
    if (!isAuthorized(settings) || (await notifee.isChannelBlocked(CHANNEL_ID))) {
      missingPermissions.push('notifications');
    }
    if (settings.android.alarm === AndroidNotificationSetting.DISABLED) {
      missingPermissions.push('exact_alarms');
    }
    return missingPermissions;
  },

  async openSettings(permission) {
    if (Platform.OS === 'ios') {
      await Linking.openSettings();
    } else if (permission === 'exact_alarms') {
      await notifee.openAlarmPermissionSettings();
    } else if (await notifee.isChannelBlocked(CHANNEL_ID)) {
      await notifee.openNotificationSettings(CHANNEL_ID);
    } else {
      await notifee.openNotificationSettings();
    }
  },

  watchTaps: watchReminderTaps,
};

function notificationId(caseId: string, type: string): string {
  return `${caseId}:${type}`;
}

function toNotification(caseId: string, type: string, { title, body }: ReminderText): Notification {
  return {
    id: notificationId(caseId, type),
    title,
    body,
    data: { caseId },
    android: {
      ...LOUD,
      channelId: CHANNEL_ID,
      category: AndroidCategory.ALARM,
      smallIcon: 'ic_notification',
      showTimestamp: true,
    },
    ios: { sound: 'default', interruptionLevel: 'timeSensitive' },
  };
}

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus === AuthorizationStatus.AUTHORIZED;
}
