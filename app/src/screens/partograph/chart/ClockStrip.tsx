import { useMemo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { widthOf, type Axis } from '@chart/axis';
import { LABEL_WIDTH } from '@chart/drawPanels';
import { clockTimes } from '@chart/panels/time';
import { staticShapes } from '@chart/shapes';
import { useLocale } from '@hooks/useLocale';
import { useTextScale } from '@hooks/useTextScale';
import { ChartTiles } from './ChartTiles';

const HEIGHT = 16;

interface Props {
  axis: Axis;
  offset: Animated.Value;
  firstTile: number;
}

/** The clock times, which stay in view however far down she scrolls. */
export function ClockStrip({ axis, offset, firstTile }: Props) {
  const locale = useLocale();
  const scale = useTextScale();
  const panels = useMemo(
    () => [
      {
        name: 'clock',
        height: HEIGHT,
        labels: [],
        ...staticShapes(clockTimes({ axis, locale }, HEIGHT / 2 + 2)),
      },
    ],
    [axis, locale],
  );
  const translateX = useMemo(() => Animated.multiply(offset, -1), [offset]);
  const width = widthOf(axis);
  return (
    <View aria-hidden style={[styles.window, { marginLeft: LABEL_WIDTH * scale }]}>
      <Animated.View style={{ width: width * scale, transform: [{ translateX }] }}>
        <ChartTiles panels={panels} width={width} firstInView={firstTile} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ window: { overflow: 'hidden' } });
