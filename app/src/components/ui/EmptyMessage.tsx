import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@hooks/useTheme';
import type { IconName } from '@theme/icons';
import { radius, space } from '@theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  icon: IconName;
  title?: string;
  message: string;
}

/** Fills a screen that has nothing else to show, and says what to do next. */
export function EmptyMessage({ icon, title, message, children }: Props) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors.primaryLight }]}>
        <Icon name={icon} color="primary" size={32} />
      </View>
      {title !== undefined && (
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
      )}
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
  badge: { padding: space.gutter, borderRadius: radius.pill },
});
