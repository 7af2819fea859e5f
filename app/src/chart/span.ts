import { DAY, HOUR } from '@lahira/domain';
import { covers, type Span } from './axis';
import type { LabourPlot } from './chartModel';

/** How far a chart reaches from its latest entry. */
export const CHART_REACH = 7 * DAY;
/** Shorter, to keep a referral to a few sheets. */
const REFERRAL_REACH = 2 * DAY;

/** The latest entry, leaving out any that a wrong clock put far ahead. */
function anchorOf({ admittedAt, closedAt, times }: LabourPlot, now: number): number {
  const present = Math.max(admittedAt, closedAt ?? now);
  return times.filter((time) => time < present + DAY).at(-1) ?? present;
}

function timesNear(anchor: number, reach: number, { times, lines }: LabourPlot): number[] {
  const wanted = lines ? [anchor, ...times, lines.action.to.at] : [anchor, ...times];
  return wanted.filter((time) => Math.abs(time - anchor) < reach);
}

/** From the hour of admission, unless a whole day would be empty. It grows in steps of four hours. */
function spanCovering(admittedAt: number, times: number[], minHours: number): Span {
  const first = Math.min(...times);
  const from = first - admittedAt < DAY ? Math.min(admittedAt, first) : first;
  const start = Math.floor(from / HOUR) * HOUR;
  const needed = (Math.max(...times) - start) / HOUR + 0.5;
  return { start, hours: Math.max(minHours, Math.ceil(needed / 4) * 4) };
}

export function screenSpan(plot: LabourPlot, now: number): Span {
  const anchor = anchorOf(plot, now);
  const times = timesNear(anchor, CHART_REACH, plot);
  const showsNow = plot.closedAt === undefined && Math.abs(now - anchor) < CHART_REACH;
  return spanCovering(plot.admittedAt, showsNow ? [...times, now] : times, 24);
}

/** The hours in which something happened, with the present and the start of the action line. */
export function overviewSpan(plot: LabourPlot, now: number): Span {
  const span = screenSpan(plot, now);
  const last = Math.max(
    focusOf(span, plot, now),
    ...plot.times.filter((time) => covers(span, time)),
  );
  return { start: span.start, hours: Math.max(10, Math.ceil((last - span.start) / HOUR) + 2) };
}

export function referralSpan(plot: LabourPlot, now: number): Span {
  return spanCovering(plot.admittedAt, timesNear(anchorOf(plot, now), REFERRAL_REACH, plot), 12);
}

export function countEntriesOutside(span: Span, { times }: LabourPlot): number {
  return times.filter((time) => !covers(span, time)).length;
}

/** The time that the chart opens on. */
export function focusOf(span: Span, { closedAt, times, lines }: LabourPlot, now: number): number {
  if (closedAt !== undefined || !covers(span, now)) {
    return times.filter((time) => covers(span, time)).at(-1) ?? span.start;
  }
  // Early in the active phase, look ahead of the present so that the action line is in view.
  const actionLineAt = lines?.action.from.at ?? now;
  return covers(span, actionLineAt) ? Math.max(now, actionLineAt) : now;
}
