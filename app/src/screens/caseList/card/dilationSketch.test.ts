import { measuredOf } from '@lahira/domain';
import { assessed, dilation, labourWith } from '@lahira/domain/test/labours';
import { dilationSketch, SKETCH } from './dilationSketch';

function sketchOf(...entries) {
  const { readings, progress } = assessed(labourWith(...entries), '23:00');
  return dilationSketch(measuredOf(readings, 'dilation'), progress);
}

it('starts the active phase on the alert line', () => {
  const { examinations, lines } = sketchOf(dilation('08:00', 2), dilation('10:00', 5));

  expect(examinations).toEqual([lines.alert[0]]);
});

it('puts four hours without progress on the action line', () => {
  const { examinations, lines } = sketchOf(dilation('08:00', 4), dilation('12:00', 4));

  expect(examinations[1]).toEqual(lines.action[0]);
});

it('has no lines in the latent phase', () => {
  expect(sketchOf(dilation('08:00', 2)).lines).toBeUndefined();
});

it('keeps a very late and smaller dilation inside the drawing', () => {
  const [, { x, y }] = sketchOf(dilation('08:00', 4), dilation('22:00', 3)).examinations;

  expect(x).toBeLessThan(SKETCH.width);
  expect(y).toBeLessThan(SKETCH.height);
});
