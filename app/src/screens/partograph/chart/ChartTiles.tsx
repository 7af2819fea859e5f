import { series } from '@lahira/domain';
import { StyleSheet, View } from 'react-native';
import type { Panel } from '@chart/shapes';
import { PanelStack } from '@components/chart/PanelStack';
import { useTextScale } from '@hooks/useTextScale';
import { TILE_WIDTH } from './useTimeScroll';

interface Props {
  panels: Panel[];
  width: number;
  firstInView: number;
}

/** The panels in tiles of a bounded width. Only those in or beside the view are drawn. */
export function ChartTiles({ panels, width, firstInView }: Props) {
  const scale = useTextScale();
  const fullTileWidth = TILE_WIDTH / scale;
  return (
    <View style={styles.tiles}>
      {series(Math.ceil(width / fullTileWidth)).map((tile) => {
        const left = tile * fullTileWidth;
        const tileWidth = Math.min(fullTileWidth, width - left);
        const isNear = tile >= firstInView - 1 && tile <= firstInView + 2;
        return isNear ? (
          <PanelStack key={tile} panels={panels} left={left} width={tileWidth} scale={scale} />
        ) : (
          <View key={tile} style={{ width: tileWidth * scale }} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', pointerEvents: 'none' } });
