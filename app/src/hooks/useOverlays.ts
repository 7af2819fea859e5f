import { useStore } from 'zustand';
import { useAppContext } from '@context/AppContext';
import type { OverlayActions } from '@store/createOverlayStore';

/** Only the actions, so that a toast does not render every caller again. */
export function useOverlays(): OverlayActions {
  return useAppContext().overlays.getInitialState();
}

export function useIsSheetOpen(): boolean {
  return useStore(useAppContext().overlays, ({ sheets }) => sheets.length > 0);
}

/** Nothing on the screen itself can be tapped. */
export function useIsBehindOverlay(): boolean {
  return useStore(
    useAppContext().overlays,
    ({ sheets, areTapsBlocked }) => sheets.length > 0 || areTapsBlocked,
  );
}
