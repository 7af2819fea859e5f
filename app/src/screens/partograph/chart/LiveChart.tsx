import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { widthOf } from '@chart/axis';
import { heightOf, LABEL_WIDTH } from '@chart/drawPanels';
import { idsNear } from '@chart/idsNear';
import type { ChartPlace } from '@chart/overview';
import { PanelLabels } from '@components/chart/PanelLabels';
import { Badge } from '@components/ui/Badge';
import { useIsForeground } from '@hooks/useIsForeground';
import { useLocale } from '@hooks/useLocale';
import { useTextScale } from '@hooks/useTextScale';
import { useTheme } from '@hooks/useTheme';
import { layout } from '@theme/layout';
import { size } from '@theme/metrics';
import type { LabourViewProps } from '../LabourViewProps';
import { ChartTiles } from './ChartTiles';
import { ClockStrip } from './ClockStrip';
import { useChart } from './useChart';
import { useChartGestures } from './useChartGestures';
import { usePanelScroll } from './usePanelScroll';
import { focusToCentre, useTimeScroll } from './useTimeScroll';
import { ZoomButtons } from './ZoomButtons';

interface Props extends LabourViewProps {
  width: number;
  /** Without one, the chart opens at the present. */
  place?: ChartPlace;
}

export function LiveChart({ labour, width, place, onTapEntries }: Props) {
  const { partograph: words, offChart } = useLocale().words;
  const { colors } = useTheme();
  const [zoom, setZoom] = useState(1);
  // Lengths are in the drawing's units. On screen, each is this many dp.
  const scale = useTextScale();
  const viewWidth = width / scale - LABEL_WIDTH;
  const { axis, panels, nowX, focusAt, lastEntryAt, entriesOutside } = useChart(
    labour,
    zoom,
    viewWidth,
  );
  const openAt = place ? focusToCentre(axis, viewWidth, place.at) : focusAt;
  const { scrollView, offset, firstTile, onScroll, scrollTo } = useTimeScroll(
    axis,
    viewWidth,
    openAt,
  );
  const { drawnPanels, scrollViewProps } = usePanelScroll(panels, place?.panel);
  const gestures = useChartGestures(zoom, setZoom, ({ x, y }) =>
    onTapEntries(idsNear(panels, { x: x / scale, y: y / scale })),
  );

  // A new reading, a turn of the phone or a return to the app brings the present back into view.
  const isForeground = useIsForeground();
  const hasOpened = useRef(false);
  const showPresent = useEffectEvent(() => {
    scrollTo(hasOpened.current ? focusAt : openAt);
    hasOpened.current = true;
  });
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
      <GestureDetector gesture={gestures.scrollDown}>
        <ScrollView {...scrollViewProps} scrollEventThrottle={100}>
          <View
            accessible
            role="img"
            aria-label={words.title}
            style={[styles.panels, { height: heightOf(panels) * scale }]}>
            <PanelLabels panels={drawnPanels} scale={scale} />
            <GestureDetector gesture={gestures.scrollAcross}>
              <Animated.ScrollView
                horizontal
                ref={scrollView}
                onScroll={onScroll}
                scrollEventThrottle={16}
                contentContainerStyle={styles.hours}
                onContentSizeChange={() => scrollTo()}>
                <GestureDetector gesture={gestures.pinchOrTap}>
                  <View collapsable={false}>
                    <ChartTiles
                      panels={drawnPanels}
                      width={widthOf(axis)}
                      firstInView={firstTile}
                    />
                    {nowX !== undefined && (
                      <View
                        style={[
                          styles.nowLine,
                          { left: nowX * scale, backgroundColor: colors.primary },
                        ]}
                      />
                    )}
                  </View>
                </GestureDetector>
              </Animated.ScrollView>
            </GestureDetector>
          </View>
          {lastEntryAt === undefined && (
            <View style={[styles.emptyLabel, { left: LABEL_WIDTH * scale }]}>
              <Badge label={words.noObservations} />
            </View>
          )}
        </ScrollView>
      </GestureDetector>
      <ZoomButtons zoom={zoom} onZoom={setZoom} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { borderTopWidth: 1 },
  panels: { flexDirection: 'row' },
  // The last hour can be scrolled clear of the zoom buttons.
  hours: { paddingRight: size.touch },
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
    right: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
