import { useStore } from 'zustand';
import { usePhone } from '@context/PhoneContext';
import type { Overlays } from '@store/createOverlayStore';

/** Only the actions, so that a toast does not render every caller again. */
export function useOverlays(): Omit<Overlays, 'sheets' | 'toast' | 'sceneChanges' | 'isShielded'> {
  return usePhone().overlays.getInitialState();
}

export function useIsSheetOpen(): boolean {
  return useStore(usePhone().overlays, ({ sheets }) => sheets.length > 0);
}

/** Nothing on the screen itself can be tapped. */
export function useIsScreenCovered(): boolean {
  return useStore(usePhone().overlays, ({ sheets, isShielded }) => sheets.length > 0 || isShielded);
}
