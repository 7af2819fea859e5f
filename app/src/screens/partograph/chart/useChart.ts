import { minuteOf } from '@lahira/domain';
import { useMemo } from 'react';
import { spanCovering } from '@chart/axis';
import { drawPanels } from '@chart/drawPanels';
import { plotOf } from '@chart/chartModel';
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

  const admittedAt = minuteOf(labour.case.admittedAt);
  const times = plot.entries.map(({ at }) => at);
  const present = labour.outcome ? (times.at(-1) ?? admittedAt) : now;
  const { start, hours } = spanCovering(admittedAt, [...times, present], 24);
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

  // Early in the active phase, scroll ahead of the present so that the action line is in view.
  const actionLineAt = plot.lines?.action.from.at ?? present;
  const focusAt = labour.outcome ? present : Math.max(present, actionLineAt);

  return { axis, panels, present, focusAt, lastEntryAt: times.at(-1) };
}
