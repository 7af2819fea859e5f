import { StyleSheet, View } from 'react-native';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useLocale } from '@hooks/useLocale';
import { flagged } from '@text/describeReading';
import { layout } from '@theme/layout';
import { size, space } from '@theme/metrics';
import type { EventRow } from '../partograph/table/eventRows';

interface Props {
  row: EventRow;
  onTapEntries(ids: string[]): void;
}

export function LogRow({ row: { at, text, isAbnormal = false, entry }, onTapEntries }: Props) {
  const { format } = useLocale();
  const { nameOf } = useColleagues();
  const content = (
    <View style={[layout.row, styles.row]}>
      <Text variant="value">{format.clock(at)}</Text>
      <View style={layout.fill}>
        <Text variant="label" color={isAbnormal ? 'danger' : 'text'}>
          {flagged(text, isAbnormal)}
        </Text>
        {entry && (
          <Text variant="caption" color="textSecondary">
            {nameOf(entry.record.recordedBy)}
          </Text>
        )}
      </View>
    </View>
  );
  if (!entry) {
    return content;
  }
  return (
    <Touchable testID="log-row" onPress={() => onTapEntries([entry.record.id])}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { minHeight: size.touch, paddingVertical: space.xs } });
