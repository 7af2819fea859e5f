import { zodResolver } from '@hookform/resolvers/zod';
import type { Fields } from '@lahira/domain';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useLocale } from '@hooks/useLocale';
import { formSchemaOf, toFormValues } from './formValues';

/** A form with one field for each of the schema's, checked by that schema. */
export function useRecordForm<Schema extends z.ZodObject>(
  schema: Schema,
  startingFrom?: object,
): UseFormReturn<Fields, unknown, z.output<Schema>> {
  const { format } = useLocale();
  return useForm({
    // Focusing a text box would scroll past an earlier error in a field of another kind.
    shouldFocusError: false,
    resolver: zodResolver(formSchemaOf(schema, startingFrom)),
    defaultValues: toFormValues(schema, startingFrom, format),
  });
}
