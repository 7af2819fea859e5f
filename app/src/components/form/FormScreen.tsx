import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useLocale } from '@hooks/useLocale';
import { useSubmit } from '@hooks/useSubmit';
import { Button } from '../ui/Button';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { RestoredNotice } from './RestoredNotice';
import { useLeaveGuard } from './useLeaveGuard';
import type { UnsavedFormOptions } from './useUnsavedForm';

interface Props<FormValues extends FieldValues, Checked>
  extends PropsWithChildren, Pick<UnsavedFormOptions, 'stored'> {
  form: UseFormReturn<FormValues, unknown, Checked>;
  title: string;
  subtitle?: string;
  submitLabel?: string;
  /** The save waits for the network, so the button shows its progress. */
  savesToServer?: boolean;
  /** A last question before saving. False keeps her on the form. */
  confirm?(values: Checked): Promise<boolean>;
  onSave(values: Checked): Promise<unknown>;
  /** Goes back, unless told otherwise. */
  onSaved?(): void;
}

export function FormScreen<FormValues extends FieldValues, Checked>({
  form,
  stored,
  title,
  subtitle,
  submitLabel,
  savesToServer = false,
  confirm,
  onSave,
  onSaved,
  children,
}: Props<FormValues, Checked>) {
  const { words } = useLocale();
  const { goBack } = useNavigation();
  const { notice, allowLeaving } = useLeaveGuard(form, { stored });
  const submit = useSubmit(form, async (values) => {
    if (!confirm || (await confirm(values))) {
      await onSave(values);
      allowLeaving();
      if (onSaved) {
        onSaved();
      } else {
        goBack();
      }
    }
  });

  return (
    <FormProvider {...form}>
      <Screen
        header={<Header title={title} subtitle={subtitle} />}
        banner={<RestoredNotice message={notice} />}
        footer={
          <Button
            grow
            label={submitLabel ?? words.common.save}
            loading={savesToServer && submit.isRunning}
            onPress={submit.run}
          />
        }>
        {children}
      </Screen>
    </FormProvider>
  );
}
