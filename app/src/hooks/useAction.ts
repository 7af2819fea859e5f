import { useRef, useState } from 'react';
import { useOverlays } from './useOverlays';

export interface Action<Args extends unknown[]> {
  run(...args: Args): Promise<void>;
  isRunning: boolean;
}

/** What a button does: one run at a time, however often it is tapped, with any failure shown. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const { showError } = useOverlays();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can come before the render that sets `isRunning`.
  const hasStarted = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (hasStarted.current) {
      return;
    }
    hasStarted.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      showError(error);
    }
    hasStarted.current = false;
    setIsRunning(false);
  }
  return { run, isRunning };
}
