import { useEffect } from 'react';
import { useServices } from './useServices';

/** For when her hands are gloved or busy, and she could not unlock the phone. */
export function useKeepScreenOn(isNeeded = true): void {
  const { display } = useServices();
  useEffect(() => (isNeeded ? display.keepOn() : undefined), [display, isNeeded]);
}
