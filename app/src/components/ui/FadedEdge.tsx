import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '@hooks/useTheme';

/** Fades the right edge of a scrolling row, so that a number cut there is not read as whole. */
export const FadedEdge = memo(() => {
  const { background } = useTheme().colors;
  return (
    <View aria-hidden style={styles.edge}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="fadedEdge">
            <Stop offset={0} stopColor={background} stopOpacity={0} />
            <Stop offset={1} stopColor={background} stopOpacity={0.8} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#fadedEdge)" />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  edge: { position: 'absolute', top: 0, right: 0, bottom: 0, width: 32, pointerEvents: 'none' },
});
