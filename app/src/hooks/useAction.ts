import { useRef, useState } from 'react';
import { useOverlays } from './useOverlays';

export interface Action<Given extends unknown[]> {
  run(...given: Given): Promise<void>;
  isRunning: boolean;
}

/** What a button does: one run at a time, however often it is tapped, with any failure shown. */
export function useAction<Given extends unknown[]>(
  act: (...given: Given) => Promise<unknown>,
): Action<Given> {
  const { showError } = useOverlays();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can come before the render that sets `isRunning`.
  const hasStarted = useRef(false);

  async function run(...given: Given): Promise<void> {
    if (hasStarted.current) {
      return;
    }
    hasStarted.current = true;
    setIsRunning(true);
    await act(...given).catch(showError);
    hasStarted.current = false;
    setIsRunning(false);
  }
  return { run, isRunning };
}
