import { AXIS_MARGIN } from '../axis';
import { heartRateLine } from '../heartRateLine';
import { graph, horizontalLine, marginLabel } from '../grid';
import { box } from '../marks';
import type { ChartModel } from '../chartModel';
import { combine, path, staticShapes, type Panel } from '../shapes';

export function heartRatePanel(model: ChartModel): Panel {
  const { axis, gridStep, readings, locale } = model;
  const rates = graph(axis, { min: 80, max: 200, perLine: 10 }, gridStep);
  const { height, yOf } = rates;
  const normalBand = box(
    { x: AXIS_MARGIN, y: yOf(160) },
    axis.hours * axis.hourWidth,
    yOf(110) - yOf(160),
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
        path([horizontalLine(axis, yOf(100)), horizontalLine(axis, yOf(180))], {
          stroke: 'textSecondary',
          width: 1.5,
        }),
      ),
      ...fetuses.map((fetus) => heartRateLine(model, rates, 'fhr', fetus)),
    ),
  };
}
