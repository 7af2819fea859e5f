import { instantSchema, toIso } from '@lahira/domain';
import {
  get,
  type FieldValues,
  type Path,
  type PathValue,
  type UseFormReturn,
} from 'react-hook-form';
import { isFromClock } from '@clock/moveWrites';
import { useOnTimeCorrected, useOpenedAt } from '@hooks/useClock';

/** A starting value this close to the form's opening was filled in as "now". */
const OPENING_TAKES = 2_000;

/** Every time among the values, with its path, such as `babies.0.birthAt`. */
function timesIn(value: unknown, path: string[] = []): { path: string; time: string }[] {
  if (typeof value === 'object' && value !== null) {
    return Object.entries(value).flatMap(([name, inner]) => timesIn(inner, [...path, name]));
  }
  const isTime = instantSchema.safeParse(value).success;
  return isTime ? [{ path: path.join('.'), time: String(value) }] : [];
}

/** When a wrong clock is corrected, moves the times that it gave to this open form. */
export function useTimesFollowClock<Values extends FieldValues, Checked>(
  form: UseFormReturn<Values, unknown, Checked>,
): void {
  const openedAt = useOpenedAt();

  useOnTimeCorrected((shift) => {
    for (const { path, time } of timesIn(form.getValues())) {
      const isChanged = time !== get(form.formState.defaultValues, path);
      const isFilledIn = Math.abs(Date.parse(time) - openedAt) < OPENING_TAKES;
      if (isFilledIn || (isChanged && isFromClock(time, toIso(openedAt)))) {
        const moved = toIso(Date.parse(time) + shift);
        form.setValue(path as Path<Values>, moved as PathValue<Values, Path<Values>>);
      }
    }
  });
}
