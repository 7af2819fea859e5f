import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '@hooks/useLocale';
import { layout } from '@theme/layout';
import { space } from '@theme/metrics';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface Confirmation {
  title: string;
  subtitle?: string;
  message: string;
  details?: ReactNode;
  yes: string;
  no?: string;
}

export function ConfirmationSheet({
  title,
  subtitle,
  message,
  details,
  yes,
  no,
  onAnswer,
}: Confirmation & { onAnswer(isConfirmed?: boolean): void }) {
  const { words } = useLocale();
  const buttons = (
    <View style={layout.wrap}>
      <Button
        grow
        variant="neutral"
        label={no ?? words.common.cancel}
        onPress={() => onAnswer(false)}
      />
      <Button grow label={yes} onPress={() => onAnswer(true)} />
    </View>
  );
  return (
    <Sheet title={title} subtitle={subtitle} footer={buttons} onClose={() => onAnswer(undefined)}>
      {details}
      <Text style={styles.message}>{message}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: space.sm } });
