import { measuredOf, series } from '@lahira/domain';
import { AXIS_MARGIN, endOf, widthOf, xOf } from '../axis';
import type { ChartModel } from '../chartModel';
import { graph, marginLabel, type Graph } from '../grid';
import { guideLines, type Locate } from '../guideLines';
import { box, circle, cross, line } from '../marks';
import {
  ANCHOR_SHIFT,
  combine,
  label,
  path,
  staticShapes,
  textWidth,
  type Drawing,
  type MarkedPoint,
  type Panel,
  type Point,
  type Shape,
  type TextShape,
} from '../shapes';

const ROWS = series(10);

const crosses = (points: Point[]) => path(points.map(cross), { stroke: 'text', width: 2 });
const rings = (points: Point[]) =>
  path(
    points.map((point) => circle(point, 4)),
    { stroke: 'primary', fill: 'surface', width: 1.6 },
  );

export function dilationMarks(points: MarkedPoint[]): Shape[] {
  const abnormal = points.filter(({ isAbnormal }) => isAbnormal);
  return [
    ...path([line(points)], { stroke: 'text', width: 1.4 }),
    ...crosses(points.filter(({ isAbnormal }) => !isAbnormal)),
    ...path(abnormal.map(cross), { stroke: 'danger', width: 3 }),
  ];
}

export function descentMarks(points: Point[]): Shape[] {
  return [...path([line(points)], { stroke: 'primary', width: 1.4 }), ...rings(points)];
}

function latentShading({ axis, latentPhase, locale }: ChartModel, { yOf }: Graph): Shape[] {
  const until = Math.min(latentPhase?.endedAt ?? endOf(axis), endOf(axis));
  if (!latentPhase || until <= axis.start) {
    return [];
  }
  const corner = { x: AXIS_MARGIN, y: yOf(10) };
  return [
    ...path([box(corner, xOf(axis, until) - corner.x, yOf(0) - corner.y)], {
      fill: 'surfaceSecondary',
    }),
    label(
      locale.words.chart.latent,
      { x: corner.x + 3, y: yOf(9.5) },
      { anchor: 'start', color: 'textSecondary' },
    ),
  ];
}

/**
 * Each birth's label has a row of the grid to itself, which starts at this many centimetres.
 * The lines' names reach into the row from 3 cm, so only a fourth baby takes that one.
 */
const labelRowOf = (fetus: number) => (fetus <= 3 ? 3 - fetus : 3);

function spans({ text, x, anchor }: TextShape, uprightX: number): boolean {
  const left = x - textWidth(text) * ANCHOR_SHIFT[anchor];
  return uprightX >= left && uprightX <= left + textWidth(text);
}

function births(
  { axis, entries, hasTwins, locale: { words, format } }: ChartModel,
  { yOf }: Graph,
): Drawing {
  const marks = entries
    .filter((entry) => entry.entity === 'birth')
    .map(({ at, record: { id, fetus } }) => {
      const row = labelRowOf(fetus);
      const x = xOf(axis, at);
      const y = yOf(row + 0.5);
      const text = `${hasTwins ? words.birth.twinBorn(fetus) : words.chart.born} ${format.clock(at)}`;
      const name =
        x + 4 + textWidth(text) <= widthOf(axis)
          ? label(text, { x: x + 4, y }, { anchor: 'start', color: 'primary' })
          : label(text, { x: x - 4, y }, { anchor: 'end', color: 'primary' });
      return { x, y, row, name, ids: [id] };
    });
  // An upright leaves a gap for a twin's label.
  const uprights = marks.flatMap(({ x }) =>
    ROWS.filter((row) => !marks.some((mark) => mark.row === row && spans(mark.name, x))).map(
      (row) =>
        line([
          { x, y: yOf(row + 1) },
          { x, y: yOf(row) },
        ]),
    ),
  );
  return {
    shapes: [...path(uprights, { stroke: 'primary', width: 2 }), ...marks.map(({ name }) => name)],
    targets: marks,
  };
}

function examinations({ readings, abnormalIds }: ChartModel, locate: Locate): Drawing {
  const dilations = measuredOf(readings, 'dilation').map(({ id, at, cm }) => ({
    ...locate({ at, cm }),
    ids: [id],
    isAbnormal: abnormalIds.has(id),
  }));
  const descents = measuredOf(readings, 'descent').map(({ id, at, fifths }) => ({
    ...locate({ at, cm: fifths }),
    ids: [id],
  }));
  return {
    shapes: [...descentMarks(descents), ...dilationMarks(dilations)],
    targets: [...dilations, ...descents],
  };
}

export function cervixPanel(model: ChartModel): Panel {
  const { axis, gridStep } = model;
  const { chart } = model.locale.words;
  const cervix = graph(axis, { min: 0, max: 10, perLine: 1 }, gridStep * 1.5);
  const { yOf } = cervix;
  const locate: Locate = ({ at, cm }) => ({ x: xOf(axis, at), y: yOf(cm) });

  return {
    name: 'cervix',
    height: cervix.height,
    labels: [
      marginLabel(chart.cervix, yOf(8.5), true),
      ...crosses([{ x: -36, y: yOf(7.2) }]),
      marginLabel(chart.descent, yOf(3), true),
      ...rings([{ x: -36, y: yOf(1.7) }]),
      ...cervix.numbers,
    ],
    ...combine(
      staticShapes(latentShading(model, cervix), cervix.grid, guideLines(model, locate)),
      births(model, cervix),
      examinations(model, locate),
    ),
  };
}
