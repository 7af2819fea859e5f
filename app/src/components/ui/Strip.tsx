import { StyleSheet, View } from 'react-native';
import { useTheme } from '@hooks/useTheme';
import { VARIANTS, type Variant } from '@theme/colors';
import type { IconName } from '@theme/icons';
import { layout } from '@theme/layout';
import { space } from '@theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface StripProps {
  message: string;
  icon: IconName;
  variant?: Variant;
  onPress?(): void;
}

export function Strip({ message, icon, variant = 'info', onPress }: StripProps) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  const style = [layout.row, styles.strip, { backgroundColor: colors[background] }];
  const content = (
    <>
      <Icon name={icon} color={foreground} size={14} />
      <Text role="status" variant="caption" color={foreground} style={layout.fill}>
        {message}
      </Text>
      {onPress && <Icon name="forward" color={foreground} size={16} />}
    </>
  );
  return onPress ? (
    <Touchable aria-label={message} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
});
