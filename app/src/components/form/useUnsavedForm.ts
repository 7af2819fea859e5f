import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { get, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { FormEdit, FormRoute } from '@db/unsavedForms';
import { useUnsavedEdits } from '@hooks/queries/useUnsavedEdits';
import { useLocale } from '@hooks/useLocale';
import { useOverlays } from '@hooks/useOverlays';
import { labelOfField } from '@text/describeField';
import { joinParts } from '@utils/joinParts';
import { changedPaths, rebaseEdits } from './formEdits';
import { fieldNameOf, setValueAt } from './formPaths';
import { useTimesFollowClock } from './useTimesFollowClock';

export interface UnsavedFormOptions {
  /** By default, whether the form is dirty. */
  hasEdits?: boolean;
  /** What the record holds now, as form values. By default, the values that the form opened with. */
  stored?: object;
  /** What the form would show had she typed nothing, if it suggests more than is stored. */
  suggested?: object;
}

/** Keeps what she types on the phone, and puts it back when the form next opens. */
export function useUnsavedForm<Values extends FieldValues, Checked>(
  form: UseFormReturn<Values, unknown, Checked>,
  {
    id,
    route,
    hasEdits = form.formState.isDirty,
    stored = form.formState.defaultValues ?? {},
    suggested = stored,
  }: UnsavedFormOptions & { id: string; route?: FormRoute },
) {
  const { words } = useLocale();
  const { showError } = useOverlays();
  const copy = useUnsavedEdits(id, route);
  const times = useTimesFollowClock(form);
  const [isLoaded, setIsLoaded] = useState(false);
  const [notice, setNotice] = useState<string>();
  const isForgotten = useRef(false);

  const restore = useEffectEvent(async () => {
    const { restored, overtaken } = rebaseEdits(await copy.take(), stored);
    for (const { path, to, stamp } of restored) {
      const value = stamp ? times.follow(path, String(to), stamp) : to;
      setValueAt(form, path, value, { shouldDirty: true });
    }
    const labels = overtaken.map(({ path }) => labelOfField(fieldNameOf(path), words));
    const sentences = [
      restored.length > 0 && words.unsavedForm.restored,
      labels.length > 0 && words.unsavedForm.changedMeanwhile(labels.join(', ')),
    ];
    setNotice(joinParts(sentences, ' '));
  });

  function readEdits(): FormEdit[] {
    const values = form.getValues();
    return changedPaths(suggested, values).map((path) => {
      // She has not seen what a colleague saved after she began on the field.
      const earlier = copy.latest().find((edit) => edit.path === path);
      const from: unknown = earlier ? earlier.from : get(stored, path);
      const to: unknown = get(values, path);
      return { path, from, to, stamp: times.stampOf(path, to) };
    });
  }

  const keep = useEffectEvent(() => {
    if (hasEdits && !isForgotten.current) {
      copy.replace(readEdits());
    } else if (copy.latest().length > 0) {
      copy.replace([]);
      setNotice(undefined);
    }
  });

  useEffect(() => {
    restore()
      .catch(showError)
      .finally(() => setIsLoaded(true));
  }, [showError]);

  useEffect(() => {
    if (!isLoaded) {
      return undefined;
    }
    keep();
    return form.watch(() => keep()).unsubscribe;
  }, [form, isLoaded, hasEdits]);

  return {
    /** Says what was put back, and what was not. */
    notice,
    /** Call it once the form is saved or discarded. */
    forget(): void {
      isForgotten.current = true;
      copy.replace([]);
    },
  };
}
