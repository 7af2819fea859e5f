import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '@hooks/useBackButton';
import { useIsSideways } from '@hooks/useIsSideways';
import { useLocale } from '@hooks/useLocale';
import { useTheme } from '@hooks/useTheme';
import { layout } from '@theme/layout';
import { radius, size, space } from '@theme/metrics';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { SlidingView } from './SheetSlide';
import { StandingNotice } from './StandingNotice';
import { TitleBlock } from './TitleBlock';

interface Props extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Comes before the body. Sideways it stands beside it, with the title and the footer. */
  lead?: ReactNode;
  footer?: ReactNode;
  /** Fills the screen's height, so that its top stays put when another sheet takes its place. */
  isTall?: boolean;
  onClose(): void;
}

/** Open one with `openSheet`. It is not a native modal, so toasts and sheets can cover it. */
export function Sheet({ title, subtitle, lead, footer, isTall, onClose, children }: Props) {
  const { colors } = useTheme();
  const { words } = useLocale();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isSplit = useIsSideways() && lead !== undefined;
  const footerView = footer ? <View style={styles.body}>{footer}</View> : null;

  useBackButton(onClose);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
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
      <SlidingView
        role="dialog"
        aria-modal
        aria-label={title}
        style={[
          layout.column,
          styles.sheet,
          isTall && layout.fill,
          isSplit && styles.splitSheet,
          { backgroundColor: colors.surface, paddingBottom: bottom },
        ]}>
        <View style={isSplit && layout.fill}>
          <View style={styles.header}>
            <TitleBlock title={title} subtitle={subtitle} titleLines={3} />
            <IconButton icon="close" label={words.common.close} onPress={onClose} />
          </View>
          <StandingNotice />
          {isSplit && <FormScrollView contentStyle={styles.body}>{lead}</FormScrollView>}
          {isSplit && footerView}
        </View>
        <View style={isSplit ? styles.keysPane : styles.bodyPane}>
          <FormScrollView contentStyle={[styles.body, isSplit && styles.keys]}>
            {!isSplit && lead}
            {children}
          </FormScrollView>
        </View>
        {!isSplit && footerView}
      </SlidingView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  sheet: { flexShrink: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  splitSheet: { flex: 1, flexDirection: 'row' },
  bodyPane: { flexGrow: 1, flexShrink: 1 },
  keysPane: { width: size.phone },
  keys: { paddingTop: space.xs, paddingBottom: space.xs, gap: space.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingLeft: space.gutter,
  },
  body: { paddingHorizontal: space.gutter, paddingBottom: space.sm, gap: space.sm },
});
