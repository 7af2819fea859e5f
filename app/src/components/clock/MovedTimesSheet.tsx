import { groupBy } from '@lahira/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { canMoveBack, useMovedEntries, type MovedEntry } from '@hooks/queries/useMovedEntries';
import { useAction } from '@hooks/useAction';
import { useLocale } from '@hooks/useLocale';
import { describeCase } from '@text/describeCase';
import { layout } from '@theme/layout';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { MovedEntryRow } from './MovedEntryRow';

const keyOf = ({ id, field }: MovedEntry) => `${id} ${field}`;

export function MovedTimesSheet({ onClose }: { onClose(): void }) {
  const { words } = useLocale();
  const { entries, confirm } = useMovedEntries();
  const [isUnticked, setIsUnticked] = useState<Record<string, boolean>>({});
  const unticked = entries.filter((entry) => isUnticked[keyOf(entry)] && canMoveBack(entry));
  const finish = useAction((moveBack: MovedEntry[]) => confirm(moveBack).then(onClose));
  const toggle = (key: string) => setIsUnticked({ ...isUnticked, [key]: !isUnticked[key] });

  const buttons = (
    <View style={layout.wrap}>
      {entries.every(({ labour }) => !labour.outcome) && entries.some(canMoveBack) && (
        <Button
          grow
          variant="neutral"
          label={words.clock.keepAll}
          onPress={() => finish.run(entries.filter(canMoveBack))}
        />
      )}
      {unticked.length < entries.length && (
        <Button
          grow
          label={
            unticked.length === 0
              ? words.clock.moveAll
              : words.clock.moveSome(entries.length - unticked.length)
          }
          onPress={() => finish.run(unticked)}
        />
      )}
    </View>
  );
  return (
    <Sheet title={words.clock.movedTitle} footer={buttons} onClose={onClose}>
      <Text variant="small" color="textSecondary">
        {words.clock.movedMessage}
      </Text>
      {[...groupBy(entries, (entry) => entry.caseId)].map(([caseId, entriesOfCase]) => (
        <View key={caseId}>
          <Text variant="strong">{describeCase(entriesOfCase[0].labour.case, words)}</Text>
          {entriesOfCase[0].labour.outcome && <Text variant="small">{words.clock.closedCase}</Text>}
          {entriesOfCase.map((entry) => (
            <MovedEntryRow
              key={keyOf(entry)}
              entry={entry}
              isTicked={!isUnticked[keyOf(entry)]}
              onToggle={() => toggle(keyOf(entry))}
            />
          ))}
        </View>
      ))}
    </Sheet>
  );
}
