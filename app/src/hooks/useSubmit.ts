import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useAction, type Action } from './useAction';
import { useLocale } from './useLocale';
import { useOverlays } from './useOverlays';

/** Submits a valid form. For an invalid one it says so, since the field may be out of sight. */
export function useSubmit<FormValues extends FieldValues, Checked>(
  form: UseFormReturn<FormValues, unknown, Checked>,
  onValid: (values: Checked) => Promise<unknown>,
): Action<[]> {
  const { showToast } = useOverlays();
  const { words } = useLocale();
  return useAction(() => form.handleSubmit(onValid, () => showToast(words.common.checkForm))());
}
