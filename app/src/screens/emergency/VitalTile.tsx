import { DAY } from '@lahira/domain';
import { Text } from '@components/ui/Text';
import { Tile } from '@components/ui/Tile';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { flagged } from '@text/describeReading';
import { describeWait } from '@text/describeTime';
import { joinParts } from '@utils/joinParts';
import type { Vital } from './vitalsOf';

export function VitalTile({ vital, onPress }: { vital: Vital; onPress(): void }) {
  const locale = useLocale();
  const now = useNow();
  const { name, latest, dueAt } = vital;
  // A tile has no room for the date of a reading from just before midnight.
  const describeTime = (at: number) =>
    now - at < DAY / 2 ? locale.format.clock(at) : locale.format.moment(at, now);
  const heading = joinParts([name, latest && describeTime(latest.at)]);
  const value = latest ? flagged(latest.text, latest.isAbnormal) : undefined;
  const wait = dueAt === undefined ? undefined : describeWait(dueAt - now, locale);
  const isDue = dueAt !== undefined && dueAt <= now;

  return (
    <Tile
      label={joinParts([heading, value ?? locale.words.common.notRecorded, wait], ', ')}
      variant={isDue ? 'warning' : 'neutral'}
      grows
      onPress={onPress}>
      <Text variant="caption" color="textSecondary" align="center">
        {heading}
      </Text>
      <Text variant="value" color={latest?.isAbnormal ? 'danger' : 'text'} align="center">
        {value ?? '–'}
      </Text>
      {wait !== undefined && (
        <Text variant="caption" color={isDue ? 'warning' : 'textSecondary'} align="center">
          {wait}
        </Text>
      )}
    </Tile>
  );
}
