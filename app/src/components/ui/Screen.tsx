import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@hooks/useTheme';
import { layout } from '@theme/layout';
import { space } from '@theme/metrics';
import { FormScrollView } from './FormScrollView';
import { StandingNotice } from './StandingNotice';

interface Props extends PropsWithChildren {
  header?: ReactNode;
  /** The main actions. They stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Just above the footer, where its coming and going moves nothing else. */
  banner?: ReactNode;
  /** For a list or a chart that does its own scrolling. */
  scrollsItself?: boolean;
  /** The tab bar already clears the phone's bottom edge. */
  isTab?: boolean;
}

export function Screen({ header, footer, banner, scrollsItself, isTab, children }: Props) {
  const { colors } = useTheme();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const safeArea = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: isTab ? 0 : bottom,
    paddingLeft: left,
  };

  // Edge to edge, Android does not resize the window for the keyboard either.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which would otherwise stay as a gap above it.
      keyboardVerticalOffset={-safeArea.paddingBottom}
      style={[layout.fill, { backgroundColor: colors.background }]}>
      <View style={[layout.fill, safeArea]}>
        {header}
        {scrollsItself ? (
          <View style={layout.fill}>{children}</View>
        ) : (
          <FormScrollView contentStyle={[layout.column, layout.page]}>{children}</FormScrollView>
        )}
        <StandingNotice />
        {banner}
        {footer && (
          <View style={[styles.footer, { borderColor: colors.border }]}>
            <View style={[layout.column, layout.columns]}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1, paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
