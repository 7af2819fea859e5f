import {
  ACTIVE_PHASE_CM,
  HOUR,
  linesFrom,
  MINUTE,
  series,
  type Entry,
  type Progress,
} from '@lahira/domain';
import type { Axis } from '@chart/axis';
import { plotOf } from '@chart/chartModel';
import { drawPanels, type PlacedPanel } from '@chart/drawPanels';
import { isFreeText } from '@chart/panels/drugs';
import { CHART_REACH } from '@chart/span';
import type { DocumentData } from '../documentData';

const SHEET_HOURS = 16;
const HOUR_WIDTH = 38;
const GRID_STEP = 10;

/** A reading taken just before the first examination belongs on the chart with it. */
const SAME_ROUND = 15 * MINUTE;

export interface FrontSheet {
  axis: Axis;
  panels: PlacedPanel[];
}

/** The form's lines begin at 4 cm. Below the first examination they would misjudge a lower one. */
function formLines(start: number, progress?: Progress): Progress['lines'] {
  if (progress?.examinations.some(({ cm }) => cm < progress.start.cm)) {
    return progress.lines;
  }
  return linesFrom({ at: start, cm: ACTIVE_PHASE_CM });
}

/**
 * The active phase on the form's 16-hour sheets. Its lines are fixed, so the clock is set to put
 * the first examination on the alert line. Before the active phase there is one empty sheet.
 */
export function frontSheetsOf({ labour, assessment, locale }: DocumentData): FrontSheet[] {
  const plot = plotOf(labour);
  const { admittedAt, lastBirthAt } = assessment.milestones;
  const first = assessment.progress?.start;
  const start = first ? first.at - (first.cm - ACTIVE_PHASE_CM) * HOUR : admittedAt;
  const isCharted = (at: number) =>
    first !== undefined &&
    at >= first.at - SAME_ROUND &&
    (lastBirthAt === undefined || at <= lastBirthAt) &&
    at < first.at + CHART_REACH;
  const lastCharted = Math.max(start, ...plot.times.filter(isCharted));
  const lines = formLines(start, assessment.progress);

  const sheetCount = Math.floor((lastCharted - start) / HOUR / SHEET_HOURS) + 1;

  return series(sheetCount, 0, SHEET_HOURS).map((hoursBefore) => {
    const axis = {
      start: start + hoursBefore * HOUR,
      hours: SHEET_HOURS,
      hourWidth: HOUR_WIDTH,
      hoursBefore,
      isUntimed: !first,
    };
    const panels = drawPanels({
      readings: plot.readings.filter(({ at }) => isCharted(at)),
      infusions: plot.infusions.filter(({ at }) => isCharted(at)),
      entries: plot.entries.filter(({ at }) => isCharted(at)),
      abnormalIds: plot.abnormalIds,
      hasTwins: plot.hasTwins,
      lines: hoursBefore === 0 ? lines : undefined,
      axis,
      gridStep: GRID_STEP,
      locale,
    });
    return { axis, panels };
  });
}

/** The entries that no sheet shows in full: off the sheets, sharing a cell, or cut short. */
export function entriesNotShown(entries: Entry[], sheets: FrontSheet[]): Entry[] {
  const targets = sheets.flatMap(({ panels }) => panels.flatMap((panel) => panel.targets));
  const drawn = new Set(targets.flatMap(({ ids }) => ids));
  const sharingACell = new Set(
    targets.filter(({ ids }) => ids.length > 1).flatMap(({ ids }) => ids),
  );
  return entries.filter(
    (entry) =>
      !drawn.has(entry.record.id) || sharingACell.has(entry.record.id) || isFreeText(entry),
  );
}
