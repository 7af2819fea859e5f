import { instantSchema, toIso } from '@lahira/domain';
import { useRef } from 'react';
import { get, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { isFromClock } from '@clock/moveWrites';
import { correctStamp, keptTimeOf, stampNow, type Stamp } from '@clock/stamp';
import { useOnTimeCorrected } from '@hooks/useClock';
import { useServices } from '@hooks/useServices';
import { setValueAt } from './formPaths';

/** A starting value this close to the form's opening was filled in as "now". */
const OPENING_TAKES = 2_000;

const isTime = (value: unknown): value is string => instantSchema.safeParse(value).success;

/** Every time among the values, with its path, such as `babies.0.birthAt`. */
function timesIn(value: unknown, path: string[] = []): { path: string; time: string }[] {
  if (typeof value === 'object' && value !== null) {
    return Object.entries(value).flatMap(([name, inner]) => timesIn(inner, [...path, name]));
  }
  return isTime(value) ? [{ path: path.join('.'), time: value }] : [];
}

/** When a wrong clock is corrected, moves the times that it gave to this form. */
export function useTimesFollowClock<Values extends FieldValues, Checked>(
  form: UseFormReturn<Values, unknown, Checked>,
) {
  const { clock, now } = useServices();
  const opening = useRef(stampNow(clock));
  // A time that was put back may be from an earlier clock than the one at the opening.
  const followed = useRef(new Map<string, { time: string; stamp: Stamp }>());
  const corrected = (stamp: Stamp) => correctStamp(stamp, clock.state.getState(), now());

  /** Undefined unless the value is a time that the clock gave. */
  function stampOf(path: string, value: unknown): Stamp | undefined {
    if (!isTime(value)) {
      return undefined;
    }
    const known = followed.current.get(path);
    if (known?.time === value) {
      return known.stamp;
    }
    const openedAt = opening.current.at;
    const isChanged = value !== get(form.formState.defaultValues, path);
    const isFilledIn = Math.abs(Date.parse(value) - openedAt) < OPENING_TAKES;
    const isStamped = isFilledIn || (isChanged && isFromClock(value, toIso(openedAt)));
    return isStamped ? opening.current : undefined;
  }

  /** The field's time as a right clock would have given it. */
  function follow(path: string, time: string, stamp: Stamp): string {
    const moved = corrected(stamp);
    const movedTime = Date.parse(time) + moved.at - stamp.at;
    const trueTime = toIso(keptTimeOf(movedTime, stamp.mark, clock.state.getState()));
    followed.current.set(path, { time: trueTime, stamp: moved });
    return trueTime;
  }

  useOnTimeCorrected(() => {
    for (const { path, time } of timesIn(form.getValues())) {
      const stamp = stampOf(path, time);
      if (stamp) {
        setValueAt(form, path, follow(path, time, stamp));
      }
    }
    opening.current = corrected(opening.current);
  });

  return { stampOf, follow };
}
