import { isMeasured, type Reading } from '@lahira/domain';
import { xOf } from '../axis';
import { beats, edgeNote, OFF_SCALE } from '../beats';
import { graph, marginLabel, type Graph } from '../grid';
import { circle, doubleArrow } from '../marks';
import type { ChartModel } from '../chartModel';
import { backdrop, combine, path, type Drawing, type Panel } from '../shapes';

function pressureOf(reading: Reading): { high: number; low: number; text: string } | undefined {
  if (isMeasured(reading, 'bp')) {
    const { systolic, diastolic } = reading;
    return { high: systolic, low: diastolic, text: `${systolic}/${diastolic}` };
  }
  if (reading.type === 'bp') {
    const { value, text } = OFF_SCALE[reading.offScale];
    return { high: value, low: value, text };
  }
  return undefined;
}

function bloodPressures({ axis, readings, abnormalIds }: ChartModel, vitals: Graph): Drawing {
  const arrows = readings.flatMap((reading) => {
    const pressure = pressureOf(reading);
    if (!pressure) {
      return [];
    }
    const place = {
      x: xOf(axis, reading.at),
      y: vitals.yOf(pressure.high),
      bottom: vitals.yOf(pressure.low),
    };
    return { ...pressure, ...place, ids: [reading.id], isAbnormal: abnormalIds.has(reading.id) };
  });
  const drawn = (abnormal: boolean) =>
    arrows
      .filter(({ isAbnormal }) => isAbnormal === abnormal)
      .map((arrow) => doubleArrow(arrow, arrow.bottom));
  const notes = arrows
    .filter(({ high, low }) => !vitals.holds(high) || !vitals.holds(low))
    .map(({ text, x, y, bottom, high, isAbnormal }) =>
      edgeNote(text, { x, y: vitals.holds(high) ? bottom : y }, vitals, isAbnormal),
    );

  return {
    shapes: [
      ...path(drawn(false), { stroke: 'text', width: 1.5 }),
      ...path(drawn(true), { stroke: 'danger', width: 2.6 }),
      ...notes,
    ],
    targets: arrows,
  };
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
    ...combine(backdrop(vitals.grid), bloodPressures(model, vitals), beats(model, vitals, 'pulse')),
  };
}
