import { isMeasured, series, type Reading } from '@lahira/domain';
import { cellsOf, foldsOf } from '../cells';
import type { ChartModel } from '../chartModel';
import { grid, marginLabel, scaleNumber } from '../grid';
import { box, dotted, hatched } from '../marks';
import { label, path, type ChartColor, type Panel, type Point, type Shape } from '../shapes';

const ROWS = 5;
const TYPICAL_COUNT = 3;
const SQUARE_HEIGHT = 13;

/** Room above the squares for the number of a count that does not fit. */
const TOP = 12;

/** Contractions too many to count have no duration, so their squares stay empty. */
type Shading = 'dotted' | 'hatched' | 'solid' | 'empty';

interface Square {
  corner: Point;
  width: number;
  height: number;
  shading: Shading;
}

export const HATCHED_SECONDS = { from: 20, to: 40 };

export function shadingOf(seconds = 0): Shading {
  if (seconds < HATCHED_SECONDS.from) {
    return 'dotted';
  }
  return seconds <= HATCHED_SECONDS.to ? 'hatched' : 'solid';
}

const topOf = (squares: number) => TOP + (ROWS - squares) * SQUARE_HEIGHT;

export function shade(squares: Square[], color: ChartColor): Shape[] {
  const drawn = (draw: typeof box, ...shadings: Shading[]) =>
    squares
      .filter(({ shading }) => shadings.includes(shading))
      .map(({ corner, width, height }) => draw(corner, width, height));
  return [
    ...path(drawn(dotted, 'dotted'), { stroke: color, width: 2.2 }),
    ...path([...drawn(hatched, 'hatched'), ...drawn(box, 'dotted', 'hatched', 'empty')], {
      stroke: color,
      width: 0.8,
    }),
    ...path(drawn(box, 'solid'), { fill: color, stroke: 'surface', width: 0.8 }),
  ];
}

function legend({ locale: { words } }: ChartModel): Shape[] {
  const bands = [
    { text: '<20', seconds: 15 },
    { text: '20-40', seconds: 30 },
    { text: '>40', seconds: 45 },
  ];
  const middleOf = (band: number) => topOf(3 - band);
  const keys = bands.map(({ seconds }, band) => ({
    corner: { x: -28, y: middleOf(band) - 5 },
    width: 16,
    height: 10,
    shading: shadingOf(seconds),
  }));
  return [
    { ...marginLabel(words.chart.contractions, TOP / 2), size: 9 },
    label(
      words.chart.seconds,
      { x: -12, y: middleOf(-1) },
      { anchor: 'end', size: 9, color: 'textSecondary' },
    ),
    ...shade(keys, 'primary'),
    ...bands.map(({ text }, band) =>
      label(
        text,
        { x: -31, y: middleOf(band) },
        { anchor: 'end', size: 9, color: 'textSecondary' },
      ),
    ),
  ];
}

interface Bar {
  squares: number;
  shading: Shading;
  /** Written above the bar, where its squares do not give the count. */
  text?: string;
  /** The count furthest from the typical one wins a shared cell. */
  priority: number;
}

function barOf(reading: Reading): Bar {
  if (!isMeasured(reading, 'contraction')) {
    return { squares: ROWS, shading: 'empty', text: '>6', priority: Infinity };
  }
  const { count, seconds } = reading;
  return {
    squares: Math.min(count, ROWS),
    shading: shadingOf(seconds),
    text: count === 0 || count > ROWS ? String(count) : undefined,
    priority: Math.abs(count - TYPICAL_COUNT),
  };
}

export function contractionsPanel(model: ChartModel): Panel {
  const { axis, readings, abnormalIds } = model;
  const contractions = readings
    .filter(({ type }) => type === 'contraction')
    .map((reading) => ({
      ...barOf(reading),
      id: reading.id,
      at: reading.at,
      isAbnormal: abnormalIds.has(reading.id),
    }));
  const cells = cellsOf(axis, contractions);
  const squaresOf = (isAbnormal: boolean) =>
    cells
      .filter(({ shown }) => shown.isAbnormal === isAbnormal)
      .flatMap(({ x, width, shown: { squares, shading } }) =>
        series(squares, 1).map((row) => ({
          corner: { x, y: topOf(row) },
          width,
          height: SQUARE_HEIGHT,
          shading,
        })),
      );
  const numbers: Shape[] = [];
  for (const { x, width, shown } of cells) {
    if (shown.text) {
      const above = { x: x + width / 2, y: topOf(shown.squares) - 6 };
      numbers.push(label(shown.text, above, { color: shown.isAbnormal ? 'danger' : 'text' }));
    }
  }

  return {
    name: 'contractions',
    height: topOf(0) + 4,
    labels: [...legend(model), ...series(ROWS, 1).map((row) => scaleNumber(row, topOf(row - 0.5)))],
    shapes: [
      ...grid(axis, TOP, ROWS, SQUARE_HEIGHT),
      ...shade(squaresOf(false), 'primary'),
      ...shade(squaresOf(true), 'danger'),
      ...numbers,
      ...path(foldsOf(cells, TOP - 7), { fill: 'textSecondary' }),
    ],
    targets: cells.map(({ x, width, shown, ids }) => ({
      x: x + width / 2,
      y: topOf(shown.squares),
      bottom: topOf(0),
      ids,
    })),
  };
}
