import type { PropsWithChildren } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { DueChip } from '@components/DueChip';
import { Header } from '@components/ui/Header';
import { IconButton } from '@components/ui/IconButton';
import { useOpenCaseSheet } from '@components/useOpenCaseSheet';
import type { LabourProps } from '@components/WithLabour';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { describeBed, describeParity, nameOfPatient } from '@text/describeCase';
import { joinParts } from '@utils/joinParts';
import { useEscort } from '../handover/useEscort';
import { CaseMenu } from './CaseMenu';

/** Up to this height the chart cannot spare a second line for a long name. */
const SMALL_PHONE_HEIGHT = 700;

export function PartographHeader({ labour, children }: PropsWithChildren<LabourProps>) {
  const { words, format } = useLocale();
  const openCaseSheet = useOpenCaseSheet();
  const [nextDue] = useAssessment(labour).due;
  const hasRoomToWrap = useSafeAreaFrame().height > SMALL_PHONE_HEIGHT;
  const { hasLeftWithoutMe } = useEscort(labour);
  const caseRecord = labour.case;
  const openMenu = () => openCaseSheet(caseRecord.id, (props) => <CaseMenu {...props} />);

  return (
    <Header
      title={nameOfPatient(caseRecord, words)}
      titleLines={hasRoomToWrap ? 3 : 1}
      subtitle={joinParts([
        // Two women whose names are not known yet must not look alike.
        caseRecord.patientName === undefined && format.clock(caseRecord.admittedAt),
        describeBed(caseRecord, words),
        describeParity(caseRecord),
      ])}>
      {children}
      {nextDue && !hasLeftWithoutMe && <DueChip due={nextDue} caseRecord={caseRecord} />}
      <IconButton icon="menu" label={words.partograph.menu} onPress={openMenu} />
    </Header>
  );
}
