import { LIMITS } from '@lahira/domain';
import { AXIS_MARGIN } from '../axis';
import type { ChartModel } from '../chartModel';
import { graph, horizontalLine, marginLabel } from '../grid';
import { heartRateLine } from '../heartRateLine';
import { box } from '../marks';
import { combine, path, staticShapes, type Panel } from '../shapes';

export function heartRatePanel(model: ChartModel): Panel {
  const { axis, gridStep, readings, locale } = model;
  const rates = graph(axis, { min: 80, max: 200, perLine: 10 }, gridStep);
  const { height, yOf } = rates;
  const normalBand = box(
    { x: AXIS_MARGIN, y: yOf(LIMITS.fhr.above) },
    axis.hours * axis.hourWidth,
    yOf(LIMITS.fhr.below) - yOf(LIMITS.fhr.above),
  );
  const urgentLines = [LIMITS.fhr.urgentBelow, LIMITS.fhr.urgentAbove].map((bpm) =>
    horizontalLine(axis, yOf(bpm)),
  );
  const fetuses = [...new Set(readings.map(({ fetus }) => fetus))];

  return {
    name: 'fhr',
    height,
    labels: [marginLabel(locale.words.shortTypes.fhr, yOf(150), true), ...rates.numbers],
    ...combine(
      staticShapes(
        path([normalBand], { fill: 'primaryLight' }),
        rates.grid,
        path(urgentLines, { stroke: 'textSecondary', width: 1.5 }),
      ),
      ...fetuses.map((fetus) => heartRateLine(model, rates, 'fhr', fetus)),
    ),
  };
}
