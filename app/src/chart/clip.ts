import { HOUR, type Line } from '@lahira/domain';
import { covers, endOf, type Span } from './axis';
import type { ChartModel } from './chartModel';

/** Leaves out what lies off the axis, since a mark moved to the edge would show a wrong time. */
export function clipToAxis(model: ChartModel): ChartModel {
  const isOnAxis = ({ at }: { at: number }) => covers(model.axis, at);
  return {
    ...model,
    readings: model.readings.filter(isOnAxis),
    infusions: model.infusions.filter(isOnAxis),
    entries: model.entries.filter(isOnAxis),
  };
}

/** The part of an alert or action line that lies within the span, still at 1 cm an hour. */
export function clipLine({ from, to }: Line, span: Span): Line | undefined {
  const start = Math.max(from.at, span.start);
  const end = Math.min(to.at, endOf(span));
  const pointAt = (at: number) => ({ at, cm: from.cm + (at - from.at) / HOUR });
  return start < end ? { from: pointAt(start), to: pointAt(end) } : undefined;
}
