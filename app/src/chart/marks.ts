import type { Point } from './shapes';

// Each function gives SVG path data.

const round = (value: number) => Math.round(value * 10) / 10;
const moveTo = (x: number, y: number) => `M${round(x)} ${round(y)}`;

export function line(points: Point[]): string {
  return points.length < 2
    ? ''
    : `M${points.map(({ x, y }) => `${round(x)} ${round(y)}`).join('L')}`;
}

export function box({ x, y }: Point, width: number, height: number): string {
  return `${moveTo(x, y)}h${round(width)}v${round(height)}h${-round(width)}z`;
}

export function circle({ x, y }: Point, radius: number): string {
  const half = `a${radius} ${radius} 0 1 0`;
  return `${moveTo(x - radius, y)}${half} ${2 * radius} 0${half} ${-2 * radius} 0z`;
}

export function cross({ x, y }: Point): string {
  return `${moveTo(x - 4, y - 4)}l8 8m0 -8l-8 8`;
}

/** The shape of an abnormal point, which must read without its colour. */
export function diamond({ x, y }: Point): string {
  return `${moveTo(x, y - 5)}l5 5l-5 5l-5 -5z`;
}

export function doubleArrow({ x, y }: Point, bottom: number): string {
  return `${moveTo(x - 3.5, y + 5)}l3.5 -5l3.5 5${moveTo(x, y)}V${round(bottom)}m-3.5 -5l3.5 5l3.5 -5`;
}

/** In the top right corner of a cell that holds more entries than it shows. */
export function cornerFold({ x, y }: Point): string {
  return `${moveTo(x - 6, y)}h6v6z`;
}

export function dotted({ x, y }: Point, width: number, height: number): string {
  const dots = [0.2, 0.5, 0.8].flatMap((across) =>
    [0.27, 0.73].map((down) => `${moveTo(x + across * width, y + down * height)}h0.1`),
  );
  return dots.join('');
}

export function hatched({ x, y }: Point, width: number, height: number): string {
  const at = (across: number, down: number) => ({ x: x + across * width, y: y + down * height });
  const upper = [1 / 3, 2 / 3, 1].map((share) => line([at(0, share), at(share, 0)]));
  const lower = [1 / 3, 2 / 3].map((share) => line([at(share, 1), at(1, share)]));
  return [...upper, ...lower].join('');
}
