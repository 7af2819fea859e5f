import { Animated, StyleSheet, View } from 'react-native';
import { Halo } from '@components/ui/Halo';
import { Icon } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import { useEntrance } from '@hooks/useEntrance';
import { useLocale } from '@hooks/useLocale';
import { useTheme } from '@hooks/useTheme';
import { layout } from '@theme/layout';
import { radius, space } from '@theme/metrics';

const FADE_DURATION = 900;

export function Welcome({ babies }: { babies: number }) {
  const { welcome } = useLocale().words;
  const { colors } = useTheme();
  const opacity = useEntrance(FADE_DURATION);

  return (
    <Animated.View
      accessible
      style={[layout.row, styles.card, { backgroundColor: colors.primaryLight, opacity }]}>
      <Halo size={60}>
        <Icon name="birth" color="primary" size={24} />
      </Halo>
      <View style={layout.fill}>
        <Text variant="strong" color="primary">
          {welcome.title(babies)}
        </Text>
        <Text variant="small" color="primary">
          {welcome.message}
        </Text>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ card: { padding: space.sm, borderRadius: radius.card } });
