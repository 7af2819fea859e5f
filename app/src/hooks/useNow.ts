import { startOfMinute } from '@lahira/domain';
import { useSyncExternalStore } from 'react';
import { useServices } from './useServices';

// Asking the clock, not counting ticks, keeps it right after hours in the background.
function everySecond(check: () => void): () => void {
  const timer = setInterval(check, 1000);
  return () => clearInterval(timer);
}

/** The present minute. It renders again only when the minute changes. */
export function useNow(): number {
  const { now } = useServices();
  return useSyncExternalStore(everySecond, () => startOfMinute(now()));
}
