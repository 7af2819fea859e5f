import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '@hooks/useTheme';
import { radius, space } from '@theme/metrics';
import { Text } from './Text';

interface Props extends ViewProps {
  title?: string;
  /** For rows that bring their own height. */
  isList?: boolean;
}

export function Card({ title, isList, children, style, ...props }: Props) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.card,
        isList && styles.list,
        { backgroundColor: colors.surface, borderColor: colors.border },
        style,
      ]}
      {...props}>
      {title !== undefined && (
        <Text variant="strong" role="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1, padding: space.md, gap: space.md },
  list: { paddingVertical: space.xs, gap: 0 },
});
