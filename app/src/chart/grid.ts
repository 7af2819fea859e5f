import { clamp, HOUR, series } from '@lahira/domain';
import { AXIS_MARGIN, widthOf, xOf, type Axis } from './axis';
import { line } from './marks';
import { label, path, type Shape, type TextShape } from './shapes';

export const HALF_HOUR = HOUR / 2;
export const ROW_HEIGHT = 15;

/** With its lines any closer, a graph's numbers would overlap. */
export const MIN_GRID_STEP = 5;

/** Above and below a graph, so that a mark on its edge is drawn whole. */
const GRAPH_MARGIN = 6;

export function horizontalLine(axis: Axis, y: number): string {
  return line([
    { x: AXIS_MARGIN, y },
    { x: widthOf(axis) - AXIS_MARGIN, y },
  ]);
}

export function grid(
  axis: Axis,
  top: number,
  rows: number,
  rowHeight: number,
  cellLength = HALF_HOUR,
): Shape[] {
  const bottom = top + rows * rowHeight;
  const columns = series((axis.hours * HOUR) / cellLength + 1, axis.start, cellLength).map(
    (time) => {
      const x = xOf(axis, time);
      return line([
        { x, y: top },
        { x, y: bottom },
      ]);
    },
  );
  const innerLines = series(rows - 1, top + rowHeight, rowHeight).map((y) =>
    horizontalLine(axis, y),
  );
  const onTheHour = columns.filter((_, index) => (index * cellLength) % HOUR === 0);
  return [
    ...path([...columns, ...innerLines], { stroke: 'border', width: 0.8 }),
    ...path([...onTheHour, horizontalLine(axis, top), horizontalLine(axis, bottom)], {
      stroke: 'borderStrong',
      width: 0.4,
    }),
  ];
}

/** A label in the left margin. `besideScale` leaves room for the scale's numbers. */
export function marginLabel(text: string, y: number, besideScale = false): TextShape {
  return label(text, { x: besideScale ? -20 : 0, y }, { anchor: 'end' });
}

export function scaleNumber(value: number, y: number): TextShape {
  return label(String(value), { x: 0, y }, { anchor: 'end', color: 'textSecondary', size: 9 });
}

interface Scale {
  min: number;
  max: number;
  perLine: number;
}

export interface Graph {
  width: number;
  height: number;
  /** The y of the scale's highest and lowest values. */
  top: number;
  bottom: number;
  grid: Shape[];
  numbers: Shape[];
  /** A value off the scale sits at its edge. */
  yOf(value: number): number;
  isInRange(value: number): boolean;
}

export function graph(axis: Axis, { min, max, perLine }: Scale, lineGap: number): Graph {
  const rows = (max - min) / perLine;
  const yOf = (value: number) =>
    GRAPH_MARGIN + ((max - clamp(value, min, max)) / perLine) * lineGap;
  const numbered = series(rows + 1, min, perLine).filter(
    (_, row) => lineGap >= 10 || row % 2 === 0,
  );
  return {
    width: widthOf(axis),
    height: rows * lineGap + 2 * GRAPH_MARGIN,
    top: yOf(max),
    bottom: yOf(min),
    grid: grid(axis, GRAPH_MARGIN, rows, lineGap),
    numbers: numbered.map((value) => scaleNumber(value, yOf(value))),
    yOf,
    isInRange: (value) => value >= min && value <= max,
  };
}
