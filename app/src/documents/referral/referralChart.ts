import type { Labour } from '@lahira/domain';
import { AXIS_MARGIN } from '@chart/axis';
import { plotOf } from '@chart/chartModel';
import { drawPanels, type PlacedPanel } from '@chart/drawPanels';
import { ROW_HEIGHT } from '@chart/grid';
import { label, staticShapes } from '@chart/shapes';
import { countEntriesOutside, referralSpan } from '@chart/span';
import type { Locale } from '@i18n/locale';

const MIN_WIDTH = 560;
const MIN_HOUR_WIDTH = 32;

function captionPanel(text: string, above: PlacedPanel[]): PlacedPanel {
  return {
    name: 'caption',
    top: above.reduce((sum, { height }) => sum + height, 0),
    height: ROW_HEIGHT,
    labels: [],
    ...staticShapes([label(text, { x: AXIS_MARGIN, y: ROW_HEIGHT / 2 }, { anchor: 'start' })]),
  };
}

/** The labour as one picture, which says so if it leaves entries out. */
export function referralChart(labour: Labour, locale: Locale, now: number) {
  const plot = plotOf(labour);
  const span = referralSpan(plot, now);
  const axis = { ...span, hourWidth: Math.max(MIN_HOUR_WIDTH, MIN_WIDTH / span.hours) };
  const panels = drawPanels({ ...plot, axis, gridStep: 10, locale });

  const outside = countEntriesOutside(span, plot);
  if (outside > 0) {
    const caption = locale.words.offChart.caption(outside, locale.format.dateTime(span.start));
    panels.push(captionPanel(caption, panels));
  }
  return { axis, panels };
}
