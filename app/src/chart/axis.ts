import { clamp, DAY, HOUR } from '@lahira/domain';

export interface Span {
  start: number;
  hours: number;
}

export interface Axis extends Span {
  hourWidth: number;
  /** On a sheet that continues another. */
  hoursBefore?: number;
  /** On a blank sheet, whose clock times are yet to be written. */
  isUntimed?: boolean;
}

/** Room at each end, so that a mark on the first or last line is drawn whole. */
export const AXIS_MARGIN = 8;

/** A time further than this from admission comes from a wrong clock, and sits at the edge. */
const FURTHEST = 7 * DAY;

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
  return Math.abs(time - admittedAt) < FURTHEST;
}

/** From the hour of admission, long enough for every time. It grows four hours at a stretch. */
export function spanCovering(admittedAt: number, times: number[], leastHours: number): Span {
  const plausible = [admittedAt, ...times.filter((time) => isPlausible(time, admittedAt))];
  const start = Math.floor(Math.min(...plausible) / HOUR) * HOUR;
  const needed = (Math.max(...plausible) - start) / HOUR + 0.5;
  return { start, hours: Math.max(leastHours, Math.ceil(needed / 4) * 4) };
}
