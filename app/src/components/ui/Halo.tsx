import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '@hooks/useTheme';

/** Soft rings and a few dots, which make a small picture of the icon inside them. */
export function Halo({ size, children }: PropsWithChildren<{ size: number }>) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.halo, { width: size, height: size }]}>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 100 100"
        fill={colors.primary}
        style={StyleSheet.absoluteFill}>
        <Circle cx={50} cy={50} r={46} opacity={0.06} />
        <Circle cx={50} cy={50} r={32} opacity={0.1} />
        <Circle cx={84} cy={19} r={4} opacity={0.45} />
        <Circle cx={8} cy={69} r={3} opacity={0.3} />
        <Circle cx={21} cy={14} r={1.75} opacity={0.3} />
      </Svg>
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ halo: { alignItems: 'center', justifyContent: 'center' } });
