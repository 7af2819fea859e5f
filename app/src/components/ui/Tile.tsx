import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsSideways } from '@hooks/useIsSideways';
import { useTheme } from '@hooks/useTheme';
import { VARIANTS, type Variant } from '@theme/colors';
import { radius, space } from '@theme/metrics';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends PropsWithChildren {
  label: string;
  /** Without one, the tile has no background. */
  variant?: Variant;
  /** Takes half of a row in place of a third. */
  isWide?: boolean;
  /** Also takes the room that its row has left. */
  grows?: boolean;
  onPress(): void;
}

/** A button in a `TileGrid`. */
export function Tile({ label, variant, isWide, grows, onPress, children }: Props) {
  const { colors } = useTheme();
  const isSideways = useIsSideways();
  const backgroundColor = variant ? colors[VARIANTS[variant].background] : undefined;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[
        styles.tile,
        isSideways && styles.sidewaysTile,
        isWide && styles.wide,
        grows && styles.growing,
      ]}>
      <View style={[styles.face, { backgroundColor }]}>{children}</View>
    </Touchable>
  );
}

/** Three tiles to a row, or six sideways. */
export function TileGrid({ title, children }: PropsWithChildren<{ title?: string }>) {
  return (
    <View>
      {title !== undefined && (
        <Text role="heading" variant="label" color="textSecondary">
          {title}
        </Text>
      )}
      <View style={styles.grid}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -10 },
  tile: { width: '33.3%', padding: 2 },
  wide: { width: '50%' },
  growing: { flexGrow: 1 },
  sidewaysTile: { width: '16.6%' },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.control,
  },
});
