import { handoverNotesOf, hasPatientOnWard, responsibilityOf } from '@lahira/domain';
import { Button } from '@components/ui/Button';
import { Sheet } from '@components/ui/Sheet';
import { useOpenCaseSheet } from '@components/useOpenCaseSheet';
import type { LabourProps } from '@components/WithLabour';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useSaveHandovers } from '@hooks/queries/useSaveHandovers';
import { useAction } from '@hooks/useAction';
import { useLocale } from '@hooks/useLocale';
import { useOverlays } from '@hooks/useOverlays';
import { describeCase } from '@text/describeCase';
import { HandoverNote } from './HandoverNote';
import { OfferNotice } from './OfferNotice';
import { useMidwifeName } from './useMidwifeName';
import { WomanSummary } from './WomanSummary';

function ResponsibilitySheet({ labour, close }: LabourProps & { close(): void }) {
  const { words } = useLocale();
  const { showToast, guardAgainstDoubleTap } = useOverlays();
  const { me } = useColleagues();
  const saveHandovers = useSaveHandovers();
  const midwifeName = useMidwifeName(labour);
  const { midwifeId, offer } = responsibilityOf(labour);
  const canTakeOver = midwifeId !== me.id && hasPatientOnWard(labour);

  const takeOver = useAction(async () => {
    const step = offer?.offeredTo === me.id ? 'accepted' : 'taken_over';
    await saveHandovers([{ caseId: labour.case.id, step }]);
    showToast(words.handoverSteps[step]);
    guardAgainstDoubleTap();
    close();
  });

  return (
    <Sheet
      title={describeCase(labour.case, words)}
      subtitle={`${words.handover.responsible}: ${midwifeName}`}
      footer={canTakeOver && <Button label={words.handover.takeOver} onPress={takeOver.run} />}
      onClose={close}>
      <OfferNotice labour={labour} />
      {handoverNotesOf(labour).map((handover) => (
        <HandoverNote key={handover.id} handover={handover} />
      ))}
      <WomanSummary labour={labour} />
    </Sheet>
  );
}

/** Opens a woman's handover notes and summary, from where a colleague can take her over. */
export function useOpenResponsibility(): (caseId: string) => void {
  const openCaseSheet = useOpenCaseSheet();
  return (caseId) => openCaseSheet(caseId, (props) => <ResponsibilitySheet {...props} />);
}
