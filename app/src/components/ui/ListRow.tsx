import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@theme/icons';
import { layout } from '@theme/layout';
import { size, space } from '@theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { TintedIcon } from './TintedIcon';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({ title, detail, icon, trailing, onPress }: Props) {
  const content = (
    <>
      {icon && <TintedIcon name={icon} />}
      <View style={layout.fill}>
        <Text>{title}</Text>
        {detail ? (
          <Text variant="small" color="textSecondary">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing}
      {onPress && <Icon name="forward" color="textSecondary" size={18} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.touch,
    paddingVertical: space.sm,
  },
});
