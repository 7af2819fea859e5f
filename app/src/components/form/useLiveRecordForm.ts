import { changedFields, type Fields } from '@lahira/domain';
import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useLocale } from '@hooks/useLocale';
import { followRecord } from './followRecord';
import { toFormValues } from './formValues';
import { useRecordForm } from './useRecordForm';

/** A form that stays open. Each field follows the record, unless she has changed it herself. */
export function useLiveRecordForm<Schema extends z.ZodObject>(
  schema: Schema,
  record: object,
  /** The record without what the form only suggests. */
  stored: object | undefined,
) {
  const { format } = useLocale();
  const form = useRecordForm(schema, record);
  // The record, except that a field that she has changed keeps the value that she changed it from.
  const seen = useRef<Fields>({ ...record });
  const typed = useWatch({ control: form.control });

  /** A change is no longer an edit once the record holds the same value. */
  function editedIn(values: Fields): string[] {
    const changed = changedFields(toFormValues(schema, seen.current, format), values);
    const unlikeRecord = changedFields(toFormValues(schema, record, format), values);
    return Object.keys(changed).filter((name) => name in unlikeRecord);
  }

  function onlyEdited(values: Fields): Partial<z.output<Schema>> {
    const edited = editedIn(form.getValues()).map((name) => [name, values[name]]);
    return Object.fromEntries(edited);
  }

  useEffect(() => {
    const before = toFormValues(schema, seen.current, format);
    seen.current = { ...record, ...onlyEdited(seen.current) };
    followRecord(form, before, toFormValues(schema, record, format));
  });

  return {
    form,
    /** For `useLeaveGuard`. */
    unsaved: {
      hasEdits: editedIn(typed).length > 0,
      stored: toFormValues(schema, stored, format),
      suggested: toFormValues(schema, record, format),
    },
    /** Her answers in the fields that she changed, and the values that she changed them from. */
    editsIn: (answers: z.output<Schema>) => ({
      edits: onlyEdited(answers),
      editedFrom: onlyEdited(seen.current),
    }),
    /** After a save. */
    restartFrom(saved: object): void {
      seen.current = { ...saved };
      form.reset(toFormValues(schema, saved, format));
    },
  };
}
