import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { widthOf } from '@chart/axis';
import { LABEL_WIDTH } from '@chart/drawPanels';
import { idsNear } from '@chart/idsNear';
import { PanelLabels } from '@components/chart/PanelLabels';
import { Badge } from '@components/ui/Badge';
import { Button } from '@components/ui/Button';
import { useIsForeground } from '@hooks/useIsForeground';
import { useLocale } from '@hooks/useLocale';
import { useTheme } from '@hooks/useTheme';
import { layout } from '@theme/layout';
import type { LabourViewProps } from '../LabourViewProps';
import { ChartTiles } from './ChartTiles';
import { ClockStrip } from './ClockStrip';
import { useChart } from './useChart';
import { useChartGestures, ZOOMS } from './useChartGestures';
import { useTimeScroll } from './useTimeScroll';

export function LiveChart({ labour, width, onTapEntries }: LabourViewProps & { width: number }) {
  const { partograph: words, offChart } = useLocale().words;
  const { colors } = useTheme();
  const [zoom, setZoom] = useState(1);
  const { axis, panels, nowX, focusAt, lastEntryAt, entriesOutside } = useChart(labour, zoom);
  const { scrollView, offset, firstTile, onScroll, scrollTo } = useTimeScroll(
    axis,
    width - LABEL_WIDTH,
    focusAt,
  );
  const gesture = useChartGestures(zoom, setZoom, (point) => onTapEntries(idsNear(panels, point)));
  const stepZoom = (steps: number) => setZoom(ZOOMS[ZOOMS.indexOf(zoom) + steps] ?? zoom);

  // A new reading, a turn of the phone or a return to the app brings the present back into view.
  const isForeground = useIsForeground();
  const showPresent = useEffectEvent(() => scrollTo(focusAt));
  useEffect(() => showPresent(), [lastEntryAt, isForeground, width]);

  return (
    <View
      testID="chart"
      style={[
        layout.fill,
        styles.chart,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}>
      {entriesOutside > 0 && <Badge icon="table" label={offChart.seeTable(entriesOutside)} />}
      <ClockStrip axis={axis} offset={offset} firstTile={firstTile} />
      <ScrollView>
        <View accessible role="img" aria-label={words.title} style={styles.panels}>
          <PanelLabels panels={panels} />
          <Animated.ScrollView
            horizontal
            ref={scrollView}
            onScroll={onScroll}
            scrollEventThrottle={16}
            onContentSizeChange={() => scrollTo()}>
            <GestureDetector gesture={gesture}>
              <View collapsable={false}>
                <ChartTiles panels={panels} width={widthOf(axis)} firstInView={firstTile} />
                {nowX !== undefined && (
                  <View style={[styles.nowLine, { left: nowX, backgroundColor: colors.primary }]} />
                )}
              </View>
            </GestureDetector>
          </Animated.ScrollView>
        </View>
        {lastEntryAt === undefined && (
          <View style={styles.emptyLabel}>
            <Badge label={words.noObservations} />
          </View>
        )}
        <View style={layout.row}>
          <Button
            grow
            size="sm"
            variant="ghost"
            icon="zoomOut"
            label={words.zoomOut}
            onPress={() => stepZoom(-1)}
          />
          <Button
            grow
            size="sm"
            variant="ghost"
            icon="zoomIn"
            label={words.zoomIn}
            onPress={() => stepZoom(1)}
          />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { borderTopWidth: 1 },
  panels: { flexDirection: 'row' },
  nowLine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    opacity: 0.5,
    pointerEvents: 'none',
  },
  emptyLabel: {
    position: 'absolute',
    top: 44,
    left: LABEL_WIDTH,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
