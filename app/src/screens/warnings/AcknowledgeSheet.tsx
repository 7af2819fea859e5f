import {
  acknowledgedFindings,
  acknowledgementFieldsSchema,
  HOUR,
  toIso,
  withoutDeleted,
  type Labour,
  type Warning,
} from '@lahira/domain';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';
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
import { describeAction } from '@text/describeAction';
import { describeCase } from '@text/describeCase';
import { describeWarning } from '@text/describeWarning';
import { actionChoicesOf, recordsChoice } from '../emergency/actionChoices';
import { actionDraft } from '../emergency/actionDraft';

const responseSchema = acknowledgementFieldsSchema
  .pick({ note: true })
  .extend({ actions: z.array(z.string()).optional() });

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
  // A birth that a colleague records meanwhile must not take away what she has ticked.
  const [choices] = useState(() => actionChoicesOf(labour, words));
  // Ticking one of these would put it in the record a second time.
  const justDone = withoutDeleted(labour.notes).filter(
    ({ action, notedAt }) => action !== undefined && now() - Date.parse(notedAt) < JUST_DONE_WITHIN,
  );
  const toOffer = choices.filter(
    (choice) => !justDone.some((done) => recordsChoice(done, choice, labour)),
  );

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
    const notes = choices
      .filter(({ label }) => actions.includes(label))
      .map((choice) => actionDraft(choice, time));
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
          .map((warning) => describeWarning(warning, labour.case, now(), locale))
          .join('\n')}
      />
      {justDone.length > 0 && (
        <Notice
          variant="soft"
          icon="ticked"
          message={words.warnings.alreadyRecorded(
            justDone
              .map(
                (done) =>
                  `${describeAction(done, labour.case, words)} ${locale.format.clock(done.notedAt)}`,
              )
              .join(', '),
          )}
        />
      )}
      <FormProvider {...form}>
        <CheckboxField
          name="actions"
          label={words.warnings.actions}
          options={toOffer.map(({ label }) => label)}
          labelOf={String}
        />
        <TextField multiline isOptional name="note" label={words.warnings.note} />
      </FormProvider>
    </Sheet>
  );
}
