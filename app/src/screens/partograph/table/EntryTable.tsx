import type { Entry } from '@lahira/domain';
import { Animated, FlatList, StyleSheet, View } from 'react-native';
import { EmptyMessage } from '@components/ui/EmptyMessage';
import { Text } from '@components/ui/Text';
import { syncStatesOf } from '@db/localLabour';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { useTextScale } from '@hooks/useTextScale';
import { useTheme } from '@hooks/useTheme';
import { phaseOf } from '@observations/observationViews';
import { describeLateEntry } from '@text/describeLateEntry';
import { space } from '@theme/metrics';
import { joinParts } from '@utils/joinParts';
import type { LabourViewProps } from '../LabourViewProps';
import { tableColumns } from './tableColumns';
import { TableHeading } from './TableHeading';
import { TableEvent, TableRound } from './TableRow';
import { tableRows, type Row } from './tableRows';
import { usePinnedLeft } from './usePinnedLeft';

const TIME_WIDTH = 48;
const ORIGIN_WIDTH = 200;

/** The chart's entries as an observation sheet: for a hand-over, and for a screen reader. */
export function EntryTable({ labour, width, onTapEntries }: LabourViewProps & { width: number }) {
  const locale = useLocale();
  const { words, format } = locale;
  const { colors } = useTheme();
  const { nameOf } = useColleagues();
  const assessment = useAssessment(labour);
  const now = useNow();
  const textScale = useTextScale();
  const { pinned, onScroll } = usePinnedLeft();

  const syncStates = syncStatesOf(labour);
  const rows = tableRows(labour, assessment, locale);
  const columns = tableColumns(rows, phaseOf(assessment.stage), textScale);
  const table = { columns, timeWidth: TIME_WIDTH * textScale, viewWidth: width, pinned };
  const fullWidth = columns.reduce(
    (sum, column) => sum + column.width,
    table.timeWidth + ORIGIN_WIDTH,
  );

  function describeOrigin(entry: Entry): string {
    const { id, recordedBy, late } = entry.record;
    return joinParts([
      nameOf(recordedBy),
      late && describeLateEntry(entry, words),
      words.syncStates[syncStates.get(id) ?? 'synced'],
    ]);
  }

  function renderRow({ item: row, index }: { item: Row; index: number }) {
    const shared = { ...table, syncStates, describeOrigin, onTapEntries };
    const day = format.date(row.at);
    return (
      <>
        {day !== format.date(rows[index - 1]?.at ?? now) && (
          <Animated.View
            style={[styles.day, { width, backgroundColor: colors.surfaceSecondary }, pinned]}>
            <Text role="heading" variant="caption">
              {day}
            </Text>
          </Animated.View>
        )}
        {'cells' in row ? (
          <TableRound {...shared} row={row} />
        ) : (
          <TableEvent {...shared} row={row} />
        )}
      </>
    );
  }

  return (
    <Animated.ScrollView
      horizontal
      persistentScrollbar
      bounces={false}
      onScroll={onScroll}
      scrollEventThrottle={16}
      style={{ backgroundColor: colors.surface }}>
      <View style={{ width: Math.max(width, fullWidth) }}>
        {columns.length > 0 && <TableHeading {...table} />}
        <FlatList
          data={rows}
          renderItem={renderRow}
          initialNumToRender={14}
          windowSize={3}
          ListFooterComponent={
            columns.length === 0 ? (
              <EmptyMessage icon="table" message={words.partograph.noObservations} />
            ) : null
          }
        />
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({ day: { paddingHorizontal: space.sm, paddingVertical: 2 } });
