import notifee, { EventType, type Event, type Notification } from 'react-native-notify-kit';

type TapListener = (caseId: string) => void;

const listeners = new Set<TapListener>();

/** The case of a tap that came before any screen was there to open it. */
let waitingCaseId: string | undefined;

/** Call once, outside React: a tap can reach the app while no screen is mounted. */
export async function collectReminderTaps(): Promise<void> {
  notifee.onBackgroundEvent(async (event) => reportIfTap(event));
  notifee.onForegroundEvent(reportIfTap);
  // Asked only here, since Android would give the same notification each time.
  const launch = await notifee.getInitialNotification();
  report(launch?.notification);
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

function reportIfTap({ type, detail }: Event): void {
  if (type === EventType.PRESS) {
    report(detail.notification);
  }
}

function report(tapped: Notification | undefined): void {
  const caseId = tapped?.data?.caseId;
  if (typeof caseId !== 'string') {
    return;
  }
  if (listeners.size === 0) {
    waitingCaseId = caseId;
  }
  listeners.forEach((listener) => listener(caseId));
}
