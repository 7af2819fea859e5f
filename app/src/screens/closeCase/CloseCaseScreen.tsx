import {
  babiesOf,
  BABY_CARE_FIELDS,
  fetusNumbers,
  twinNumberOf,
  unbornFetuses,
} from '@lahira/domain';
import { useWatch } from 'react-hook-form';
import { FormScreen } from '@components/form/FormScreen';
import { PersonFields } from '@components/form/PersonFields';
import { Card } from '@components/ui/Card';
import { Text } from '@components/ui/Text';
import { useDialogs } from '@components/ui/useDialogs';
import type { LabourProps } from '@components/WithLabour';
import { useSave } from '@hooks/queries/useSave';
import { useLocale } from '@hooks/useLocale';
import { useOverlays } from '@hooks/useOverlays';
import { describeCase } from '@text/describeCase';
import { BabyCareFields } from '../birth/BabyCareFields';
import { BabyEndingFields } from '../birth/BabyEndingFields';
import { BabyFields } from '../birth/BabyFields';
import { useConfirmWeight } from '../birth/useConfirmWeight';
import { usePresumedAttendant } from '../birth/usePresumedAttendant';
import { IdentityCard } from '../identity/IdentityCard';
import { DiagnosisField } from '../referral/DiagnosisField';
import { AdmissionGapsCard } from './AdmissionGapsCard';
import { closingDrafts, type Closing } from './closing';
import { ClosingReview } from './ClosingReview';
import { OutcomeCard } from './OutcomeCard';
import { endsUndelivered } from './outcomeSchema';
import { useClosingForm } from './useClosingForm';

export function CloseCaseScreen({ labour }: LabourProps) {
  const { words } = useLocale();
  const { showToast } = useOverlays();
  const { save } = useSave(labour.case.id);
  const dialogs = useDialogs();
  const presumedAttendant = usePresumedAttendant(labour);
  const confirmWeight = useConfirmWeight(labour);
  const { form, stored, hasRecordChanged } = useClosingForm(labour);
  const babies = useWatch({ control: form.control, name: 'babies' });
  const outcomeMode = useWatch({ control: form.control, name: 'outcome.mode' });
  const isReferredOut = outcomeMode === 'referred_out';
  const { errors } = form.formState;
  const subtitle = describeCase(labour.case, words);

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
    showToast(words.closeCase.closed);
  }

  return (
    <FormScreen
      form={form}
      stored={stored}
      title={words.closeCase.title}
      subtitle={subtitle}
      submitLabel={words.closeCase.review}
      confirm={review}
      onSave={close}>
      <OutcomeCard />
      <AdmissionGapsCard labour={labour} />
      {fetusNumbers(labour.case)
        .slice(0, babies.length)
        .map((fetus, index) => {
          const twin = twinNumberOf(labour.case, fetus);
          const hasOwnMode =
            Boolean(babies[index]?.mode) || babiesOf(labour).some(({ mode }) => mode);
          const isUnborn = unbornFetuses(labour).includes(fetus);
          const mayBeUnborn = isReferredOut && isUnborn;
          // The care is recorded on the baby's card, and shown here only if it no longer fits.
          const hasCareError = BABY_CARE_FIELDS.some((name) => errors.babies?.[index]?.[name]);
          const path = `babies.${index}.`;
          if (isUnborn && endsUndelivered(outcomeMode)) {
            return null;
          }
          return (
            <Card
              key={fetus}
              testID={`baby-${fetus}`}
              title={twin ? words.readings.baby(twin) : words.deliveryNotes.newborn}>
              {mayBeUnborn && (
                <Text variant="small" color="textSecondary">
                  {words.closeCase.birthOptional}
                </Text>
              )}
              <BabyFields
                path={path}
                asksMode={isReferredOut || twin !== undefined || hasOwnMode}
                mayBeUnborn={mayBeUnborn}
              />
              <PersonFields name="attendedBy" path={path} presumed={presumedAttendant(fetus)} />
              {hasCareError && <BabyCareFields path={path} />}
              <BabyEndingFields path={path} />
            </Card>
          );
        })}
      <Card title={words.papers.finalDiagnosis}>
        <DiagnosisField path="outcome." />
      </Card>
      <IdentityCard labour={labour} />
    </FormScreen>
  );
}
