/** Theme colours by name. Print has a grey for each. */
export type ChartColor =
  | 'text'
  | 'textSecondary'
  | 'border'
  | 'borderStrong'
  | 'surfaceSecondary'
  | 'surface'
  | 'primary'
  | 'primaryLight'
  | 'danger'
  | 'warning'
  | 'info';

export interface Point {
  x: number;
  y: number;
}

export interface MarkedPoint extends Point {
  isAbnormal?: boolean;
}

export interface PathShape {
  kind: 'path';
  d: string;
  stroke?: ChartColor;
  fill?: ChartColor;
  width?: number;
  isDashed?: boolean;
}

export interface TextShape extends Point {
  kind: 'text';
  text: string;
  color: ChartColor;
  size: number;
  anchor: 'start' | 'middle' | 'end';
  /** Degrees, clockwise. */
  rotation?: number;
}

export type Shape = PathShape | TextShape;

/** Where entries are drawn, so that a tap can find them. A bar reaches from `y` to `bottom`. */
export interface Target extends Point {
  bottom?: number;
  ids: string[];
}

export interface Drawing {
  shapes: Shape[];
  targets: Target[];
}

export interface Panel extends Drawing {
  name: string;
  height: number;
  /** Drawn left of x = 0, where they stay while the chart scrolls. */
  labels: Shape[];
}

const TEXT_SIZE = 10;

/** Many marks as one path, because each shape costs the phone a native view. */
export function path(parts: string[], style: Omit<PathShape, 'kind' | 'd'>): PathShape[] {
  const d = parts.join('');
  return d ? [{ kind: 'path', d, ...style }] : [];
}

/** Text whose middle is level with the point. */
export function label(text: string, { x, y }: Point, style: Partial<TextShape> = {}): TextShape {
  const { size = TEXT_SIZE } = style;
  return {
    kind: 'text',
    text,
    x,
    y: y + size * 0.36,
    color: 'text',
    size,
    anchor: 'middle',
    ...style,
  };
}

/** The share of a text's width that lies left of its x. */
export const ANCHOR_SHIFT = { start: 0, middle: 0.5, end: 1 };

/** About how wide a text is drawn, for laying it out without measuring it. */
export function textWidth(text: string, size = TEXT_SIZE): number {
  const ems = [...text].reduce((sum, character) => sum + (character === ' ' ? 0.3 : 0.6), 0);
  return ems * size;
}

export function combine(...drawings: Drawing[]): Drawing {
  return {
    shapes: drawings.flatMap(({ shapes }) => shapes),
    targets: drawings.flatMap(({ targets }) => targets),
  };
}

/** Shapes that cannot be tapped, such as the grid. */
export function staticShapes(...shapes: Shape[][]): Drawing {
  return { shapes: shapes.flat(), targets: [] };
}
