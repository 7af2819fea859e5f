import type { OffScale } from '@lahira/domain';
import type { Graph } from './grid';
import { label, textWidth, type Point, type TextShape } from './shapes';

export const OFF_SCALE_SYMBOLS: Record<OffScale, string> = {
  absent: 'Ø',
  below: '<<',
  above: '>>',
};

/** A reading without a number is drawn at the graph's edge, with a symbol beside it. */
export function offScaleMark(offScale: OffScale, graph: Graph): { y: number; symbol: string } {
  return {
    y: offScale === 'above' ? graph.top : graph.bottom,
    symbol: OFF_SCALE_SYMBOLS[offScale],
  };
}

/** A label beside a mark at the graph's edge, moved inwards so that it is not cut off. */
export function edgeLabel(
  text: string,
  { x, y }: Point,
  { width, height }: Graph,
  isAbnormal: boolean,
): TextShape {
  const inward = y < height / 2 ? 6 : -6;
  const fitsRight = x + 6 + textWidth(text, 9) <= width;
  return label(
    text,
    { x: fitsRight ? x + 6 : x - 6, y: y + inward },
    { anchor: fitsRight ? 'start' : 'end', size: 9, color: isAbnormal ? 'danger' : 'text' },
  );
}
