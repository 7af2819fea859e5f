import { HOUR, series } from '@lahira/domain';
import { xOf } from '../axis';
import type { ChartModel } from '../chartModel';
import { grid, marginLabel, ROW_HEIGHT } from '../grid';
import { label, staticShapes, type Panel, type TextShape } from '../shapes';

const HOURS_ROW = 1 + ROW_HEIGHT / 2;
const CLOCK_ROW = HOURS_ROW + ROW_HEIGHT;

const CLOCK_WIDTH = 32;

/** Each hour's clock time, just right of its line, as on paper. Narrow hours share one. */
export function clockTimes(
  { axis, locale }: Pick<ChartModel, 'axis' | 'locale'>,
  y: number,
): TextShape[] {
  const hoursEach = Math.ceil(CLOCK_WIDTH / axis.hourWidth);
  return series(Math.floor(axis.hours / hoursEach), axis.start, hoursEach * HOUR).map((time) =>
    label(locale.format.clock(time), { x: xOf(axis, time) + 2, y }, { anchor: 'start' }),
  );
}

export function timePanel(model: ChartModel): Panel {
  const { axis, locale } = model;
  const { hoursBefore = 0 } = axis;
  const hourNumbers = series(axis.hours, 1).map((hour) => {
    const x = xOf(axis, axis.start + hour * HOUR) - 3;
    return label(
      String(hoursBefore + hour),
      { x, y: HOURS_ROW },
      { anchor: 'end', color: 'textSecondary' },
    );
  });
  return {
    name: 'time',
    height: 2 * ROW_HEIGHT + 4,
    labels: [
      marginLabel(locale.words.chart.hours, HOURS_ROW),
      marginLabel(locale.words.chart.time, CLOCK_ROW),
    ],
    ...staticShapes(
      grid(axis, 1, 2, ROW_HEIGHT, HOUR),
      hourNumbers,
      axis.isUntimed ? [] : clockTimes(model, CLOCK_ROW),
    ),
  };
}
