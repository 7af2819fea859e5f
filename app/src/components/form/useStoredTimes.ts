import { instantSchema, type Fields } from '@lahira/domain';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';

/**
 * A stored time can be corrected while its form is open, by a colleague or after a wrong clock.
 * The form then shows and checks the corrected time, unless she has changed that field herself.
 */
export function useStoredTimes<Checked>(
  form: UseFormReturn<Fields, unknown, Checked>,
  stored: object | undefined,
): void {
  useEffect(() => {
    const shown: Fields = { ...form.formState.defaultValues };
    const corrected = Object.entries(stored ?? {}).filter(
      ([name, time]) =>
        time !== shown[name] &&
        form.getValues(name) === shown[name] &&
        [shown[name], time].every((value) => instantSchema.safeParse(value).success),
    );
    if (corrected.length > 0) {
      corrected.forEach(([name, time]) => form.setValue(name, time));
      form.resetDefaultValues({ ...shown, ...Object.fromEntries(corrected) });
    }
  }, [form, stored]);
}
