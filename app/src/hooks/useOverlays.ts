import { useStore } from 'zustand';
import { useAppContext } from '@context/AppContext';
import type { Overlays } from '@store/createOverlayStore';

/** Only the actions, so that a toast does not render every caller again. */
export function useOverlays(): Omit<Overlays, 'sheets' | 'toast' | 'sceneChanges' | 'isShielded'> {
  return useAppContext().overlays.getInitialState();
}

export function useIsSheetOpen(): boolean {
  return useStore(useAppContext().overlays, ({ sheets }) => sheets.length > 0);
}

/** Nothing on the screen itself can be tapped. */
export function useIsScreenCovered(): boolean {
  return useStore(
    useAppContext().overlays,
    ({ sheets, isShielded }) => sheets.length > 0 || isShielded,
  );
}
