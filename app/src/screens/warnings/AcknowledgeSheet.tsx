import {
  acknowledgedFindings,
  acknowledgementFieldsSchema,
  CARE_ACTIONS,
  manyOf,
  toIso,
  type Labour,
  type Warning,
} from '@lahira/domain';
import { FormProvider } from 'react-hook-form';
import { CheckboxField } from '@components/form/ChoiceField';
import { TextField } from '@components/form/TextField';
import { useRecordForm } from '@components/form/useRecordForm';
import { Button } from '@components/ui/Button';
import { Notice } from '@components/ui/Notice';
import { Sheet } from '@components/ui/Sheet';
import { useDialogs } from '@components/ui/useDialogs';
import { warningAppearance } from '@components/warningAppearance';
import type { Draft } from '@db/saveDrafts';
import { useSave } from '@hooks/queries/useSave';
import { useLocale } from '@hooks/useLocale';
import { useServices } from '@hooks/useServices';
import { useSubmit } from '@hooks/useSubmit';
import { describeCase } from '@text/describeCase';
import { describeWarning } from '@text/describeWarning';

const responseSchema = acknowledgementFieldsSchema
  .pick({ note: true })
  .extend({ actions: manyOf(CARE_ACTIONS).optional() });

interface Props {
  labour: Labour;
  /** As she saw them. A reading that arrives while she writes is not covered. */
  warnings: Warning[];
  close(): void;
}

export function AcknowledgeSheet({ labour, warnings, close }: Props) {
  const locale = useLocale();
  const { words } = locale;
  const { now } = useServices();
  const { save } = useSave(labour.case.id);
  const dialogs = useDialogs();
  const form = useRecordForm(responseSchema);
  const { isDirty } = form.formState;

  const submit = useSubmit(form, async ({ note, actions = [] }) => {
    // Their shared time is what ties the actions to the acknowledgements.
    const time = toIso(now());
    const acknowledgements = warnings.map((warning): Draft => ({
      entity: 'acknowledgement',
      fields: {
        ...acknowledgedFindings(warning, labour.acknowledgements),
        note,
        acknowledgedAt: time,
      },
    }));
    const notes = actions.map((action): Draft => ({
      entity: 'note',
      fields: { action, text: words.careActions[action], notedAt: time },
    }));
    await save(...acknowledgements, ...notes);
    close();
  });

  return (
    <Sheet
      title={words.warnings.acknowledge}
      subtitle={describeCase(labour.case, words)}
      footer={<Button label={words.warnings.acknowledge} onPress={submit.run} />}
      onClose={() => dialogs.confirmDiscard(isDirty, close)}>
      <Notice
        {...warningAppearance({ state: 'open', urgent: warnings.some(({ urgent }) => urgent) })}
        message={warnings
          .map((warning) => describeWarning(warning, labour.case, locale))
          .join('\n')}
      />
      <FormProvider {...form}>
        <CheckboxField
          name="actions"
          label={words.warnings.actions}
          options={CARE_ACTIONS}
          labelOf={(action) => words.careActions[action]}
        />
        <TextField multiline isOptional name="note" label={words.warnings.note} />
      </FormProvider>
    </Sheet>
  );
}
