import {
  CHOICES,
  differencesIn,
  ENTITIES,
  toEntry,
  type Case,
  type Choice,
  type Conflict,
  type EntityRecord,
} from '@lahira/domain';
import { View } from 'react-native';
import { SyncMark } from '@components/SyncMark';
import { Card } from '@components/ui/Card';
import { Text } from '@components/ui/Text';
import { useOutboxActions } from '@hooks/queries/useOutboxActions';
import { useAction } from '@hooks/useAction';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { useOverlays } from '@hooks/useOverlays';
import { describeCase } from '@text/describeCase';
import { layout } from '@theme/layout';
import { ConflictSide } from './ConflictSide';
import { describeCopy, nameOfRecord } from './describeCopy';
import { FieldChoices } from './FieldChoices';

export function ConflictCard({ caseRecord, conflict }: { caseRecord: Case; conflict: Conflict }) {
  const locale = useLocale();
  const { words, format } = locale;
  const { choose } = useOutboxActions();
  const { guardAgainstDoubleTap } = useOverlays();
  const now = useNow();
  const keep = useAction((decided: Conflict, choice: Choice) =>
    choose(decided, choice).then(guardAgainstDoubleTap),
  );
  const { entity, theirs } = conflict;
  const isByField =
    ENTITIES[entity].merge === 'user_chooses_field' && !('deleted' in differencesIn(conflict));

  function wholeCopy(side: Choice) {
    const entry = toEntry({ entity, record: conflict[side] } as EntityRecord);
    return (
      <ConflictSide
        key={side}
        conflict={conflict}
        side={side}
        value={describeCopy(entity, conflict[side], caseRecord, locale)}
        detail={entry ? `${words.entry.time}: ${format.moment(entry.at, now)}` : undefined}
        onChoose={() => keep.run(conflict, side)}
      />
    );
  }

  return (
    <Card title={describeCase(caseRecord, words)}>
      <View style={layout.row}>
        <SyncMark state="conflict" />
        {isByField && (
          <Text variant="label">{nameOfRecord(entity, theirs, caseRecord, words)}</Text>
        )}
      </View>
      <Text variant="small" color="textSecondary">
        {isByField ? words.decide.fieldsHint : words.sync.conflictHint}
      </Text>
      {isByField ? (
        <FieldChoices
          key={theirs.version}
          conflict={conflict}
          onDecided={(decided) => keep.run(decided, 'mine')}
        />
      ) : (
        <View style={layout.columns}>{CHOICES.map(wholeCopy)}</View>
      )}
    </Card>
  );
}
