import { ENTITIES, type CaseFields, type FormerMemberEntry } from '@lahira/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { Badge } from '@components/ui/Badge';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { Text } from '@components/ui/Text';
import { useDialogs } from '@components/ui/useDialogs';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useDecideOnFormerMemberEntries } from '@hooks/queries/useFormerMemberEntries';
import { useLabour } from '@hooks/queries/useLabours';
import { useAction } from '@hooks/useAction';
import { useGuardedAction } from '@hooks/useGuardedAction';
import { useLocale } from '@hooks/useLocale';
import { useOverlays } from '@hooks/useOverlays';
import { describeCase } from '@text/describeCase';
import { describeCode } from '@text/describeCode';
import { layout } from '@theme/layout';
import { joinParts } from '@utils/joinParts';
import { describeWrite } from '../audit/describeWrite';

const SHOWN_AT_FIRST = 3;

function EntryLine({ entry, caseRecord }: { entry: FormerMemberEntry; caseRecord?: CaseFields }) {
  const locale = useLocale();
  const { words, format } = locale;
  const { nameOf } = useColleagues();
  const { action, title, details } = caseRecord
    ? describeWrite(entry, locale, { caseRecord, nameOf })
    : { action: undefined, title: describeCode(words.entities, entry.entity, words), details: [] };
  return (
    <View accessible>
      <Text variant="label">{joinParts([action, title])}</Text>
      {details.length > 0 && <Text variant="small">{details.join('\n')}</Text>}
      <Text variant="small" color="textSecondary">
        {words.audit.by(nameOf(entry.userId), format.dateTime(entry.editedAt))}
      </Text>
    </View>
  );
}

/** One woman's entries. They are taken in or left out together, since they build on each other. */
export function FormerMemberCard({
  caseId,
  entries,
}: {
  caseId: string;
  entries: FormerMemberEntry[];
}) {
  const { words: allWords } = useLocale();
  const words = allWords.formerMemberEntries;
  const { showToast } = useOverlays();
  const dialogs = useDialogs();
  const decide = useDecideOnFormerMemberEntries();
  const { data: labour } = useLabour(caseId);
  const [showsAll, setShowsAll] = useState(false);

  const admission = entries.find(({ entity }) => entity === 'case');
  const caseFields = labour?.case ?? ENTITIES.case.schema.safeParse(admission?.fields).data;
  const title = caseFields ? describeCase(caseFields, allWords) : words.unknownCase;
  const shown = showsAll ? entries : entries.slice(0, SHOWN_AT_FIRST);

  const take = useGuardedAction(async () => {
    const { refused } = await decide('take', entries);
    showToast(refused > 0 ? words.partlyTaken(refused) : words.taken);
  });
  const leaveOut = useAction(async () => {
    const isConfirmed = await dialogs.confirm({
      title: words.leaveOutTitle,
      subtitle: title,
      message: words.leaveOutMessage,
      yes: words.leaveOut,
    });
    if (isConfirmed) {
      await decide('leave_out', entries);
    }
  });

  return (
    <Card title={title}>
      {labour === null && (
        <View style={layout.wrap}>
          <Badge label={words.newCase} />
        </View>
      )}
      {shown.map((entry) => (
        <EntryLine key={entry.writeId} entry={entry} caseRecord={caseFields} />
      ))}
      {shown.length < entries.length && (
        <Button
          size="sm"
          variant="ghost"
          label={words.showAll(entries.length)}
          onPress={() => setShowsAll(true)}
        />
      )}
      <View style={layout.wrap}>
        <Button
          grow
          variant="neutral"
          label={words.leaveOut}
          loading={leaveOut.isRunning}
          onPress={leaveOut.run}
        />
        <Button grow label={words.take} loading={take.isRunning} onPress={take.run} />
      </View>
    </Card>
  );
}
