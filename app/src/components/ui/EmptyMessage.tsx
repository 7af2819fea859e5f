import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@theme/icons';
import { space } from '@theme/metrics';
import { Halo } from './Halo';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  icon: IconName;
  title?: string;
  message: string;
}

/** Fills a screen that has nothing else to show, and says what to do next. */
export function EmptyMessage({ icon, title, message, children }: Props) {
  return (
    <View style={styles.container}>
      <Halo size={128}>
        <Icon name={icon} color="primary" size={36} />
      </Halo>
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
});
