import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { errorCodeOf, type AppErrorCode } from '@errors/AppError';
import { Button } from '@components/ui/Button';
import { Notice } from '@components/ui/Notice';
import { Screen } from '@components/ui/Screen';
import { useAction } from '@hooks/useAction';
import { useErrorLog } from '@hooks/useErrorLog';
import { useLocale } from '@hooks/useLocale';
import { layout } from '@theme/layout';

interface Props<FormValues extends FieldValues, Checked> extends PropsWithChildren {
  form: UseFormReturn<FormValues, unknown, Checked>;
  header?: ReactNode;
  submitLabel: string;
  onSubmit(values: Checked): Promise<void>;
}

/** One step of signing in. A failure and the typed values stay on screen until the next try. */
export function StepScreen<FormValues extends FieldValues, Checked>({
  form,
  header,
  submitLabel,
  onSubmit,
  children,
}: Props<FormValues, Checked>) {
  const { words } = useLocale();
  const errorLog = useErrorLog();
  const [failure, setFailure] = useState<AppErrorCode>();
  const submit = useAction(() => {
    setFailure(undefined);
    return form
      .handleSubmit(onSubmit)()
      .catch((error: unknown) => {
        errorLog.record('sign-in', error);
        setFailure(errorCodeOf(error));
      });
  });

  const footer = (
    <View style={[layout.fill, layout.stack]}>
      {failure && <Notice message={words.errors[failure]} />}
      <Button
        label={failure === 'unreachable' ? words.common.retry : submitLabel}
        loading={submit.isRunning}
        onPress={submit.run}
      />
    </View>
  );
  return (
    <FormProvider {...form}>
      <Screen header={header} footer={footer}>
        {children}
      </Screen>
    </FormProvider>
  );
}
