import { minuteOf } from '@lahira/domain';

export interface TimedEvent {
  at: number;
  text: string;
  /** Left out for a warning, and for a form's field whose write is not known. */
  record?: { recordedBy: string; createdAt: string };
}

/** No event if its time is not recorded. */
export function eventAt(
  time: string | undefined,
  text: string,
  record?: TimedEvent['record'],
): TimedEvent[] {
  return time === undefined ? [] : [{ at: minuteOf(time), text, record }];
}
