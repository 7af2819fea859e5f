import { FlatList, View } from 'react-native';
import { SyncMark } from '@components/SyncMark';
import { Badge } from '@components/ui/Badge';
import { Card } from '@components/ui/Card';
import { Header } from '@components/ui/Header';
import { Notice } from '@components/ui/Notice';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { Text } from '@components/ui/Text';
import type { LabourProps } from '@components/WithLabour';
import { errorCodeOf } from '@errors/AppError';
import { useAudit } from '@hooks/queries/useAudit';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useLocale } from '@hooks/useLocale';
import { describeCase } from '@text/describeCase';
import { describeCode } from '@text/describeCode';
import { layout } from '@theme/layout';
import { loggedLines, offlineLines, unsentLines, type AuditLine } from './auditLines';
import { describeWrite } from './describeWrite';

function AuditCard({ line, labour }: LabourProps & { line: AuditLine }) {
  const { nameOf } = useColleagues();
  const locale = useLocale();
  const { words, format } = locale;
  const { action, title, details } = describeWrite(line, locale, {
    caseRecord: labour.case,
    nameOf,
  });
  return (
    <Card accessible testID="audit-line" style={layout.stack}>
      <View style={layout.wrap}>
        <Badge label={action} />
        {line.late && <Badge icon="time" label={words.entry.late} />}
        {line.state !== 'synced' && <SyncMark state={line.state} />}
      </View>
      <View>
        <Text variant="strong">{title}</Text>
        {details.length > 0 && <Text variant="small">{details.join('\n')}</Text>}
        {line.reason && (
          <Text variant="label" color="info">
            {describeCode(words.denials, line.reason, words)}
          </Text>
        )}
        <Text variant="small" color="textSecondary">
          {words.audit.by(nameOf(line.userId), format.dateTime(line.editedAt))}
        </Text>
        {line.sentBy && (
          <Text variant="small" color="textSecondary">
            {words.formerMemberEntries.sentBy(nameOf(line.sentBy))}
          </Text>
        )}
        {line.putBackBy && (
          <Text variant="small" color="textSecondary">
            {words.audit.putBackBy(nameOf(line.putBackBy))}
          </Text>
        )}
      </View>
    </Card>
  );
}

export function AuditScreen({ labour }: LabourProps) {
  const { words } = useLocale();
  const { data: log, error, refetch } = useAudit(labour.case.id);
  let lines: AuditLine[] | undefined;
  if (error) {
    lines = offlineLines(labour);
  } else if (log) {
    lines = [...loggedLines(log), ...unsentLines(labour, ['pending'])];
  }
  const failure = errorCodeOf(error);
  const retry = { label: words.common.retry, onPress: refetch };

  return (
    <Screen
      scrollsItself
      header={<Header title={words.audit.title} subtitle={describeCase(labour.case, words)} />}>
      <QueryView query={{ data: lines, error: null, refetch }}>
        {(oldestFirst) => (
          <FlatList
            data={[...oldestFirst].reverse()}
            keyExtractor={({ key, state }) => key + state}
            renderItem={({ item }) => <AuditCard line={item} labour={labour} />}
            ListHeaderComponent={
              error && (
                <Notice
                  variant="inverse"
                  icon={failure === 'unreachable' ? 'offline' : 'notice'}
                  message={`${words.errors[failure]} ${words.audit.phoneCopy}`}
                  action={retry}
                />
              )
            }
            contentContainerStyle={[layout.column, layout.page]}
          />
        )}
      </QueryView>
    </Screen>
  );
}
