import { compact } from '@lahira/domain';
import notifee from 'react-native-notify-kit';

/** One notification: a reminder's first ring, or one of its repeats. */
export interface Ring {
  caseId: string;
  type: string;
  /** When the reminder first rings. It keeps an answer from cancelling the next one of the type. */
  firstAt: number;
  index: number;
}

/** The id holds the whole ring, so the phone's own lists are all that cancelling needs. */
export function idOfRing({ caseId, type, firstAt, index }: Ring): string {
  return [caseId, type, firstAt, index].join(':');
}

/** Version 1's ids end after the type. */
export function ringOfId(id: string): Ring {
  const [caseId = '', type = '', firstAt = '0', index = '0'] = id.split(':');
  return { caseId, type, firstAt: Number(firstAt), index: Number(index) };
}

/** Cancels the matching rings of a case, pending or in the tray. */
export async function cancelRings(caseId: string, matches: (ring: Ring) => boolean): Promise<void> {
  // In this order, so that one which rings meanwhile is in at least one list.
  const pendingIds = await notifee.getTriggerNotificationIds();
  const inTray = await notifee.getDisplayedNotifications();

  const ids = compact([...pendingIds, ...inTray.map(({ id }) => id)]).filter((id) => {
    const ring = ringOfId(id);
    return ring.caseId === caseId && matches(ring);
  });
  await Promise.all(ids.map((id) => notifee.cancelNotification(id)));
}
