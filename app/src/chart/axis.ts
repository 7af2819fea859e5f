import { HOUR } from '@lahira/domain';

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

export function endOf({ start, hours }: Span): number {
  return start + hours * HOUR;
}

export function xOf(axis: Axis, time: number): number {
  return AXIS_MARGIN + ((time - axis.start) / HOUR) * axis.hourWidth;
}

export function timeAt(axis: Axis, x: number): number {
  return axis.start + ((x - AXIS_MARGIN) / axis.hourWidth) * HOUR;
}

export function widthOf(axis: Axis): number {
  return axis.hours * axis.hourWidth + 2 * AXIS_MARGIN;
}

export function covers(span: Span, time: number): boolean {
  return time >= span.start && time < endOf(span);
}
