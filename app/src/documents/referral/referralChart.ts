import { HOUR, type Labour } from '@lahira/domain';
import { AXIS_MARGIN, covers, endOf, type Axis, type Span } from '@chart/axis';
import { plotOf, type Plot } from '@chart/chartModel';
import { drawPanels, heightOf, type PlacedPanel } from '@chart/drawPanels';
import { ROW_HEIGHT } from '@chart/grid';
import { label, staticShapes } from '@chart/shapes';
import { countEntriesOutside, referralSpan } from '@chart/span';
import type { Locale } from '@i18n/locale';

/** Any wider, and the chart's smallest text would print under 7 pt. */
const SHEET_WIDTH = 576;
const MAX_SHEET_HOURS = 16;
const MIN_SHEET_HOURS = 12;

function captionPanel(text: string, above: PlacedPanel[]): PlacedPanel {
  return {
    name: 'caption',
    top: heightOf(above),
    height: ROW_HEIGHT,
    labels: [],
    ...staticShapes([label(text, { x: AXIS_MARGIN, y: ROW_HEIGHT / 2 }, { anchor: 'start' })]),
  };
}

/** A sheet ends early rather than cut the alert and action lines in two. */
function hoursOfSheet(start: number, span: Span, { lines }: Plot): number {
  const hoursLeft = (endOf(span) - start) / HOUR;
  const hours = Math.min(MAX_SHEET_HOURS, Math.max(MIN_SHEET_HOURS, hoursLeft));
  const sheet = { start, hours };
  if (lines && covers(sheet, lines.alert.from.at) && !covers(sheet, lines.action.to.at)) {
    return Math.max(1, Math.floor((lines.alert.from.at - start) / HOUR));
  }
  return hours;
}

function axesOf(span: Span, plot: Plot): Axis[] {
  const axes: Axis[] = [];
  let hoursBefore = 0;
  while (hoursBefore < span.hours) {
    const start = span.start + hoursBefore * HOUR;
    const hours = hoursOfSheet(start, span, plot);
    axes.push({ start, hours, hourWidth: SHEET_WIDTH / hours, hoursBefore });
    hoursBefore += hours;
  }
  return axes;
}

/** The labour on as many sheets as it needs to stay legible. The first says if entries are left out. */
export function referralChart(labour: Labour, locale: Locale, now: number) {
  const { words, format } = locale;
  const plot = plotOf(labour);
  const span = referralSpan(plot, now);
  const outside = countEntriesOutside(span, plot);

  return axesOf(span, plot)
    .filter((axis, index) => index === 0 || plot.times.some((time) => covers(axis, time)))
    .map((axis, index) => {
      const panels = drawPanels({ ...plot, axis, gridStep: 10, locale });
      if (index === 0 && outside > 0) {
        panels.push(
          captionPanel(words.offChart.caption(outside, format.dateTime(span.start)), panels),
        );
      }
      return {
        axis,
        panels,
        dates: `${format.dateTime(axis.start)} – ${format.dateTime(endOf(axis))}`,
      };
    });
}
