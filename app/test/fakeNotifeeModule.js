/* eslint-env jest */
const EVENT = 'app.notifee.notification-event';
const [DISMISSED, PRESS, DELIVERED] = [0, 1, 3];

/** The native half of notify-kit, as its Java and Objective-C behave. `send` carries an event to JavaScript. */
export function fakeNotifeeModule(os, send) {
  const phone = {
    pending: new Map(),
    tray: new Map(),
    channels: new Map(),
    /** Every notification that has been shown. */
    rung: [],
    allowsNotifications: true,
    allowsExactAlarms: true,
    blockedChannelId: undefined,
    batterySaverScreen: null,
    launchedBy: null,

    async ringUntil(time) {
      const soonestFirst = [...phone.pending.values()].sort((a, b) => a.timestamp - b.timestamp);
      for (const { timestamp, notification } of soonestFirst) {
        if (timestamp <= time && phone.pending.delete(notification.id)) {
          jest.setSystemTime(timestamp);
          await show(notification);
        }
      }
    },
    tap: (notification = phone.rung.at(-1)) => remove(notification, PRESS),
    swipeAway: () => remove(phone.rung.at(-1), DISMISSED),
  };

  function show(notification) {
    phone.tray.set(notification.id, notification);
    phone.rung.push(notification);
    return send(EVENT, { type: DELIVERED, detail: { notification } });
  }

  function remove(notification, type) {
    phone.tray.delete(notification.id);
    return send(EVENT, { type, detail: { notification } });
  }

  async function cancel(id) {
    phone.pending.delete(id);
    phone.tray.delete(id);
  }

  const readSettings = async () => ({
    authorizationStatus: phone.allowsNotifications ? 1 : 0,
    android: { alarm: phone.allowsExactAlarms ? 1 : 0 },
  });

  phone.notifee = {
    addListener() {},
    removeListeners() {},
    getConstants: () => ({ ANDROID_API_LEVEL: 34 }),
    createChannel: async (channel) => phone.channels.set(channel.id, channel),
    deleteChannel: async (id) => phone.channels.delete(id),
    async createTriggerNotification(notification, trigger) {
      phone.pending.set(notification.id, { ...trigger, notification });
    },
    async displayNotification(notification) {
      if (phone.allowsNotifications) {
        show(notification);
      } else if (os === 'android') {
        throw new Error('POST_NOTIFICATIONS permission is not granted.');
      }
    },
    getTriggerNotificationIds: async () => [...phone.pending.keys()],
    getDisplayedNotifications: async () => [...phone.tray.keys()].map((id) => ({ id })),
    cancelNotification: cancel,
    cancelAllNotificationsWithIds: (ids) => Promise.all(ids.map(cancel)),
    getInitialNotification: async () => phone.launchedBy,
    requestPermission: readSettings,
    getNotificationSettings: readSettings,
    isChannelBlocked: async (id) => id === phone.blockedChannelId,
    getPowerManagerInfo: async () => ({ activity: phone.batterySaverScreen }),
    openNotificationSettings: jest.fn(),
    openAlarmPermissionSettings: jest.fn(),
    openPowerManagerSettings: jest.fn(),
  };
  return phone;
}
