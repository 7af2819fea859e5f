import { useEffect, type PropsWithChildren } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAppContext } from '@context/AppContext';
import { useOverlays } from '@hooks/useOverlays';
import { layout } from '@theme/layout';
import { DOUBLE_TAP_GAP } from './DoubleTapShield';
import { SheetSlide } from './SheetSlide';
import { ToastView } from './ToastView';

function TapBlocker() {
  const { overlays } = useAppContext();
  const { tapBlockCount, areTapsBlocked } = useStore(overlays);
  useEffect(() => {
    const timer = setTimeout(() => overlays.setState({ areTapsBlocked: false }), DOUBLE_TAP_GAP);
    return () => clearTimeout(timer);
  }, [overlays, tapBlockCount]);
  return areTapsBlocked ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}

/** Draws sheets and the toast over the screens. */
export function OverlayHost({ children }: PropsWithChildren) {
  const sheets = useStore(useAppContext().overlays, (overlays) => overlays.sheets);
  const { closeAllSheets, hideToast } = useOverlays();
  const top = sheets.at(-1);

  // Clear them on unmount, so that the next user does not see them.
  useEffect(() => {
    return () => {
      closeAllSheets();
      hideToast();
    };
  }, [closeAllSheets, hideToast]);
  useEffect(() => {
    if (top) {
      Keyboard.dismiss();
    }
  }, [top]);

  return (
    <View style={layout.fill}>
      <View aria-hidden={top !== undefined} collapsable={false} style={layout.fill}>
        {children}
      </View>
      {sheets.map((sheet) => (
        <View
          key={sheet.id}
          aria-hidden={sheet !== top}
          collapsable={false}
          style={StyleSheet.absoluteFill}>
          <SheetSlide>{sheet.content}</SheetSlide>
        </View>
      ))}
      <ToastView />
      <TapBlocker />
    </View>
  );
}
