import type { PropsWithChildren } from 'react';
import { outcomeOfCare } from '@lahira/domain';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@components/ui/Icon';
import { memoButton } from '@components/ui/memoButton';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import type { LabourProps } from '@components/WithLabour';
import { useTheme } from '@hooks/useTheme';
import type { IconName } from '@theme/icons';
import { layout } from '@theme/layout';
import { space } from '@theme/metrics';
import { LatestValues } from './LatestValues';

interface ViewButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

interface Props extends PropsWithChildren<LabourProps> {
  buttons: ViewButtonProps[];
}

const ViewButton = memoButton(({ icon, label, onPress }: ViewButtonProps) => (
  <Touchable aria-label={label} onPress={onPress} style={styles.button}>
    <Icon name={icon} color="primary" size={20} />
    <Text variant="caption" color="primary">
      {label}
    </Text>
  </Touchable>
));

/** Her latest values, and beside them a button for each of the other views. */
export function Toolbar({ labour, buttons, children }: Props) {
  const { colors } = useTheme();
  return (
    <View style={styles.toolbar}>
      <View style={layout.fill}>{!outcomeOfCare(labour) && <LatestValues labour={labour} />}</View>
      {children}
      <View style={[styles.divider, { backgroundColor: colors.border }]} />
      {buttons.map((button) => (
        <ViewButton key={button.icon} {...button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', paddingLeft: space.xs },
  divider: { width: 1, marginVertical: space.xs },
  button: { alignItems: 'center', paddingHorizontal: space.xs },
});
