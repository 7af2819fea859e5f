import { zodResolver } from '@hookform/resolvers/zod';
import {
  fetusNumbers,
  MOTHER_CONDITIONS,
  OUTCOME_MODES,
  twinNumberOf,
  unbornFetuses,
} from '@lahira/domain';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ChoiceField } from '@components/form/ChoiceField';
import { FormScreen } from '@components/form/FormScreen';
import { SelectField } from '@components/form/SelectField';
import { Card } from '@components/ui/Card';
import { Text } from '@components/ui/Text';
import type { LabourProps } from '@components/WithLabour';
import { useSave } from '@hooks/queries/useSave';
import { useDialogs } from '@components/ui/useDialogs';
import { useLocale } from '@hooks/useLocale';
import { useOverlays } from '@hooks/useOverlays';
import { useServices } from '@hooks/useServices';
import { describeCase } from '@text/describeCase';
import { BabyFields } from '../birth/BabyFields';
import { useConfirmWeight } from '../birth/useConfirmWeight';
import { closingDrafts, closingSchema, closingValues, type Closing } from './closing';
import { ClosingReview } from './ClosingReview';

export function CloseCaseScreen({ labour }: LabourProps) {
  const { words, format } = useLocale();
  const { now } = useServices();
  const { showToast } = useOverlays();
  const { save } = useSave(labour.case.id);
  const dialogs = useDialogs();
  const confirmWeight = useConfirmWeight(labour);
  const [asOpened] = useState(labour);
  const form = useForm({
    resolver: zodResolver(closingSchema(asOpened, now)),
    defaultValues: closingValues(asOpened, format),
  });
  const isReferredOut =
    useWatch({ control: form.control, name: 'outcome.mode' }) === 'referred_out';
  const subtitle = describeCase(labour.case, words);

  async function review(closing: Closing): Promise<boolean> {
    for (const baby of closing.babies) {
      if (!(await confirmWeight(baby?.weightGrams))) {
        return false;
      }
    }
    const { reviewTitle: title, reviewMessage: message, title: yes } = words.closeCase;
    return dialogs.confirm({
      title,
      subtitle,
      message,
      yes,
      details: <ClosingReview labour={labour} closing={closing} />,
    });
  }

  async function close(closing: Closing): Promise<void> {
    await save(...closingDrafts(asOpened, closing));
    showToast(words.closeCase.closed);
  }

  return (
    <FormScreen
      form={form}
      title={words.closeCase.title}
      subtitle={subtitle}
      submitLabel={words.closeCase.review}
      confirm={review}
      onSave={close}>
      <Card>
        <SelectField name="outcome.mode" label={words.closeCase.outcome} options={OUTCOME_MODES} />
        <ChoiceField
          isOptional
          name="outcome.motherCondition"
          label={words.fields.motherCondition}
          options={MOTHER_CONDITIONS}
        />
      </Card>
      {fetusNumbers(asOpened.case).map((fetus, index) => {
        const twin = twinNumberOf(asOpened.case, fetus);
        const mayBeUnborn = isReferredOut && unbornFetuses(asOpened).includes(fetus);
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
              path={`babies.${index}.`}
              asksMode={isReferredOut || twin !== undefined}
              mayBeUnborn={mayBeUnborn}
            />
          </Card>
        );
      })}
    </FormScreen>
  );
}
