import type { PropsWithChildren } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Notice } from '@components/ui/Notice';
import type { UnsavedSheet } from '@db/unsavedForms';
import { useSheetRoute } from '@hooks/queries/useSheetRoute';
import { useLocale } from '@hooks/useLocale';
import { useSubmit } from '@hooks/useSubmit';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { useDialogs } from '../ui/useDialogs';
import { useUnsavedForm } from './useUnsavedForm';

interface Props<FormValues extends FieldValues, Checked> extends PropsWithChildren {
  form: UseFormReturn<FormValues, unknown, Checked>;
  caseId: string;
  /** What she types is kept under this, and comes back if the app is ended. */
  keptAs: UnsavedSheet;
  /** The record as form values, if the form opens with more than it holds. */
  stored?: object;
  title: string;
  subtitle: string;
  onSave(values: Checked): Promise<unknown>;
  close(): void;
}

/** A short form in a sheet, which closes once it is saved. */
export function FormSheet<FormValues extends FieldValues, Checked>({
  form,
  caseId,
  keptAs,
  stored,
  title,
  subtitle,
  onSave,
  close,
  children,
}: Props<FormValues, Checked>) {
  const { words } = useLocale();
  const dialogs = useDialogs();
  const { isDirty } = form.formState;
  const route = useSheetRoute(caseId, keptAs);
  const { notice, forget } = useUnsavedForm(form, { id: keptAs.id, route, stored });
  const submit = useSubmit(form, (values) => onSave(values).then(leave));

  function leave(): void {
    forget();
    close();
  }

  return (
    <FormProvider {...form}>
      <Sheet
        title={title}
        subtitle={subtitle}
        footer={<Button label={words.common.save} onPress={submit.run} />}
        onClose={() => dialogs.confirmDiscard(isDirty, leave)}>
        {notice ? <Notice message={notice} /> : null}
        {children}
      </Sheet>
    </FormProvider>
  );
}
