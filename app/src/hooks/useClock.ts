import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { ClockState } from '@clock/clockState';
import { useServices } from './useServices';

export function useClock<Name extends keyof ClockState>(name: Name): ClockState[Name] {
  return useStore(useServices().clock.state, (state) => state[name]);
}

/** React Native has no event for a change of the phone's clock. */
export function useWatchClock(): void {
  const { clock } = useServices();
  useEffect(() => {
    const timer = setInterval(clock.watch, 1000);
    return () => clearInterval(timer);
  }, [clock]);
}
