import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@components/ui/Icon';
import { Touchable } from '@components/ui/Touchable';
import { useLocale } from '@hooks/useLocale';
import { useTheme } from '@hooks/useTheme';
import { radius, space } from '@theme/metrics';
import { ZOOMS } from './useChartGestures';

/** They float over the chart's corner, which at first holds only hours that are still to come. */
export const ZoomButtons = memo(
  ({ zoom, onZoom }: { zoom: number; onZoom(zoom: number): void }) => {
    const { partograph } = useLocale().words;
    const { colors } = useTheme();

    function button(name: 'zoomIn' | 'zoomOut', step: number) {
      const next = ZOOMS[ZOOMS.indexOf(zoom) + step] ?? zoom;
      return (
        <Touchable
          aria-label={partograph[name]}
          disabled={next === zoom}
          onPress={() => onZoom(next)}>
          <View
            style={[
              styles.face,
              { backgroundColor: colors.surface, borderColor: colors.borderStrong },
            ]}>
            <Icon name={name} color="primary" size={20} />
          </View>
        </Touchable>
      );
    }

    return (
      <View style={styles.corner}>
        {button('zoomIn', 1)}
        {button('zoomOut', -1)}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: 0, bottom: 0 },
  face: { alignSelf: 'center', padding: space.sm, borderWidth: 1, borderRadius: radius.pill },
});
