import { isSameValue } from '@lahira/domain';
import { get, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { changedPaths } from './formEdits';
import { setValueAt } from './formPaths';

/**
 * Shows a change to the record in its open form, except in the fields that she has changed herself.
 * `before` and `after` are the record as form values.
 */
export function followRecord<Values extends FieldValues, Checked>(
  form: UseFormReturn<Values, unknown, Checked>,
  before: Values,
  after: Values,
): void {
  const shown = form.getValues();
  const untouched = changedPaths(before, after).filter((path) =>
    isSameValue(get(shown, path), get(before, path)),
  );
  for (const path of untouched) {
    setValueAt(form, path, get(after, path));
  }
}
