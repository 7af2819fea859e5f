import type { Reading } from '@lahira/domain';
import { xOf } from './axis';
import type { ChartModel } from './chartModel';
import type { Graph } from './grid';
import { circle, diamond, line } from './marks';
import { edgeLabel, offScaleMark } from './offScale';
import {
  label,
  path,
  type Drawing,
  type MarkedPoint,
  type Shape,
  type Target,
  type TextShape,
} from './shapes';

/** `edgeText` is set where the mark's position alone does not show the rate. */
function positionOf(reading: Reading, graph: Graph): { y: number; edgeText?: string } | undefined {
  if ('offScale' in reading) {
    const { y, symbol } = offScaleMark(reading.offScale, graph);
    return { y, edgeText: symbol };
  }
  if ('bpm' in reading) {
    const { bpm } = reading;
    return { y: graph.yOf(bpm), edgeText: graph.isInRange(bpm) ? undefined : String(bpm) };
  }
  return undefined;
}

export function heartRateMarks(points: MarkedPoint[], isHollow = false): Shape[] {
  const color = isHollow ? 'text' : 'primary';
  const normal = points.filter(({ isAbnormal }) => !isAbnormal).map((point) => circle(point, 2.4));
  const abnormal = points.filter(({ isAbnormal }) => isAbnormal).map(diamond);
  return [
    ...path([line(points)], { stroke: color, width: 1.4, isDashed: isHollow }),
    ...path(normal, { stroke: color, fill: isHollow ? 'surface' : color, width: 1.2 }),
    ...path(abnormal, { stroke: 'danger', fill: isHollow ? 'surface' : 'danger', width: 1.2 }),
  ];
}

/** Dots joined by a line. The second twin's line is dashed, with hollow dots. */
export function heartRateLine(
  model: ChartModel,
  graph: Graph,
  type: 'fhr' | 'pulse',
  fetus = 1,
): Drawing {
  const points: (Target & { isAbnormal: boolean })[] = [];
  const edgeLabels: TextShape[] = [];
  for (const reading of model.readings.filter(
    (each) => each.type === type && each.fetus === fetus,
  )) {
    const position = positionOf(reading, graph);
    if (!position) {
      continue;
    }
    const isAbnormal = model.abnormalIds.has(reading.id);
    const point = { x: xOf(model.axis, reading.at), y: position.y, ids: [reading.id], isAbnormal };
    points.push(point);
    if (position.edgeText) {
      edgeLabels.push(edgeLabel(position.edgeText, point, graph, isAbnormal));
    }
  }

  const isHollow = fetus > 1;
  const twinNumbers = isHollow
    ? points
        .slice(-1)
        .map(({ x, y }) => label(String(fetus), { x: Math.min(x + 9, graph.width - 3), y }))
    : [];

  return {
    shapes: [...heartRateMarks(points, isHollow), ...edgeLabels, ...twinNumbers],
    targets: points,
  };
}
