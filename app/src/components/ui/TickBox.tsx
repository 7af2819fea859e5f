import { StyleSheet, View } from 'react-native';
import { useTheme } from '@hooks/useTheme';
import { space } from '@theme/metrics';
import { Icon } from './Icon';

/** Only the drawing. The row around it takes the tap. */
export function TickBox({ isTicked }: { isTicked: boolean }) {
  const { colors } = useTheme();
  const boxColors = isTicked
    ? { borderColor: colors.primary, backgroundColor: colors.primary }
    : { borderColor: colors.borderStrong };

  return (
    <View style={[styles.box, boxColors]}>
      {isTicked && <Icon name="ticked" color="onPrimary" size={20} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: space.sm,
  },
});
