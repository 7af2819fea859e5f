import type { OffScale, Reading } from '@lahira/domain';
import { xOf } from './axis';
import type { Graph } from './grid';
import { circle, diamond, line } from './marks';
import type { ChartModel } from './chartModel';
import { label, path, type Drawing, type Point, type TextShape } from './shapes';

/** Where a finding without a number sits, and what is written beside it. */
export const OFF_SCALE: Record<OffScale, { value: number; text: string }> = {
  absent: { value: -Infinity, text: 'Ø' },
  below: { value: -Infinity, text: '<<' },
  above: { value: Infinity, text: '>>' },
};

/** Written beside a mark that sits at the edge of a graph, on the inside. */
export function edgeNote(
  text: string,
  { x, y }: Point,
  { height }: Graph,
  isAbnormal: boolean,
): TextShape {
  const inward = y < height / 2 ? 6 : -6;
  return label(
    text,
    { x: x + 6, y: y + inward },
    { anchor: 'start', size: 9, color: isAbnormal ? 'danger' : 'text' },
  );
}

function rateOf(reading: Reading): { value: number; text: string } {
  if ('offScale' in reading) {
    return OFF_SCALE[reading.offScale];
  }
  const bpm = 'bpm' in reading ? reading.bpm : NaN;
  return { value: bpm, text: String(bpm) };
}

/** One heart's rate, as dots joined by a line. A later twin's is dashed, with hollow marks. */
export function beats(model: ChartModel, graph: Graph, type: 'fhr' | 'pulse', fetus = 1): Drawing {
  const points = model.readings
    .filter((reading) => reading.type === type && reading.fetus === fetus)
    .map((reading) => {
      const { value, text } = rateOf(reading);
      const isAbnormal = model.abnormalIds.has(reading.id);
      return {
        x: xOf(model.axis, reading.at),
        y: graph.yOf(value),
        ids: [reading.id],
        value,
        text,
        isAbnormal,
      };
    });
  const isHollow = fetus > 1;
  const color = isHollow ? 'text' : 'primary';
  const normal = points.filter(({ isAbnormal }) => !isAbnormal).map((point) => circle(point, 2.4));
  const abnormal = points.filter(({ isAbnormal }) => isAbnormal).map(diamond);
  const twinNumbers = isHollow
    ? points.slice(-1).map(({ x, y }) => label(String(fetus), { x: x + 9, y }))
    : [];

  return {
    shapes: [
      ...path([line(points)], { stroke: color, width: 1.4, isDashed: isHollow }),
      ...path(normal, { stroke: color, fill: isHollow ? 'surface' : color, width: 1.2 }),
      ...path(abnormal, { stroke: 'danger', fill: isHollow ? 'surface' : 'danger', width: 1.2 }),
      ...points
        .filter(({ value }) => !graph.holds(value))
        .map((point) => edgeNote(point.text, point, graph, point.isAbnormal)),
      ...twinNumbers,
    ],
    targets: points,
  };
}
