import { zodResolver } from '@hookform/resolvers/zod';
import { isSameValue, type Fields, type Labour } from '@lahira/domain';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useLocale } from '@hooks/useLocale';
import { useServices } from '@hooks/useServices';
import { closingSchema, closingValues } from './closing';

/** Each field follows a colleague's changes to the record, unless she has changed it herself. */
export function useClosingForm(labour: Labour) {
  const { now } = useServices();
  const stored = closingValues(labour, useLocale().format);
  const form = useForm({
    shouldFocusError: false,
    resolver: zodResolver(closingSchema(labour, now)),
    defaultValues: stored,
  });
  const followed = useRef(stored);

  useEffect(() => {
    function follow(path: 'outcome' | `babies.${number}`, before: Fields, after: Fields): void {
      for (const [name, value] of Object.entries(after)) {
        if (value !== before[name] && form.getValues(`${path}.${name}`) === before[name]) {
          form.setValue(`${path}.${name}`, value);
        }
      }
    }

    const { outcome, babies } = followed.current;
    follow('outcome', outcome, stored.outcome);
    stored.babies.forEach((baby, index) => follow(`babies.${index}`, babies[index] ?? {}, baby));
    followed.current = stored;
  });

  return {
    form,
    /** For a handler that has waited: whether the record has changed since it began. */
    hasRecordChanged: () => !isSameValue(followed.current, stored),
  };
}
