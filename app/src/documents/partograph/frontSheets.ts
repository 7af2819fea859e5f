import { ACTIVE_PHASE_CM, HOUR, linesFrom, MINUTE, series, type Progress } from '@lahira/domain';
import type { Axis } from '@chart/axis';
import { plotOf } from '@chart/chartModel';
import { drawPanels, type PlacedPanel } from '@chart/drawPanels';
import { CHART_REACH } from '@chart/span';
import type { DocumentData } from '../documentData';
import type { Fact } from '../html/blocks';
import { countHeadingLines, headingOf } from './frontHeading';
import { withoutSmudges } from './legibility';

const SHEET_HOURS = 16;
/** Any wider, and the chart's smallest text would print under 7 pt on A4. */
const HOUR_WIDTH = 36;

const GRID_STEP = 10;
/** The heading has room for this many lines, and each step off the grid's height frees a few more. */
const HEADING_LINES = 7;
const LINES_A_STEP = 2.5;

/** A reading taken just before the first examination belongs on the chart with it. */
const SAME_ROUND = 15 * MINUTE;

export interface FrontSheet {
  heading: Fact[][];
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
export function frontSheetsOf(documentData: DocumentData): FrontSheet[] {
  const { labour, assessment, facility, locale } = documentData;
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
    const from = Math.max(axis.start, (first?.at ?? start) - SAME_ROUND);
    const heading = headingOf(axis, from, documentData);
    const extraLines = Math.max(0, countHeadingLines(heading, facility.name) - HEADING_LINES);
    const panels = drawPanels({
      readings: plot.readings.filter(({ at }) => isCharted(at)),
      infusions: plot.infusions.filter(({ at }) => isCharted(at)),
      entries: plot.entries.filter(({ at }) => isCharted(at)),
      abnormalIds: plot.abnormalIds,
      newbornDrugIds: plot.newbornDrugIds,
      hasTwins: plot.hasTwins,
      lines: hoursBefore === 0 ? lines : undefined,
      axis,
      gridStep: GRID_STEP - extraLines / LINES_A_STEP,
      locale,
    });
    return { heading, axis, panels: panels.map(withoutSmudges) };
  });
}
