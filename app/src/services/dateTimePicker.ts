import type { TimeZone } from '@lahira/domain';
import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'time' | 'date' | 'datetime';
  title: string;
  /** Epoch milliseconds. Picking only a time keeps this day, and only a date keeps this time. */
  value: number;
  /** The facility's zone, which need not be the phone's. */
  timeZone: TimeZone;
  onPick(time: number): void;
  onCancel(): void;
}

/** It shows from when it is mounted, above everything else, until it calls back once. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
