import { groupBy } from '@lahira/domain';
import { ANCHOR_SHIFT, type Shape, type TextShape } from './shapes';

/** Many short labels as one SVG text, with a position for each character. */
export interface LabelBatch extends Pick<TextShape, 'text' | 'color' | 'size'> {
  kind: 'batch';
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

function canBatch(shape: Shape): shape is TextShape {
  return (
    shape.kind === 'text' &&
    !shape.rotation &&
    [...shape.text].every((character) => character in WIDTHS)
  );
}

function toBatch(labels: [TextShape, ...TextShape[]]): LabelBatch {
  const [{ color, size }] = labels;
  const batch: LabelBatch = { kind: 'batch', text: '', color, size, x: [], y: [] };
  for (const { text, x, y, anchor } of labels) {
    const widths = [...text].map((character) => (WIDTHS[character] ?? 0) * size);
    let left = x - widths.reduce((sum, width) => sum + width, 0) * ANCHOR_SHIFT[anchor];
    batch.text += text;
    for (const width of widths) {
      batch.x.push(Math.round(left * 10) / 10);
      batch.y.push(y);
      left += width;
    }
  }
  return batch;
}

/** A full chart holds several hundred labels, and on a phone each text is two native views. */
export function batchLabels(shapes: Shape[]): (Shape | LabelBatch)[] {
  const byStyle = groupBy(shapes.filter(canBatch), ({ color, size }) => `${color} ${size}`);
  return [...shapes.filter((shape) => !canBatch(shape)), ...[...byStyle.values()].map(toBatch)];
}
