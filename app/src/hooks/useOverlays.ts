import { useStore } from 'zustand';
import { usePhone } from '@context/PhoneContext';
import type { Overlays } from '@store/createOverlayStore';

/** Only the actions, so that a toast does not render every caller again. */
export function useOverlays(): Omit<Overlays, 'sheets' | 'toast' | 'sceneChanges'> {
  return usePhone().overlays.getInitialState();
}

export function useIsSheetOpen(): boolean {
  return useStore(usePhone().overlays, ({ sheets }) => sheets.length > 0);
}
