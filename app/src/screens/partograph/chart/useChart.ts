import { useMemo } from 'react';
import { covers, timeAt, xOf } from '@chart/axis';
import { plotOf } from '@chart/chartModel';
import { drawPanels, stackPanels } from '@chart/drawPanels';
import { HALF_HOUR, MIN_GRID_STEP } from '@chart/grid';
import { countEntriesOutside, focusOf, screenSpan } from '@chart/span';
import { withSyncMarks } from '@chart/withSyncMarks';
import { syncStatesOf, type LocalLabour } from '@db/localLabour';
import { useIsSideways } from '@hooks/useIsSideways';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { useTextScale } from '@hooks/useTextScale';
import { focusXOf } from './useTimeScroll';

const HOUR_WIDTH = 44;
const GRID_STEP = 8;
/** Keeps both the heart rate and the cervix on a screen 360 high. */
const SIDEWAYS_GRID_STEP = 5.5;

/** The chart's shapes. They are worked out again when the labour, the axis or the half hour changes. */
export function useChart(labour: LocalLabour, zoom: number, viewWidth: number) {
  const locale = useLocale();
  const now = useNow();
  const usualGridStep = useIsSideways() ? SIDEWAYS_GRID_STEP : GRID_STEP;
  const plot = useMemo(() => plotOf(labour), [labour]);

  // Large text enlarges the whole drawing. A finer grid keeps the graphs at their size on screen.
  const scale = useTextScale();
  const gridStep = Math.max(MIN_GRID_STEP, usualGridStep / scale);
  const hourWidth = (HOUR_WIDTH * zoom) / scale;

  const { start, hours } = screenSpan(plot, now);
  const axis = useMemo(() => ({ start, hours, hourWidth }), [start, hours, hourWidth]);

  const focusAt = focusOf(axis, plot, now);
  const leftEdgeAt = timeAt(axis, xOf(axis, focusAt) - focusXOf(viewWidth));
  const viewStart = Math.ceil(leftEdgeAt / HALF_HOUR) * HALF_HOUR;

  const panels = useMemo(() => {
    const syncStates = syncStatesOf(labour);
    const all = drawPanels({ ...plot, axis, gridStep, viewStart, locale });
    // The clock strip above the chart gives the times.
    return stackPanels(all.filter(({ name }) => name !== 'time')).map((panel) =>
      withSyncMarks(panel, syncStates),
    );
  }, [labour, plot, axis, gridStep, viewStart, locale]);

  return {
    axis,
    panels,
    nowX: plot.closedAt === undefined && covers(axis, now) ? xOf(axis, now) : undefined,
    focusAt,
    lastEntryAt: plot.times.at(-1),
    entriesOutside: countEntriesOutside(axis, plot),
  };
}
