import { StyleSheet, View } from 'react-native';
import { useTextScale } from '@hooks/useTextScale';
import { layout } from '@theme/layout';
import { Text } from './Text';

/** A label and its value on one line. */
export function DetailRow({ label, value }: { label: string; value: string }) {
  const textScale = useTextScale();
  return (
    <View accessible style={layout.columns}>
      <Text variant="small" color="textSecondary" style={{ flex: 2 * textScale }}>
        {label}
      </Text>
      <Text variant="label" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ value: { flex: 3 } });
