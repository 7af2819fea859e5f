import type { PropsWithChildren } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useLocale } from '@hooks/useLocale';
import { useSubmit } from '@hooks/useSubmit';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { useDialogs } from '../ui/useDialogs';

interface Props<FormValues extends FieldValues, Checked> extends PropsWithChildren {
  form: UseFormReturn<FormValues, unknown, Checked>;
  title: string;
  subtitle: string;
  onSave(values: Checked): Promise<unknown>;
  close(): void;
}

/** A short form in a sheet, which closes once it is saved. */
export function FormSheet<FormValues extends FieldValues, Checked>({
  form,
  title,
  subtitle,
  onSave,
  close,
  children,
}: Props<FormValues, Checked>) {
  const { words } = useLocale();
  const dialogs = useDialogs();
  const { isDirty } = form.formState;
  const submit = useSubmit(form, (values) => onSave(values).then(close));

  return (
    <FormProvider {...form}>
      <Sheet
        title={title}
        subtitle={subtitle}
        footer={<Button label={words.common.save} onPress={submit.run} />}
        onClose={() => dialogs.confirmDiscard(isDirty, close)}>
        {children}
      </Sheet>
    </FormProvider>
  );
}
