import { MINUTE, series } from '@lahira/domain';
import { REPEAT_COUNT, type RingOptions } from './reminderScheduler';

const REPEAT_INTERVAL = 2 * MINUTE;
const URGENT_REPEAT_INTERVAL = MINUTE;

/** Every time at which a reminder rings if nobody answers it. */
export function ringTimesOf(firstAt: number, { isUrgent, repeats }: RingOptions): number[] {
  const interval = isUrgent ? URGENT_REPEAT_INTERVAL : REPEAT_INTERVAL;
  return repeats ? series(1 + REPEAT_COUNT, firstAt, interval) : [firstAt];
}
