import { StyleSheet } from 'react-native';
import type { ColorName } from '@theme/colors';
import type { IconName } from '@theme/icons';
import { Icon } from './Icon';
import { Touch, type TouchProps } from './Touch';

interface Props extends TouchProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

export function IconButton({ icon, label, color, style, ...props }: Props) {
  return (
    <Touch aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} color={color} size={24} />
    </Touch>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
