import type { Case, Entry } from '@lahira/domain';
import { StyleSheet, View } from 'react-native';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useLocale } from '@hooks/useLocale';
import { flagged } from '@text/describeReading';
import { describeRecord } from '@text/describeRecord';
import { layout } from '@theme/layout';
import { space } from '@theme/metrics';

interface Props {
  entry: Entry;
  caseRecord: Case;
  isAbnormal: boolean;
  onPress(): void;
}

export function LogRow({ entry, caseRecord, isAbnormal, onPress }: Props) {
  const locale = useLocale();
  const { nameOf } = useColleagues();
  return (
    <Touchable testID="log-row" onPress={onPress} style={[layout.row, styles.row]}>
      <Text variant="value">{locale.format.clock(entry.at)}</Text>
      <View style={layout.fill}>
        <Text variant="label" color={isAbnormal ? 'danger' : 'text'}>
          {flagged(describeRecord(entry, locale, caseRecord), isAbnormal)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {nameOf(entry.record.recordedBy)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.xs } });
