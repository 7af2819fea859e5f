import {
  acknowledgedFindings,
  acknowledgementFieldsSchema,
  toIso,
  type Labour,
  type Warning,
} from '@lahira/domain';
import { FormProvider } from 'react-hook-form';
import { TextField } from '@components/form/TextField';
import { useRecordForm } from '@components/form/useRecordForm';
import { Button } from '@components/ui/Button';
import { Notice } from '@components/ui/Notice';
import { Sheet } from '@components/ui/Sheet';
import { warningAppearance } from '@components/warningAppearance';
import { useSave } from '@hooks/queries/useSave';
import { useLocale } from '@hooks/useLocale';
import { useServices } from '@hooks/useServices';
import { useSubmit } from '@hooks/useSubmit';
import { describeWarning } from '@text/describeWarning';
import { describeCase } from '@text/describeCase';
import { useDialogs } from '@components/ui/useDialogs';

const noteSchema = acknowledgementFieldsSchema.pick({ note: true });

interface Props {
  labour: Labour;
  /** As she saw it. A reading that arrives while she writes is not covered. */
  warning: Warning;
  close(): void;
}

export function AcknowledgeSheet({ labour, warning, close }: Props) {
  const locale = useLocale();
  const { words } = locale;
  const { now } = useServices();
  const { save } = useSave(labour.case.id);
  const dialogs = useDialogs();
  const form = useRecordForm(noteSchema);
  const { isDirty } = form.formState;

  const submit = useSubmit(form, async ({ note }) => {
    await save({
      entity: 'acknowledgement',
      fields: {
        ...acknowledgedFindings(warning, labour.acknowledgements),
        note,
        acknowledgedAt: toIso(now()),
      },
    });
    close();
  });

  return (
    <Sheet
      title={words.warnings.acknowledge}
      subtitle={describeCase(labour.case, words)}
      footer={<Button label={words.warnings.acknowledge} onPress={submit.run} />}
      onClose={() => dialogs.confirmDiscard(isDirty, close)}>
      <Notice
        {...warningAppearance(warning)}
        message={describeWarning(warning, labour.case, locale)}
      />
      <FormProvider {...form}>
        <TextField multiline isOptional name="note" label={words.warnings.note} />
      </FormProvider>
    </Sheet>
  );
}
