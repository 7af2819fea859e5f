import { StyleSheet } from 'react-native';
import type { ColorName } from '@theme/colors';
import type { IconName } from '@theme/icons';
import { Icon } from './Icon';
import { memoButton } from './memoButton';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

export const IconButton = memoButton(({ icon, label, color, style, ...props }: Props) => {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} color={color} size={24} />
    </Touchable>
  );
});

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
