import { fetusNumbers } from '@lahira/domain';
import { useWatch } from 'react-hook-form';
import { FormScreen } from '@components/form/FormScreen';
import { Card } from '@components/ui/Card';
import { useDialogs } from '@components/ui/useDialogs';
import type { LabourProps } from '@components/WithLabour';
import { useSave } from '@hooks/queries/useSave';
import { useLocale } from '@hooks/useLocale';
import { useOverlays } from '@hooks/useOverlays';
import { describeCase } from '@text/describeCase';
import { useConfirmWeight } from '../birth/useConfirmWeight';
import { IdentityCard } from '../identity/IdentityCard';
import { DiagnosisField } from '../referral/DiagnosisField';
import { AdmissionGapsCard } from './AdmissionGapsCard';
import { closingDrafts, type Closing } from './closing';
import { ClosingBabyCard } from './ClosingBabyCard';
import { ClosingReview } from './ClosingReview';
import { OutcomeCard } from './OutcomeCard';
import { useClosingForm } from './useClosingForm';

export function CloseCaseScreen({ labour }: LabourProps) {
  const { words } = useLocale();
  const { showToast } = useOverlays();
  const { save } = useSave(labour.case.id);
  const dialogs = useDialogs();
  const confirmWeight = useConfirmWeight(labour);
  const { form, stored, hasRecordChanged } = useClosingForm(labour);
  const babies = useWatch({ control: form.control, name: 'babies' });
  // A twin that a colleague adds has its values in the form one render later.
  const fetuses = fetusNumbers(labour.case).slice(0, babies.length);

  async function review(closing: Closing): Promise<boolean> {
    for (const baby of closing.babies) {
      if (!(await confirmWeight(baby?.weightGrams))) {
        return false;
      }
    }
    const { reviewTitle: title, reviewMessage: message, title: yes } = words.closeCase;
    const isConfirmed = await dialogs.confirm({
      title,
      subtitle: describeCase({ ...labour.case, ...closing.admission }, words),
      message,
      yes,
      details: <ClosingReview labour={labour} closing={closing} />,
    });
    if (isConfirmed && hasRecordChanged()) {
      showToast(words.review.changedMeanwhile);
      return false;
    }
    return isConfirmed;
  }

  async function close(closing: Closing): Promise<void> {
    await save(...closingDrafts(labour, closing));
    showToast(labour.outcome ? words.endedCase.outcomeStands : words.closeCase.closed);
  }

  return (
    <FormScreen
      form={form}
      stored={stored}
      title={words.closeCase.title}
      subtitle={describeCase(labour.case, words)}
      submitLabel={words.closeCase.review}
      confirm={review}
      onSave={close}>
      <OutcomeCard />
      <AdmissionGapsCard labour={labour} />
      {fetuses.map((fetus) => (
        <ClosingBabyCard key={fetus} labour={labour} fetus={fetus} />
      ))}
      <Card title={words.papers.finalDiagnosis}>
        <DiagnosisField path="outcome." />
      </Card>
      <IdentityCard labour={labour} />
    </FormScreen>
  );
}
