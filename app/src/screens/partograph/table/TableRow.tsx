import { compact, type Entry } from '@lahira/domain';
import { Animated, StyleSheet, View } from 'react-native';
import { Icon } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import type { SyncState } from '@db/localLabour';
import { useLocale } from '@hooks/useLocale';
import { useTheme } from '@hooks/useTheme';
import { flagged } from '@text/describeReading';
import { joinParts } from '@utils/joinParts';
import type { EventRow } from './eventRows';
import type { Column } from './tableColumns';
import { tableStyles, type TableLayout } from './TableLayout';
import type { RoundRow, Row } from './tableRows';

interface Props<Shown extends Row> extends TableLayout {
  row: Shown;
  syncStates: Map<string, SyncState>;
  /** Who recorded it, and whether it has been sent. */
  describeOrigin(entry: Entry): string;
  onTapEntries(ids: string[]): void;
}

/** When the row began and, if later, when it ended. An icon marks a row that is not yet synced. */
function TimeCell({ row, entries, timeWidth, syncStates }: Props<Row> & { entries: Entry[] }) {
  const { format } = useLocale();
  const { colors } = useTheme();
  const endedAt = entries.at(-1)?.at ?? row.at;
  const unsynced = compact(entries.map(({ record }) => syncStates.get(record.id))).find(
    (state) => state !== 'synced',
  );
  return (
    <View style={[tableStyles.cell, styles.time, { width: timeWidth, borderColor: colors.border }]}>
      <Text variant="caption">{format.clock(row.at)}</Text>
      {unsynced && <Icon name={unsynced} color="info" size={14} />}
      {!unsynced && endedAt > row.at && (
        <Text variant="caption" color="textSecondary">{`–${format.clock(endedAt)}`}</Text>
      )}
    </View>
  );
}

export function TableRound(props: Props<RoundRow>) {
  const { row, columns, pinned, describeOrigin, onTapEntries } = props;
  const { format } = useLocale();
  const { colors } = useTheme();
  const entries = row.cells.map(({ entry }) => entry);

  function cellIn({ title, width }: Column) {
    const cell = row.cells.find(({ column }) => column === title);
    const style = [tableStyles.cell, { width, borderColor: colors.border }];
    if (!cell) {
      return <View key={title} style={style} />;
    }
    const { entry, isAbnormal } = cell;
    const text = flagged(cell.text, isAbnormal);
    return (
      <Touchable
        key={title}
        aria-label={joinParts([`${title} ${text}`, format.clock(entry.at), describeOrigin(entry)])}
        onPress={() => onTapEntries([entry.record.id])}
        style={[style, isAbnormal && { backgroundColor: colors.dangerLight }]}>
        <Text variant="label" color={isAbnormal ? 'danger' : 'text'} align="center">
          {text}
        </Text>
      </Touchable>
    );
  }

  return (
    <View testID="round" style={[tableStyles.row, { borderColor: colors.border }]}>
      <Animated.View style={[tableStyles.pinned, { backgroundColor: colors.surface }, pinned]}>
        <TimeCell {...props} entries={entries} />
      </Animated.View>
      {columns.map(cellIn)}
      <View style={tableStyles.wideCell}>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {[...new Set(entries.map(describeOrigin))].join('; ')}
        </Text>
      </View>
    </View>
  );
}

export function TableEvent(props: Props<EventRow>) {
  const { row, viewWidth, pinned, describeOrigin, onTapEntries } = props;
  const { entry, isAbnormal = false } = row;
  const { colors } = useTheme();
  const backgroundColor = isAbnormal ? colors.dangerLight : colors.background;
  const text = (
    <Text variant="label" color={isAbnormal ? 'danger' : 'text'} numberOfLines={3}>
      {flagged(row.text, isAbnormal)}
      {entry && <Text variant="caption" color="textSecondary">{`  ${describeOrigin(entry)}`}</Text>}
    </Text>
  );

  return (
    <View style={[tableStyles.row, { backgroundColor, borderColor: colors.border }]}>
      <Animated.View style={[tableStyles.pinned, { width: viewWidth }, pinned]}>
        <TimeCell {...props} entries={compact([entry])} />
        {entry ? (
          <Touchable onPress={() => onTapEntries([entry.record.id])} style={tableStyles.wideCell}>
            {text}
          </Touchable>
        ) : (
          <View style={tableStyles.wideCell}>{text}</View>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ time: { alignItems: 'center' } });
