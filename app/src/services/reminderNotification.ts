import {
  AndroidCategory,
  AndroidImportance,
  type AndroidChannel,
  type Notification,
} from 'react-native-notify-kit';
import { idOfRing, type Ring } from './phoneRings';
import type { ReminderText, RingOptions } from './reminderScheduler';

// Android fixes a channel's sound and importance on first use: changing them takes a new id.
// Our patch to notify-kit plays both on the alarm stream, which a silenced phone still sounds.
const ORDINARY = { channelId: 'reminder-alarms', androidSound: 'default', iosSound: 'default' };
const URGENT = {
  channelId: 'urgent-alarms',
  androidSound: 'urgent_alarm',
  // iOS cannot loop a sound, and plays one of up to 30 seconds.
  iosSound: 'urgent_alarm.wav',
};

export const CHANNEL_IDS = [ORDINARY.channelId, URGENT.channelId];

export function toChannel(text: ReminderText, { isUrgent }: RingOptions): AndroidChannel {
  const { channelId, androidSound } = isUrgent ? URGENT : ORDINARY;
  return {
    id: channelId,
    name: text.channel,
    sound: androidSound,
    importance: AndroidImportance.HIGH,
  };
}

export function toNotification(
  ring: Ring,
  { title, body }: ReminderText,
  { isUrgent = false }: RingOptions,
): Notification {
  const { channelId, androidSound, iosSound } = isUrgent ? URGENT : ORDINARY;
  return {
    id: idOfRing(ring),
    title,
    body,
    android: {
      channelId,
      // Android 7 has no channels, and reads these two from the notification.
      importance: AndroidImportance.HIGH,
      sound: androidSound,
      category: AndroidCategory.ALARM,
      smallIcon: 'ic_notification',
      showTimestamp: true,
      lightUpScreen: isUrgent,
      loopSound: isUrgent,
    },
    ios: { sound: iosSound, interruptionLevel: 'timeSensitive' },
  };
}
