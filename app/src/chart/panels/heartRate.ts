import { AXIS_MARGIN } from '../axis';
import { beats } from '../beats';
import { graph, marginLabel, ruleAcross } from '../grid';
import { box } from '../marks';
import type { Scene } from '../scene';
import { backdrop, combine, path, type Panel } from '../shapes';

export function heartRatePanel(scene: Scene): Panel {
  const { axis, gridStep, readings, locale } = scene;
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
      backdrop(
        path([normalBand], { fill: 'actionSoft' }),
        rates.grid,
        path([ruleAcross(axis, yOf(100)), ruleAcross(axis, yOf(180))], {
          stroke: 'textSoft',
          width: 1.5,
        }),
      ),
      ...fetuses.map((fetus) => beats(scene, rates, 'fhr', fetus)),
    ),
  };
}
