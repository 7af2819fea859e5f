import { groupBy } from '@lahira/domain';
import type { Shape, TextShape } from './shapes';

/** Many short figures as one text, with a place for each character. */
export interface FigureRun extends Pick<TextShape, 'text' | 'color' | 'size'> {
  kind: 'figures';
  x: number[];
  y: number[];
}

/** Advance widths in Plus Jakarta Sans SemiBold, in ems. */
const WIDTHS: Record<string, number> = {
  '0': 0.72,
  '1': 0.39,
  '2': 0.6,
  '3': 0.61,
  '4': 0.65,
  '5': 0.61,
  '6': 0.6,
  '7': 0.55,
  '8': 0.63,
  '9': 0.6,
  '.': 0.35,
  ',': 0.33,
  ':': 0.35,
  '/': 0.48,
  '+': 0.64,
  '−': 0.64,
  A: 0.69,
  B: 0.69,
  C: 0.78,
  D: 0.74,
  I: 0.27,
  J: 0.39,
  K: 0.67,
  M: 0.87,
  U: 0.71,
};

const ANCHOR_SHIFT = { start: 0, middle: 0.5, end: 1 };

function isFigure(shape: Shape): shape is TextShape {
  return (
    shape.kind === 'text' &&
    !shape.rotation &&
    [...shape.text].every((character) => character in WIDTHS)
  );
}

function toRun(figures: [TextShape, ...TextShape[]]): FigureRun {
  const [{ color, size }] = figures;
  const run: FigureRun = { kind: 'figures', text: '', color, size, x: [], y: [] };
  for (const { text, x, y, anchor } of figures) {
    const widths = [...text].map((character) => (WIDTHS[character] ?? 0) * size);
    let left = x - widths.reduce((sum, width) => sum + width, 0) * ANCHOR_SHIFT[anchor];
    run.text += text;
    for (const width of widths) {
      run.x.push(Math.round(left * 10) / 10);
      run.y.push(y);
      left += width;
    }
  }
  return run;
}

/** A full chart holds several hundred figures, and on a phone each text is two native views. */
export function mergeFigures(shapes: Shape[]): (Shape | FigureRun)[] {
  const byStyle = groupBy(shapes.filter(isFigure), ({ color, size }) => `${color} ${size}`);
  return [...shapes.filter((shape) => !isFigure(shape)), ...[...byStyle.values()].map(toRun)];
}
