import { clamp, DAY, HOUR } from '@lahira/domain';

export interface Span {
  start: number;
  hours: number;
}

export interface Axis extends Span {
  hourWidth: number;
  /** How many hours the earlier printed sheets cover. */
  hoursBefore?: number;
  /** Leaves out the clock times, for a blank printed sheet. */
  isUntimed?: boolean;
}

/** Room at each end, so that a mark on the first or last line is drawn whole. */
export const AXIS_MARGIN = 8;

/** A time further than this from admission comes from a wrong clock, and sits at the edge. */
const MAX_TIME_FROM_ADMISSION = 7 * DAY;

export function endOf({ start, hours }: Span): number {
  return start + hours * HOUR;
}

export function xOf(axis: Axis, time: number): number {
  return AXIS_MARGIN + clamp((time - axis.start) / HOUR, 0, axis.hours) * axis.hourWidth;
}

export function timeAt(axis: Axis, x: number): number {
  return axis.start + ((x - AXIS_MARGIN) / axis.hourWidth) * HOUR;
}

export function widthOf(axis: Axis): number {
  return axis.hours * axis.hourWidth + 2 * AXIS_MARGIN;
}

export function isPlausible(time: number, admittedAt: number): boolean {
  return Math.abs(time - admittedAt) < MAX_TIME_FROM_ADMISSION;
}

/** From the hour of admission, long enough for every time. It grows in steps of four hours. */
export function spanCovering(admittedAt: number, times: number[], minHours: number): Span {
  const plausible = [admittedAt, ...times.filter((time) => isPlausible(time, admittedAt))];
  const start = Math.floor(Math.min(...plausible) / HOUR) * HOUR;
  const needed = (Math.max(...plausible) - start) / HOUR + 0.5;
  return { start, hours: Math.max(minHours, Math.ceil(needed / 4) * 4) };
}
