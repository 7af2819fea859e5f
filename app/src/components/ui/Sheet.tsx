import { useEffect, useEffectEvent, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '@hooks/useLocale';
import { useServices } from '@hooks/useServices';
import { useTheme } from '@hooks/useTheme';
import { layout } from '@theme/layout';
import { radius, space } from '@theme/metrics';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { StandingNotice } from './StandingNotice';
import { TitleBlock } from './TitleBlock';

interface Props extends PropsWithChildren {
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  onClose(): void;
}

/** Open one with `openSheet`. It is not a native modal, so toasts and sheets can cover it. */
export function Sheet({ title, subtitle, footer, onClose, children }: Props) {
  const { colors } = useTheme();
  const { words } = useLocale();
  const { backButton } = useServices();
  const { top, right, bottom, left } = useSafeAreaInsets();

  const onBack = useEffectEvent(onClose);
  useEffect(() => backButton.intercept(() => onBack()), [backButton]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.backdrop,
        {
          backgroundColor: colors.backdrop,
          paddingTop: top,
          paddingLeft: left,
          paddingRight: right,
        },
      ]}>
      <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[
          layout.column,
          styles.sheet,
          { backgroundColor: colors.surface, paddingBottom: bottom },
        ]}>
        <View style={styles.header}>
          <TitleBlock title={title} subtitle={subtitle} titleLines={3} />
          <IconButton icon="close" label={words.common.close} onPress={onClose} />
        </View>
        <StandingNotice />
        <FormScrollView contentStyle={styles.body}>{children}</FormScrollView>
        {footer && <View style={styles.body}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  sheet: { flexShrink: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingLeft: space.gutter,
  },
  body: { paddingHorizontal: space.gutter, paddingBottom: space.sm, gap: space.sm },
});
