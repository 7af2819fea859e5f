import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useAction, type Action } from './useAction';
import { useLocale } from './useLocale';
import { useOverlays } from './useOverlays';

/** Submits a valid form. An invalid one gets a toast, since the field may be off screen. */
export function useSubmit<FormValues extends FieldValues, Checked>(
  form: UseFormReturn<FormValues, unknown, Checked>,
  onValid: (values: Checked) => Promise<unknown>,
): Action<[]> {
  const { showToast } = useOverlays();
  const { words } = useLocale();
  return useAction(() => form.handleSubmit(onValid, () => showToast(words.common.checkForm))());
}
