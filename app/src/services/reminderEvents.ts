import notifee, { EventType, type Event } from 'react-native-notify-kit';
import { cancelRings, ringOfId, type Ring } from './phoneRings';

type TapListener = (caseId: string) => void;

const listeners = new Set<TapListener>();

/** The case of a tap that came before any screen was there to open it. */
let waitingCaseId: string | undefined;

/**
 * Call once, outside React: an event can reach the app while no screen is mounted. `onWake` is called
 * when a reminder rings or notifications are switched on or off, and Android waits for it.
 */
export async function handleReminderEvents(onWake: () => Promise<void>): Promise<void> {
  notifee.onBackgroundEvent((event) => handleEvent(event, onWake));
  notifee.onForegroundEvent((event) => handleEvent(event, onWake));
  // Asked only here, since Android would give the same notification each time.
  const launch = await notifee.getInitialNotification();
  if (launch?.notification.id) {
    reportTap(ringOfId(launch.notification.id).caseId);
  }
}

export function watchReminderTaps(listener: TapListener): () => void {
  listeners.add(listener);
  if (waitingCaseId !== undefined) {
    listener(waitingCaseId);
    waitingCaseId = undefined;
  }
  return () => {
    listeners.delete(listener);
  };
}

async function handleEvent({ type, detail }: Event, onWake: () => Promise<void>): Promise<void> {
  if (type === EventType.APP_BLOCKED) {
    await onWake();
  }
  if (!detail.notification?.id) {
    return;
  }
  const ring = ringOfId(detail.notification.id);
  const isSameReminder = (other: Ring) =>
    other.type === ring.type && other.firstAt === ring.firstAt;

  if (type === EventType.PRESS) {
    reportTap(ring.caseId);
  }
  // A tap on the next alarm in Android's quick settings also comes as a press, before it has rung.
  const hasRung = ring.firstAt <= Date.now();
  if (hasRung && (type === EventType.PRESS || type === EventType.DISMISSED)) {
    await cancelRings(ring.caseId, isSameReminder);
  }
  if (type === EventType.DELIVERED) {
    // Android drops an app's new notifications once it has a few dozen in the tray.
    const isEarlier = (other: Ring) => isSameReminder(other) && other.index < ring.index;
    await Promise.all([cancelRings(ring.caseId, isEarlier), onWake()]);
  }
}

function reportTap(caseId: string): void {
  if (listeners.size === 0) {
    waitingCaseId = caseId;
  }
  listeners.forEach((listener) => listener(caseId));
}
