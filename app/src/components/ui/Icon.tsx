import { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from '@hooks/useTheme';
import type { ColorName } from '@theme/colors';
import { icons, type IconName } from '@theme/icons';

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export const Icon = memo(({ name, color = 'text', size = 22 }: Props) => {
  const { colors } = useTheme();
  const Drawing = icons[name];
  return (
    <View aria-hidden>
      <Drawing color={colors[color]} size={size} />
    </View>
  );
});
