import {
  acknowledgedFindings,
  acknowledgementFieldsSchema,
  CARE_ACTIONS,
  HOUR,
  manyOf,
  toIso,
  withoutDeleted,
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
import { describeNote } from '@text/describeNote';
import { describeWarning } from '@text/describeWarning';
import { actionDraft } from '../emergency/actionDraft';

const responseSchema = acknowledgementFieldsSchema
  .pick({ note: true })
  .extend({ actions: manyOf(CARE_ACTIONS).optional() });

const JUST_DONE_WITHIN = HOUR;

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
  // Ticking one of these would put it in the record a second time.
  const justDone = withoutDeleted(labour.notes).filter(
    ({ action, notedAt }) => action !== undefined && now() - Date.parse(notedAt) < JUST_DONE_WITHIN,
  );
  const toOffer = CARE_ACTIONS.filter((action) => justDone.every((done) => done.action !== action));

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
    const notes = actions.map((action) => actionDraft(action, time, words));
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
      {justDone.length > 0 && (
        <Notice
          variant="soft"
          icon="ticked"
          message={words.warnings.alreadyRecorded(
            justDone
              .map((done) => `${describeNote(done, words)} ${locale.format.clock(done.notedAt)}`)
              .join(', '),
          )}
        />
      )}
      <FormProvider {...form}>
        <CheckboxField
          name="actions"
          label={words.warnings.actions}
          options={toOffer}
          labelOf={(action) => words.careActions[action]}
        />
        <TextField multiline isOptional name="note" label={words.warnings.note} />
      </FormProvider>
    </Sheet>
  );
}
