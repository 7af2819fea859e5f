import { Header } from '@components/ui/Header';
import { Placard } from '@components/ui/Placard';
import { Screen } from '@components/ui/Screen';
import type { LabourProps } from '@components/WithLabour';
import { useJudgement } from '@hooks/useJudgement';
import { useLocale } from '@hooks/useLocale';
import { describeWoman } from '@i18n/describeWoman';
import { WarningCard } from './WarningCard';

export function WarningsScreen({ labour }: LabourProps) {
  const { words } = useLocale();
  const { warnings } = useJudgement(labour);
  return (
    <Screen
      header={<Header title={words.warnings.title} subtitle={describeWoman(labour.case, words)} />}>
      {warnings.length === 0 && <Placard icon="ticked" message={words.warnings.empty} />}
      {warnings.map((warning) => (
        <WarningCard key={warning.ruleCode + warning.first.id} labour={labour} warning={warning} />
      ))}
    </Screen>
  );
}
