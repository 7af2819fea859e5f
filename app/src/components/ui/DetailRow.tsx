import { StyleSheet, View } from 'react-native';
import { layout } from '@theme/layout';
import { Text } from './Text';

/** A label and its value on one line. */
export function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={layout.columns}>
      <Text variant="small" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="label" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ label: { flex: 2 }, value: { flex: 3 } });
