import { lateWarningsOf, splitByBaby, type Warning } from '@lahira/domain';
import { Button } from '@components/ui/Button';
import { EmptyMessage } from '@components/ui/EmptyMessage';
import { Header } from '@components/ui/Header';
import { Screen } from '@components/ui/Screen';
import { UnknownDataNotice } from '@components/UnknownDataNotice';
import type { LabourProps } from '@components/WithLabour';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { useOverlays } from '@hooks/useOverlays';
import { describeCase } from '@text/describeCase';
import { AcknowledgeSheet } from './AcknowledgeSheet';
import { WarningCard } from './WarningCard';

const keyOf = ({ ruleCode, first }: Warning) => ruleCode + first.id;

export function WarningsScreen({ labour }: LabourProps) {
  const { words } = useLocale();
  const { openSheet } = useOverlays();
  const { warnings, milestones } = useAssessment(labour);
  const lateKeys = lateWarningsOf(labour, useNow()).flatMap(splitByBaby).map(keyOf);

  // One that came in after the closing is news to everybody, and so is not history yet.
  const isHistory = (warning: Warning) =>
    milestones.closedAt !== undefined &&
    !splitByBaby(warning).some((own) => lateKeys.includes(keyOf(own)));
  const open = warnings.filter((warning) => warning.state === 'open' && !isHistory(warning));
  const acknowledge = (seen: Warning[]) =>
    openSheet((close) => <AcknowledgeSheet labour={labour} warnings={seen} close={close} />);

  return (
    <Screen
      header={<Header title={words.warnings.title} subtitle={describeCase(labour.case, words)} />}
      footer={
        open.length > 1 && (
          <Button
            grow
            label={words.warnings.acknowledgeAll(open.length)}
            onPress={() => acknowledge(open)}
          />
        )
      }>
      <UnknownDataNotice labour={labour} />
      {warnings.length === 0 && labour.unknownRecords.length === 0 && (
        <EmptyMessage icon="ticked" message={words.warnings.empty} />
      )}
      {warnings.map((warning) => (
        <WarningCard
          key={keyOf(warning)}
          labour={labour}
          warning={warning}
          isHistory={isHistory(warning)}
          onAcknowledge={() => acknowledge([warning])}
        />
      ))}
    </Screen>
  );
}
