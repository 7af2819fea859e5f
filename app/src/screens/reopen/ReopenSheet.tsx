import {
  babiesLeftBehind,
  closingEndsBabyChecks,
  hasMotherDied,
  isBeingCorrected,
  isClosedAsReferred,
  isInEmergency,
  reopeningFieldsSchema,
} from '@lahira/domain';
import { FormProvider, useWatch } from 'react-hook-form';
import { ChoiceField } from '@components/form/ChoiceField';
import { TextField } from '@components/form/TextField';
import { useRecordForm } from '@components/form/useRecordForm';
import { Button } from '@components/ui/Button';
import { Sheet } from '@components/ui/Sheet';
import { Text } from '@components/ui/Text';
import { useDialogs } from '@components/ui/useDialogs';
import type { LocalLabour } from '@db/localLabour';
import { useSave } from '@hooks/queries/useSave';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { useSubmit } from '@hooks/useSubmit';
import { describeCase } from '@text/describeCase';

const schema = reopeningFieldsSchema.pick({ reason: true, careGoesOn: true });

export function ReopenSheet({ labour, close }: { labour: LocalLabour; close(): void }) {
  const { words } = useLocale();
  const { reopen } = words;
  const { save } = useSave(labour.case.id);
  const dialogs = useDialogs();
  const assessment = useAssessment(labour);
  const now = useNow();
  const isResuming = isBeingCorrected(labour);
  const hasDied = hasMotherDied(labour.outcome);
  const mayBeHere = !hasDied && !isClosedAsReferred(labour);
  const needsCare = mayBeHere && isInEmergency(labour, assessment, now);
  const babyNeedsCare = !hasDied && closingEndsBabyChecks(labour, now);
  const form = useRecordForm(schema, { careGoesOn: isResuming || needsCare || babyNeedsCare });
  const { isDirty } = form.formState;
  const careGoesOn = useWatch({ control: form.control, name: 'careGoesOn' });
  const whatRings = labour.referral?.leftAt ? reopen.ringsForEscort : reopen.remindersResume;
  const hasLeftBaby = labour.referral?.leftAt !== undefined && babiesLeftBehind(labour).length > 0;

  const submit = useSubmit(form, async (fields) => {
    await save({ entity: 'reopening', fields });
    close();
  });

  return (
    <Sheet
      title={isResuming ? reopen.resumeCare : reopen.title}
      subtitle={describeCase(labour.case, words)}
      footer={
        <Button label={isResuming ? reopen.resumeCare : reopen.confirm} onPress={submit.run} />
      }
      onClose={() => dialogs.confirmDiscard(isDirty, close)}>
      <Text variant="small" color="textSecondary">
        {reopen.message}
      </Text>
      <FormProvider {...form}>
        <TextField name="reason" label={words.fields.reason} />
        {!isResuming && (
          <ChoiceField
            name="careGoesOn"
            label={reopen.question}
            options={[false, true]}
            labelOf={(goesOn) => (goesOn ? reopen.stillInCare : reopen.onlyCorrecting)}
          />
        )}
      </FormProvider>
      <Text variant="small" color="textSecondary">
        {careGoesOn ? whatRings : reopen.nothingRings}
      </Text>
      {careGoesOn === true && hasLeftBaby && (
        <Text variant="small" color="textSecondary">
          {reopen.ringsForBaby}
        </Text>
      )}
    </Sheet>
  );
}
