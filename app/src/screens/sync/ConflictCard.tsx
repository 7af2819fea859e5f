import { lastWriterOf, toEntry, type Case, type EntityRecord } from '@lahira/domain';
import { View } from 'react-native';
import { SyncMark } from '@components/SyncMark';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { Text } from '@components/ui/Text';
import type { Conflict } from '@db/localLabour';
import type { Choice } from '@db/resolveConflict';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useOutboxActions } from '@hooks/queries/useOutboxActions';
import { useAction } from '@hooks/useAction';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { useOverlays } from '@hooks/useOverlays';
import { describeCase } from '@text/describeCase';
import { layout } from '@theme/layout';
import { describeCopy } from './describeCopy';

export function ConflictCard({ caseRecord, conflict }: { caseRecord: Case; conflict: Conflict }) {
  const locale = useLocale();
  const { words, format } = locale;
  const { nameOf } = useColleagues();
  const { choose } = useOutboxActions();
  const { guardAgainstDoubleTap } = useOverlays();
  const now = useNow();
  const keep = useAction((choice: Choice) => choose(conflict, choice).then(guardAgainstDoubleTap));

  function side(choice: Choice, label: string) {
    const { entity } = conflict;
    const record = conflict[choice];
    const copy = { entity, record } as EntityRecord;
    const entry = toEntry(copy);
    return (
      <View testID={`copy-${choice}`} style={[layout.fill, layout.stack]}>
        <View style={layout.grow}>
          <Text variant="value">{describeCopy(entity, record, locale)}</Text>
          {entry && (
            <Text variant="small">{words.audit.measured(format.moment(entry.at, now))}</Text>
          )}
          <Text
            variant="small"
            color="textSecondary">{`${nameOf(lastWriterOf(copy))}, ${format.moment(record.updatedAt, now)}`}</Text>
        </View>
        <Button size="sm" variant="soft" label={label} onPress={() => keep.run(choice)} />
      </View>
    );
  }

  return (
    <Card title={describeCase(caseRecord, words)}>
      <View style={layout.row}>
        <SyncMark state="conflict" />
      </View>
      <Text variant="small" color="textSecondary">
        {words.sync.conflictHint}
      </Text>
      <View style={layout.columns}>
        {side('mine', words.sync.keepMine)}
        {side('theirs', words.sync.keepTheirs)}
      </View>
    </Card>
  );
}
