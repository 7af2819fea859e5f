import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '@hooks/useTheme';
import { size } from '@theme/metrics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: big enough for a thumb, and it dims and gives a little while pressed. */
export function Touchable({ onPress, style, ...props }: TouchableProps) {
  const { reducesMotion } = useTheme();
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || props.disabled) && styles.dimmed,
        pressed && !reducesMotion && styles.pushed,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
  dimmed: { opacity: 0.6 },
  pushed: { transform: [{ scale: 0.97 }] },
});
