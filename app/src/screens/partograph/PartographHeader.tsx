import { DueChip } from '@components/DueChip';
import { Header } from '@components/ui/Header';
import { IconButton } from '@components/ui/IconButton';
import { WithLabour, type LabourProps } from '@components/WithLabour';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { useOverlays } from '@hooks/useOverlays';
import { describeBed, describeParity, nameOfPatient } from '@text/describeCase';
import { joinParts } from '@utils/joinParts';
import { CaseMenu } from './CaseMenu';

export function PartographHeader({ labour }: LabourProps) {
  const { words } = useLocale();
  const { openSheet } = useOverlays();
  const [nextDue] = useAssessment(labour).due;
  const caseRecord = labour.case;
  const openMenu = () =>
    openSheet((close) => (
      <WithLabour caseId={caseRecord.id}>
        {(current) => <CaseMenu labour={current} close={close} />}
      </WithLabour>
    ));

  return (
    <Header
      title={nameOfPatient(caseRecord, words)}
      subtitle={joinParts([describeBed(caseRecord, words), describeParity(caseRecord)])}>
      {nextDue && <DueChip due={nextDue} caseRecord={caseRecord} />}
      <IconButton icon="menu" label={words.partograph.menu} onPress={openMenu} />
    </Header>
  );
}
