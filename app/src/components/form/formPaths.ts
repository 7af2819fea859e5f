import type { FieldValues, Path, PathValue, SetValueConfig, UseFormReturn } from 'react-hook-form';

/** `birthAt` for `babies.0.birthAt`. */
export function fieldNameOf(path: string): string {
  return path.slice(path.lastIndexOf('.') + 1);
}

/** `form.setValue` for a path that is known only at run time. */
export function setValueAt<Values extends FieldValues, Checked>(
  form: UseFormReturn<Values, unknown, Checked>,
  path: string,
  value: unknown,
  options?: SetValueConfig,
): void {
  form.setValue(path as Path<Values>, value as PathValue<Values, Path<Values>>, options);
}
