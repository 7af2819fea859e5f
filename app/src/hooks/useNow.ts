import { startOfMinute } from '@lahira/domain';
import { useSyncExternalStore } from 'react';
import { everySecond } from '@utils/everySecond';
import { useServices } from './useServices';

/** The present minute. It renders again only when the minute changes. */
export function useNow(): number {
  const { now } = useServices();
  return useSyncExternalStore(everySecond, () => startOfMinute(now()));
}
