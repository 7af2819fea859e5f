import { useMemo } from 'react';
import { covers, xOf } from '@chart/axis';
import { plotOf } from '@chart/chartModel';
import { drawPanels } from '@chart/drawPanels';
import { countEntriesOutside, focusOf, screenSpan } from '@chart/span';
import { withSyncMarks } from '@chart/withSyncMarks';
import { syncStatesOf, type LocalLabour } from '@db/localLabour';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';

const HOUR_WIDTH = 44;
const GRID_STEP = 8;

/** The chart's shapes. They are worked out again only when the labour or the axis changes. */
export function useChart(labour: LocalLabour, zoom: number) {
  const locale = useLocale();
  const now = useNow();
  const plot = useMemo(() => plotOf(labour), [labour]);

  const { start, hours } = screenSpan(plot, now);
  const axis = useMemo(
    () => ({ start, hours, hourWidth: HOUR_WIDTH * zoom }),
    [start, hours, zoom],
  );

  const panels = useMemo(() => {
    const syncStates = syncStatesOf(labour);
    return drawPanels({ ...plot, axis, gridStep: GRID_STEP, locale }).map((panel) =>
      withSyncMarks(panel, syncStates),
    );
  }, [labour, plot, axis, locale]);

  return {
    axis,
    panels,
    nowX: plot.closedAt === undefined && covers(axis, now) ? xOf(axis, now) : undefined,
    focusAt: focusOf(axis, plot, now),
    lastEntryAt: plot.times.at(-1),
    entriesOutside: countEntriesOutside(axis, plot),
  };
}
