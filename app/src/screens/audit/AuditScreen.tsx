import { HOUR, overtakenHandoversOf, type Handover } from '@lahira/domain';
import { StyleSheet, View } from 'react-native';
import { iconOfFailure } from '@components/iconOfFailure';
import { SyncMark } from '@components/SyncMark';
import { Badge } from '@components/ui/Badge';
import { CardList } from '@components/ui/CardList';
import { FoldingSection } from '@components/ui/FoldingSection';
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
import { useTheme } from '@hooks/useTheme';
import { describeCase } from '@text/describeCase';
import { describeCode } from '@text/describeCode';
import { layout } from '@theme/layout';
import { space } from '@theme/metrics';
import { auditHours, summariseHour } from './auditHours';
import { loggedLines, offlineLines, unsentLines, type AuditLine } from './auditLines';
import { describeWrite } from './describeWrite';
import { PrintAccountButton } from './PrintAccountButton';

interface RowProps extends LabourProps {
  line: AuditLine;
  overtakenSteps: Handover[];
}

function AuditRow({ line, labour, overtakenSteps }: RowProps) {
  const { nameOf } = useColleagues();
  const locale = useLocale();
  const { words, format } = locale;
  const { colors } = useTheme();
  const { action, title, details } = describeWrite(line, locale, {
    caseRecord: labour.case,
    nameOf,
    overtakenSteps,
  });
  return (
    <View
      accessible
      testID="audit-line"
      style={[layout.stack, styles.row, { borderColor: colors.border }]}>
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
    </View>
  );
}

export function AuditScreen({ labour }: LabourProps) {
  const locale = useLocale();
  const { words, format } = locale;
  const { nameOf } = useColleagues();
  const { data: log, error, refetch } = useAudit(labour.case.id);
  let lines: AuditLine[] | undefined;
  if (error) {
    lines = offlineLines(labour);
  } else if (log) {
    lines = [...loggedLines(log), ...unsentLines(labour, ['pending'])];
  }
  const overtakenSteps = overtakenHandoversOf(labour);
  const failure = errorCodeOf(error);
  const retry = { label: words.common.retry, onPress: refetch };

  return (
    <Screen
      scrollsItself
      footer={
        lines && <PrintAccountButton labour={labour} lines={lines} isPhoneCopy={Boolean(error)} />
      }
      header={<Header title={words.audit.title} subtitle={describeCase(labour.case, words)} />}>
      <QueryView query={{ data: lines, error: null, refetch }}>
        {(oldestFirst) => (
          <CardList
            data={auditHours(oldestFirst)}
            keyExtractor={({ start }) => String(start)}
            renderItem={({ item: hour, index }) => (
              <FoldingSection
                title={`${format.dateTime(hour.start)}–${format.clock(hour.start + HOUR)}`}
                summary={summariseHour(hour.lines, nameOf, locale)}
                startsOpen={index === 0}>
                {hour.lines.map((line) => (
                  <AuditRow
                    key={line.key + line.state}
                    line={line}
                    labour={labour}
                    overtakenSteps={overtakenSteps}
                  />
                ))}
              </FoldingSection>
            )}
            ListHeaderComponent={
              error && (
                <Notice
                  variant="inverse"
                  icon={iconOfFailure(failure)}
                  message={`${words.errors[failure]} ${words.audit.phoneCopy}`}
                  action={retry}
                />
              )
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { borderTopWidth: 1, paddingTop: space.md } });
