import { HOUR, measuredOf, type CervixPoint, type Line } from '@lahira/domain';
import { endOf, widthOf } from './axis';
import type { ChartModel } from './chartModel';
import { clipLine } from './clip';
import { line } from './marks';
import { label, path, textWidth, type Point, type Shape } from './shapes';

export type Locate = (point: CervixPoint) => Point;

/** How far along its line a name starts, and how far above or below it. */
const INDENT = 12;
const GAP = 10;

/** Half a letter's height, and a little more. */
const TOP_MARGIN = 6;

const COLORS = { alert: 'warning', action: 'danger' } as const;

type GuideKind = keyof typeof COLORS;

export function guideLine(kind: GuideKind, ends: Point[]): Shape[] {
  return path([line(ends)], { stroke: COLORS[kind], width: 2 });
}

/** The alert and action lines, each with its name along it and wholly inside the panel. */
export function guideLines(
  { axis, lines, readings, locale, viewStart = axis.start }: ChartModel,
  locate: Locate,
): Shape[] {
  const inView = { start: viewStart, hours: (endOf(axis) - viewStart) / HOUR };

  function draw(whole: Line, kind: GuideKind, side: 'above' | 'below'): Shape[] {
    const name = locale.words.chart[kind];
    const color = COLORS[kind];
    const onAxis = clipLine(whole, axis);
    if (!onAxis) {
      return [];
    }
    const start = locate((clipLine(onAxis, inView) ?? onAxis).from);
    const end = locate(onAxis.to);
    const angle = Math.atan2(end.y - start.y, end.x - start.x);
    const length = textWidth(name) + 4;
    const highest = TOP_MARGIN - length * Math.sin(angle);
    const x = Math.min(start.x + INDENT, widthOf(axis) - length);
    const onLine = start.y + (x - start.x) * Math.tan(angle);
    const fitsAbove = side === 'above' && onLine - GAP >= highest;
    const y = fitsAbove ? onLine - GAP : Math.max(highest, onLine + GAP);
    return [
      ...guideLine(kind, [locate(onAxis.from), end]),
      label(name, { x, y }, { color, rotation: (angle * 180) / Math.PI, anchor: 'start' }),
    ];
  }

  if (!lines) {
    return [];
  }
  // A fast labour is drawn above the alert line, where it would cross the name.
  const { from } = lines.alert;
  const next = measuredOf(readings, 'dilation').find(({ at }) => at > from.at);
  const isFast = next !== undefined && next.cm - from.cm > (next.at - from.at) / HOUR;
  return [
    ...draw(lines.alert, 'alert', isFast ? 'below' : 'above'),
    ...draw(lines.action, 'action', 'below'),
  ];
}
