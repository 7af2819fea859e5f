import { useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useAppContext } from '@context/AppContext';
import { useLocale } from '@hooks/useLocale';
import { useOverlays } from '@hooks/useOverlays';
import { space } from '@theme/metrics';
import { Notice } from './Notice';

const SHOWN_FOR = 5000;

/** The tallest of any screen: Case List's button with the tabs. */
const BOTTOM_BARS = 124;

export function ToastView() {
  const toast = useStore(useAppContext().overlays, (overlays) => overlays.toast);
  const { hideToast, guardAgainstDoubleTap } = useOverlays();
  const { words } = useLocale();
  const { top, right, bottom, left } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(hideToast, SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) {
    return null;
  }
  if ('failure' in toast || !toast.onUndo) {
    // At the top, where neither the keyboard nor a sheet's keys are.
    return (
      <View style={[styles.toast, styles.untouchable, { top, left, right }]}>
        <Notice
          variant="inverse"
          message={'failure' in toast ? words.errors[toast.failure] : toast.message}
        />
      </View>
    );
  }

  const { message, onUndo } = toast;
  function undo(): void {
    hideToast();
    guardAgainstDoubleTap();
    onUndo();
  }
  return (
    <Pressable
      accessible={false}
      onPress={hideToast}
      style={[styles.toast, { bottom: bottom + BOTTOM_BARS, left, right }]}>
      <Notice
        variant="inverse"
        icon="ticked"
        message={message}
        action={{ label: words.common.undo, onPress: undo }}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', marginVertical: space.xs, marginHorizontal: space.sm },
  untouchable: { pointerEvents: 'none' },
});
