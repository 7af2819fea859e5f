import { HOUR, MINUTE } from '@lahira/domain';
import { ENGLISH } from './documentDataOf';

const textsOf = (shapes, pattern) => shapes.filter(({ text }) => pattern.test(text ?? ''));

/** Times are read from the clock labels, each of which stands 2 right of its line. */
function timeScale(timePanel, axis) {
  const [first, second] = textsOf(timePanel.shapes, /:/);
  // The labels give no date, so that comes from the axis.
  expect(first.text).toBe(ENGLISH.format.clock(axis.start));
  return (x) => {
    const sinceStart = ((x - (first.x - 2)) / (second.x - first.x)) * HOUR;
    return axis.start + Math.round(sinceStart / MINUTE) * MINUTE;
  };
}

/** Values are read from the numbers in the margin, to one decimal. */
function valueScale(panel) {
  const [low, high] = textsOf(panel.labels, /^\d+$/).map(({ text, y, size }) => ({
    value: Number(text),
    y: y - size * 0.36,
  }));
  return (y) =>
    Number((low.value + ((y - low.y) / (high.y - low.y)) * (high.value - low.value)).toFixed(1));
}

/** Reads a drawing as a midwife would, by its own printed scales. */
export function readChart({ axis, panels }) {
  const panelOf = (wanted) => panels.find(({ name }) => name === wanted);
  const timeAt = timeScale(panelOf('time'), axis);

  function pointsOf(name) {
    const valueAt = valueScale(panelOf(name));
    return panelOf(name).targets.map(({ ids: [id], x, y }) => ({
      id,
      at: timeAt(x),
      value: valueAt(y),
    }));
  }

  function lineOf(color) {
    const cervix = panelOf('cervix');
    const drawn = cervix.shapes.find(({ stroke, width }) => stroke === color && width === 2);
    if (!drawn) {
      return undefined;
    }
    const [x1, y1, x2, y2] = drawn.d.match(/-?[\d.]+/g).map(Number);
    const cmAt = valueScale(cervix);
    return { from: { at: timeAt(x1), cm: cmAt(y1) }, to: { at: timeAt(x2), cm: cmAt(y2) } };
  }

  return {
    points: ['fhr', 'cervix', 'vitals'].flatMap(pointsOf),
    lines: { alert_line: lineOf('warning'), action_line: lineOf('danger') },
  };
}
