import {
  ENTITIES,
  lastWriterOf,
  type Choice,
  type Conflict,
  type EntityRecord,
} from '@lahira/domain';
import { View } from 'react-native';
import { Button } from '@components/ui/Button';
import { Text } from '@components/ui/Text';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { layout } from '@theme/layout';

interface Props {
  conflict: Conflict;
  side: Choice;
  value: string;
  detail?: string;
  isChosen?: boolean;
  onChoose(): void;
}

export function ConflictSide({ conflict, side, value, detail, isChosen, onChoose }: Props) {
  const { words, format } = useLocale();
  const { nameOf } = useColleagues();
  const now = useNow();
  const record = conflict[side];
  const writer = nameOf(lastWriterOf({ entity: conflict.entity, record } as EntityRecord));
  // In a merged record the last writer, often she herself, need not be who gave this value.
  const isMerged = side === 'theirs' && ENTITIES[conflict.entity].merge === 'user_chooses_field';
  return (
    <View testID={`copy-${side}`} style={[layout.fill, layout.stack]}>
      <View style={layout.grow}>
        <Text variant="value">{value}</Text>
        {detail !== undefined && <Text variant="small">{detail}</Text>}
        <Text variant="small" color="textSecondary">
          {isMerged ? words.decide.inRecord : `${writer}, ${format.moment(record.updatedAt, now)}`}
        </Text>
      </View>
      <Button
        size="sm"
        variant={isChosen ? 'primary' : 'soft'}
        aria-selected={isChosen}
        label={side === 'mine' ? words.sync.keepMine : words.sync.keepTheirs}
        onPress={onChoose}
      />
    </View>
  );
}
