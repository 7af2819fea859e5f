import { useEffect } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { usePhone } from '@context/PhoneContext';
import { useLocale } from '@hooks/useLocale';
import { useOverlays } from '@hooks/useOverlays';
import { size, space } from '@theme/metrics';
import { Notice } from './Notice';

const SHOWN_FOR = 5000;

/** At the top, clear of the back button: the bottom holds the keyboard and the keys she needs next. */
export function ToastView() {
  const toast = useStore(usePhone().overlays, (overlays) => overlays.toast);
  const { hideToast } = useOverlays();
  const { words } = useLocale();
  const { top, left, right } = useSafeAreaInsets();

  useEffect(() => {
    const timer = toast && setTimeout(hideToast, SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) {
    return null;
  }
  const { message, onUndo } =
    'failure' in toast ? { message: words.errors[toast.failure], onUndo: undefined } : toast;
  const undo = onUndo && {
    label: words.common.undo,
    onPress() {
      hideToast();
      onUndo();
    },
  };
  return (
    <Pressable accessible={false} onPress={hideToast} style={[styles.toast, { top, left, right }]}>
      <Notice tone="inverse" icon={undo ? 'ticked' : 'notice'} message={message} action={undo} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', marginTop: space.xs, marginHorizontal: size.touch },
});
