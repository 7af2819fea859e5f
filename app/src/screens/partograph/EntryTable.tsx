import { entriesOf, groupBy } from '@lahira/domain';
import { SectionList, StyleSheet, View } from 'react-native';
import { EmptyMessage } from '@components/ui/EmptyMessage';
import { Icon } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { syncStatesOf } from '@db/localLabour';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { useTheme } from '@hooks/useTheme';
import { flagged } from '@text/describeReading';
import { describeRecord } from '@text/describeRecord';
import { layout } from '@theme/layout';
import { space } from '@theme/metrics';
import { joinParts } from '@utils/joinParts';
import type { LabourViewProps } from './LabourViewProps';

/** The chart's entries in words, the newest first: for a screen reader, and for a hand-over. */
export function EntryTable({ labour, onTapEntries }: LabourViewProps) {
  const locale = useLocale();
  const { words, format } = locale;
  const { colors } = useTheme();
  const { nameOf } = useColleagues();
  const { abnormalIds } = useAssessment(labour);
  const now = useNow();
  const syncStates = syncStatesOf(labour);
  const sections = [...groupBy(entriesOf(labour), ({ at }) => at)]
    .reverse()
    .map(([at, data]) => ({ key: String(at), at, data }));

  return (
    <SectionList
      sections={sections}
      keyExtractor={({ record }) => record.id}
      style={{ backgroundColor: colors.surface }}
      ListEmptyComponent={<EmptyMessage icon="table" message={words.partograph.noObservations} />}
      renderSectionHeader={({ section }) => (
        <Text
          role="heading"
          variant="label"
          style={[styles.line, { backgroundColor: colors.surfaceSecondary }]}>
          {format.moment(section.at, now)}
        </Text>
      )}
      renderItem={({ item: entry }) => {
        const { id, recordedBy, late } = entry.record;
        const state = syncStates.get(id) ?? 'synced';
        return (
          <Touchable onPress={() => onTapEntries([id])} style={[layout.row, styles.line]}>
            <View style={layout.fill}>
              <Text variant="label" color={abnormalIds.has(id) ? 'danger' : 'text'}>
                {flagged(describeRecord(entry, locale, labour.case), abnormalIds.has(id))}
              </Text>
              <Text variant="caption" color="textSecondary">
                {joinParts([nameOf(recordedBy), late && words.entry.late, words.syncStates[state]])}
              </Text>
            </View>
            <Icon name={state} color={state === 'synced' ? 'primary' : 'info'} size={18} />
          </Touchable>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
});
