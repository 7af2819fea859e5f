import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import type { ClockState } from '@clock/clockState';
import { everySecond } from '@utils/everySecond';
import { useServices } from './useServices';

export function useClock<Name extends keyof ClockState>(name: Name): ClockState[Name] {
  return useStore(useServices().clock.state, (state) => state[name]);
}

/** React Native has no event for a change of the phone's clock. */
export function useWatchClock(): void {
  const { clock } = useServices();
  useEffect(() => everySecond(clock.watch), [clock]);
}

/** Calls back with the amount by which the times that a wrong clock gave must move. */
export function useOnTimeCorrected(onCorrected: (shift: number) => void): void {
  const { clock } = useServices();
  const notify = useEffectEvent(onCorrected);
  useEffect(
    () =>
      clock.state.subscribe((state, before) => {
        if (state.corrections !== before.corrections) {
          notify(state.bootedAt - before.bootedAt);
        }
      }),
    [clock],
  );
}

/** The true time at which the component was first drawn. */
export function useOpenedAt(): number {
  const { now } = useServices();
  const [openedAt, setOpenedAt] = useState(now);
  useOnTimeCorrected((shift) => setOpenedAt((time) => time + shift));
  return openedAt;
}
