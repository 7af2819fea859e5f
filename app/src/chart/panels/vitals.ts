import { isMeasured, type Reading } from '@lahira/domain';
import { xOf } from '../axis';
import type { ChartModel } from '../chartModel';
import { graph, marginLabel, type Graph } from '../grid';
import { heartRateLine } from '../heartRateLine';
import { circle, doubleArrow } from '../marks';
import { edgeLabel, offScaleMark } from '../offScale';
import {
  combine,
  path,
  staticShapes,
  type Drawing,
  type MarkedPoint,
  type Panel,
  type Shape,
} from '../shapes';

interface ArrowPosition {
  y: number;
  bottom: number;
  /** Written at the end of an arrow that runs off the scale. */
  edge?: { text: string; y: number };
}

function arrowPositionOf(reading: Reading, vitals: Graph): ArrowPosition | undefined {
  if (isMeasured(reading, 'bp')) {
    const { systolic, diastolic } = reading;
    const y = vitals.yOf(systolic);
    const bottom = vitals.yOf(diastolic);
    const text = `${systolic}/${diastolic}`;
    if (!vitals.isInRange(systolic)) {
      return { y, bottom, edge: { text, y } };
    }
    if (!vitals.isInRange(diastolic)) {
      return { y, bottom, edge: { text, y: bottom } };
    }
    return { y, bottom };
  }
  if (reading.type === 'bp') {
    const { y, symbol } = offScaleMark(reading.offScale, vitals);
    return { y, bottom: y, edge: { text: symbol, y } };
  }
  return undefined;
}

type Arrow = MarkedPoint & { bottom: number };

export function pressureMarks(arrows: Arrow[]): Shape[] {
  const draw = (arrow: Arrow) => doubleArrow(arrow, arrow.bottom);
  const normal = arrows.filter(({ isAbnormal }) => !isAbnormal).map(draw);
  const abnormal = arrows.filter(({ isAbnormal }) => isAbnormal).map(draw);
  return [
    ...path(normal, { stroke: 'text', width: 1.5 }),
    ...path(abnormal, { stroke: 'danger', width: 2.6 }),
  ];
}

function bloodPressures({ axis, readings, abnormalIds }: ChartModel, vitals: Graph): Drawing {
  const arrows = readings
    .map((reading) => {
      const position = arrowPositionOf(reading, vitals);
      if (!position) {
        return undefined;
      }
      const { id, at } = reading;
      return { ...position, x: xOf(axis, at), ids: [id], isAbnormal: abnormalIds.has(id) };
    })
    .filter((arrow) => arrow !== undefined);
  const shapes = pressureMarks(arrows);
  for (const { x, edge, isAbnormal } of arrows) {
    if (edge) {
      shapes.push(edgeLabel(edge.text, { x, y: edge.y }, vitals, isAbnormal));
    }
  }
  return { shapes, targets: arrows };
}

export function vitalsPanel(model: ChartModel): Panel {
  const { shortTypes } = model.locale.words;
  const vitals = graph(model.axis, { min: 60, max: 180, perLine: 10 }, model.gridStep);
  const { yOf } = vitals;
  return {
    name: 'vitals',
    height: vitals.height,
    labels: [
      marginLabel(shortTypes.pulse, yOf(170), true),
      ...path([circle({ x: -32, y: yOf(152) }, 3)], { fill: 'primary' }),
      marginLabel(shortTypes.bp, yOf(110), true),
      ...path([doubleArrow({ x: -27, y: yOf(98) }, yOf(68))], { stroke: 'text', width: 1.5 }),
      ...vitals.numbers,
    ],
    ...combine(
      staticShapes(vitals.grid),
      bloodPressures(model, vitals),
      heartRateLine(model, vitals, 'pulse'),
    ),
  };
}
