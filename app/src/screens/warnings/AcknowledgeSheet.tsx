import {
  acknowledgementFieldsSchema,
  toIso,
  whatSheSaw,
  type Case,
  type Warning,
} from '@lahira/domain';
import { FormProvider } from 'react-hook-form';
import { TextField } from '@components/form/TextField';
import { useRecordForm } from '@components/form/useRecordForm';
import { Button } from '@components/ui/Button';
import { Notice } from '@components/ui/Notice';
import { Sheet } from '@components/ui/Sheet';
import { warningLook } from '@components/warningLook';
import { useSave } from '@hooks/queries/useSave';
import { useLocale } from '@hooks/useLocale';
import { useServices } from '@hooks/useServices';
import { useSubmit } from '@hooks/useSubmit';
import { describeWarning } from '@i18n/describeWarning';
import { describeWoman } from '@i18n/describeWoman';
import { useAsk } from '@hooks/useAsk';

const noteSchema = acknowledgementFieldsSchema.pick({ note: true });

interface Props {
  patient: Case;
  /** As she saw it. A reading that arrives while she writes is not covered. */
  warning: Warning;
  close(): void;
}

export function AcknowledgeSheet({ patient, warning, close }: Props) {
  const locale = useLocale();
  const { words } = locale;
  const { now } = useServices();
  const { save } = useSave(patient.id);
  const ask = useAsk();
  const form = useRecordForm(noteSchema);
  const { isDirty } = form.formState;

  const submit = useSubmit(form, async ({ note }) => {
    await save({
      entity: 'acknowledgement',
      fields: { ...whatSheSaw(warning), note, acknowledgedAt: toIso(now()) },
    });
    close();
  });

  return (
    <Sheet
      title={words.warnings.acknowledge}
      subtitle={describeWoman(patient, words)}
      footer={<Button label={words.warnings.acknowledge} onPress={submit.run} />}
      onClose={() => ask.beforeLeaving(isDirty, close)}>
      <Notice {...warningLook(warning)} message={describeWarning(warning, patient, locale)} />
      <FormProvider {...form}>
        <TextField multiline isOptional name="note" label={words.warnings.note} />
      </FormProvider>
    </Sheet>
  );
}
