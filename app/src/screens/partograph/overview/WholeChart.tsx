import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { widthOf, type Span } from '@chart/axis';
import type { Plot } from '@chart/chartModel';
import { drawOverview, placeAt, type ChartPlace, type Size } from '@chart/overview';
import { PanelLabels } from '@components/chart/PanelLabels';
import { PanelStack } from '@components/chart/PanelStack';
import { useLocale } from '@hooks/useLocale';

interface Props extends Span, Size {
  plot: Plot;
  onTap(place: ChartPlace): void;
}

export function WholeChart({ plot, start, hours, width, height, onTap }: Props) {
  const locale = useLocale();
  const overview = useMemo(
    () => drawOverview(plot, { start, hours }, { width, height }, locale),
    [plot, start, hours, width, height, locale],
  );
  const { axis, scale, columns } = overview;
  const tap = useTapGesture({
    onActivate(point) {
      const place = placeAt(overview, point);
      if (place) {
        onTap(place);
      }
    },
  });

  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        role="img"
        aria-label={locale.words.overview.title}
        collapsable={false}
        style={[StyleSheet.absoluteFill, styles.columns]}>
        {columns.map((panels, index) => (
          <View key={index} style={styles.column}>
            <PanelLabels panels={panels} scale={scale} />
            <PanelStack panels={panels} left={0} width={widthOf(axis)} scale={scale} />
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { flexDirection: 'row', pointerEvents: 'none' },
});
