import { startOfMinute } from '@lahira/domain';
import { useSyncExternalStore } from 'react';
import { useServices } from './useServices';

// Timers pause in the background, so each tick reads the clock instead of counting.
export function everySecond(check: () => void): () => void {
  const timer = setInterval(check, 1000);
  return () => clearInterval(timer);
}

/** The present minute. It renders again only when the minute changes. */
export function useNow(): number {
  const { now } = useServices();
  return useSyncExternalStore(everySecond, () => startOfMinute(now()));
}
