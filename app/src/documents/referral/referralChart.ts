import { minuteOf, type Labour } from '@lahira/domain';
import { spanCovering } from '@chart/axis';
import { drawPanels } from '@chart/drawPanels';
import { plotOf } from '@chart/chartModel';
import type { Locale } from '@i18n/locale';

const MIN_WIDTH = 560;
const MIN_HOUR_WIDTH = 32;

/** The whole labour as one picture. */
export function referralChart(labour: Labour, locale: Locale) {
  const plot = plotOf(labour);
  const span = spanCovering(
    minuteOf(labour.case.admittedAt),
    plot.entries.map(({ at }) => at),
    12,
  );
  const axis = { ...span, hourWidth: Math.max(MIN_HOUR_WIDTH, MIN_WIDTH / span.hours) };
  return { axis, panels: drawPanels({ ...plot, axis, gridStep: 10, locale }) };
}
