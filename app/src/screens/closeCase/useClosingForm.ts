import { zodResolver } from '@hookform/resolvers/zod';
import { isSameValue, type Labour } from '@lahira/domain';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { followRecord } from '@components/form/followRecord';
import { useLocale } from '@hooks/useLocale';
import { useServices } from '@hooks/useServices';
import { closingSchema, closingValues, type Closing, type ClosingValues } from './closing';

/** Each field follows a colleague's changes to the record, unless she has changed it herself. */
export function useClosingForm(labour: Labour) {
  const { now } = useServices();
  const stored = closingValues(labour, useLocale().format);
  const form = useForm<ClosingValues, unknown, Closing>({
    shouldFocusError: false,
    resolver: (values, ...rest) =>
      zodResolver(closingSchema(labour, now, values.outcome))(values, ...rest),
    defaultValues: stored,
  });
  const followed = useRef(stored);

  useEffect(() => {
    if (!isSameValue(followed.current, stored)) {
      followRecord(form, followed.current, stored);
      // Otherwise a colleague's answers would count as her own unsaved ones.
      form.resetDefaultValues(stored);
    }
    followed.current = stored;
  });

  return {
    form,
    stored,
    /** For a handler that has waited: whether the record has changed since it began. */
    hasRecordChanged: () => !isSameValue(followed.current, stored),
  };
}
