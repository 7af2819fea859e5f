import { Header } from '@components/ui/Header';
import { EmptyMessage } from '@components/ui/EmptyMessage';
import { Screen } from '@components/ui/Screen';
import { UnknownDataNotice } from '@components/UnknownDataNotice';
import type { LabourProps } from '@components/WithLabour';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { describeCase } from '@text/describeCase';
import { WarningCard } from './WarningCard';

export function WarningsScreen({ labour }: LabourProps) {
  const { words } = useLocale();
  const { warnings } = useAssessment(labour);
  return (
    <Screen
      header={<Header title={words.warnings.title} subtitle={describeCase(labour.case, words)} />}>
      <UnknownDataNotice labour={labour} />
      {warnings.length === 0 && labour.unknownRecords.length === 0 && (
        <EmptyMessage icon="ticked" message={words.warnings.empty} />
      )}
      {warnings.map((warning) => (
        <WarningCard key={warning.ruleCode + warning.first.id} labour={labour} warning={warning} />
      ))}
    </Screen>
  );
}
