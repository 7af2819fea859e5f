import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useLocale } from '@hooks/useLocale';
import { useTheme } from '@hooks/useTheme';
import { layout } from '@theme/layout';
import { radius, size, space } from '@theme/metrics';
import { Card } from './Card';

const PULSE_DURATION = 1400;

function SkeletonCard() {
  const tint = { backgroundColor: useTheme().colors.surfaceSecondary };
  return (
    <Card style={layout.row}>
      <View style={[styles.picture, tint]} />
      <View style={[layout.fill, layout.stack]}>
        <View style={[styles.line, styles.short, tint]} />
        <View style={[styles.line, tint]} />
      </View>
    </Card>
  );
}

/** Stands in for cards that are loading. */
export function Skeleton() {
  const { words } = useLocale();
  const { reducesMotion } = useTheme();
  const maxWidth = Math.min(useSafeAreaFrame().width, size.widestColumn) - 2 * space.gutter;
  const [phase] = useState(() => new Animated.Value(0));
  const opacity = phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [0.6, 1, 0.6] });

  useEffect(() => {
    if (reducesMotion) {
      return undefined;
    }
    const pulse = Animated.loop(
      Animated.timing(phase, { toValue: 1, duration: PULSE_DURATION, useNativeDriver: true }),
    );
    pulse.start();
    return () => pulse.stop();
  }, [phase, reducesMotion]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={words.common.loading}
      style={[layout.column, styles.cards, { maxWidth, opacity }]}>
      <SkeletonCard />
      <SkeletonCard />
      <SkeletonCard />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.md, paddingTop: space.sm },
  picture: { width: 56, height: 56, borderRadius: radius.control },
  line: { height: 14, borderRadius: radius.pill },
  short: { width: '50%' },
});
