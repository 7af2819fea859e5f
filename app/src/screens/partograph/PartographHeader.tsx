import { DueChip } from '@components/DueChip';
import { Header } from '@components/ui/Header';
import { IconButton } from '@components/ui/IconButton';
import { WithLabour, type LabourProps } from '@components/WithLabour';
import { useJudgement } from '@hooks/useJudgement';
import { useLocale } from '@hooks/useLocale';
import { useOverlays } from '@hooks/useOverlays';
import { describeBed, describeParity } from '@i18n/describeWoman';
import { joinParts } from '@i18n/joinParts';
import { CaseMenu } from './CaseMenu';

export function PartographHeader({ labour }: LabourProps) {
  const { words } = useLocale();
  const { openSheet } = useOverlays();
  const [nextDue] = useJudgement(labour).due;
  const patient = labour.case;
  const openMenu = () =>
    openSheet((close) => (
      <WithLabour caseId={patient.id}>
        {(current) => <CaseMenu labour={current} close={close} />}
      </WithLabour>
    ));

  return (
    <Header
      title={patient.patientName}
      subtitle={joinParts([describeBed(patient, words), describeParity(patient)])}>
      {nextDue && <DueChip due={nextDue} patient={patient} />}
      <IconButton icon="menu" label={words.partograph.menu} onPress={openMenu} />
    </Header>
  );
}
