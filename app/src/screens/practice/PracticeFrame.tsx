import { useMemo, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@components/ui/IconButton';
import { Sheet } from '@components/ui/Sheet';
import { Text } from '@components/ui/Text';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { useIsSheetOpen, useOverlays } from '@hooks/useOverlays';
import { usePractice } from '@hooks/usePractice';
import { useTheme } from '@hooks/useTheme';
import { layout } from '@theme/layout';
import { size, space } from '@theme/metrics';
import { joinParts } from '@utils/joinParts';
import { ClockSteps } from './ClockSteps';
import { useAskAfterPause } from './useAskAfterPause';

interface Props {
  realWardSummary: string;
}

function Band({ realWardSummary }: Props) {
  const {
    words: { practice },
    format,
  } = useLocale();
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const { openSheet } = useOverlays();
  const isSheetOpen = useIsSheetOpen();
  const { leave } = usePractice();
  const now = useNow();

  const openClock = () =>
    openSheet((close) => (
      <Sheet title={practice.moveClock} onClose={close}>
        <ClockSteps onMoved={close} />
      </Sheet>
    ));

  return (
    <View
      style={[
        styles.band,
        { top, paddingLeft: left, paddingRight: right, backgroundColor: colors.info },
      ]}>
      <View accessible style={styles.titles}>
        <Text variant="label" color="infoLight">
          {joinParts([practice.mark, format.clock(now)])}
        </Text>
        <Text variant="caption" color="infoLight" numberOfLines={1}>
          {realWardSummary}
        </Text>
      </View>
      {!isSheetOpen && (
        <IconButton
          icon="moveClock"
          color="infoLight"
          label={practice.moveClock}
          onPress={openClock}
        />
      )}
      <IconButton icon="signOut" color="infoLight" label={practice.leave} onPress={leave} />
    </View>
  );
}

/**
 * Draws Practice's band over every screen and sheet. They keep clear of it as they do of the status
 * bar, and keep their place in the window, by which they measure the keyboard.
 */
export function PracticeFrame({ realWardSummary, children }: PropsWithChildren<Props>) {
  const insets = useSafeAreaInsets();
  const belowBand = useMemo(() => ({ ...insets, top: insets.top + size.touch }), [insets]);
  const onTouch = useAskAfterPause();

  function watchWithoutTaking(): boolean {
    onTouch();
    return false;
  }

  return (
    <View style={layout.fill} onStartShouldSetResponderCapture={watchWithoutTaking}>
      <SafeAreaInsetsContext value={belowBand}>{children}</SafeAreaInsetsContext>
      <Band realWardSummary={realWardSummary} />
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
  },
  titles: { flex: 1, paddingLeft: space.gutter },
});
