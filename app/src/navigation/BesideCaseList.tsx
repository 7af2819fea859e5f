import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useTheme } from '@hooks/useTheme';
import { CaseListScreen } from '@screens/caseList/CaseListScreen';
import { layout } from '@theme/layout';
import { size } from '@theme/metrics';

/** On a tablet, puts Case List left of a screen. Each is given only its own part of the safe area. */
export function BesideCaseList({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const showsList = frame.height >= size.tablet && frame.width >= 2 * size.phone;
  const listWidth = insets.left + size.phone;
  const listStyle = {
    width: listWidth,
    paddingBottom: insets.bottom,
    backgroundColor: colors.background,
    borderColor: colors.border,
  };

  return (
    <View style={styles.panes}>
      {showsList && (
        <SafeAreaInsetsContext value={{ ...insets, right: 0 }}>
          <View style={[styles.list, listStyle]}>
            <CaseListScreen />
          </View>
        </SafeAreaInsetsContext>
      )}
      <SafeAreaFrameContext
        value={showsList ? { ...frame, width: frame.width - listWidth } : frame}>
        <SafeAreaInsetsContext value={showsList ? { ...insets, left: 0 } : insets}>
          <View style={layout.fill}>{children}</View>
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  list: { borderRightWidth: 1 },
});
