import { StyleSheet, View } from 'react-native';
import { Header } from '@components/ui/Header';
import { Text } from '@components/ui/Text';
import type { LabourProps } from '@components/WithLabour';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { describeCase } from '@text/describeCase';
import { space } from '@theme/metrics';

export function EmergencyHeader({ labour, startedAt }: LabourProps & { startedAt?: number }) {
  const { words, format } = useLocale();
  const now = useNow();
  return (
    <Header title={words.emergency.title} subtitle={describeCase(labour.case, words)}>
      {startedAt !== undefined && (
        <View accessible testID="emergency-timer" style={styles.timer}>
          <Text variant="heading" color="danger">
            {format.duration(now - startedAt)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {words.readings.since(format.clock(startedAt))}
          </Text>
        </View>
      )}
    </Header>
  );
}

const styles = StyleSheet.create({ timer: { alignItems: 'flex-end', paddingRight: space.gutter } });
