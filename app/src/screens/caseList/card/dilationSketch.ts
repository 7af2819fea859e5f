import {
  ACTIVE_PHASE_CM,
  FULL_DILATION_CM,
  HOUR,
  type CervixPoint,
  type Line,
  type Progress,
} from '@lahira/domain';

export const SKETCH = { width: 68, height: 50 };
const MARGIN = 8;
/** The time across a sketch that has no lines yet, unless her examinations need more. */
const SPAN_WITHOUT_LINES = 8 * HOUR;

export interface Point {
  x: number;
  y: number;
}

interface DilationSketch {
  examinations: Point[];
  lines?: { alert: Point[]; action: Point[] };
}

/** The active phase against its two lines, or every examination while there are no lines. */
export function dilationSketch(dilations: CervixPoint[], progress?: Progress): DilationSketch {
  const lines = progress?.lines;
  const shown = progress && lines ? progress.examinations : dilations;
  const times = shown.map(({ at }) => at);
  const start = Math.min(...times);
  const end = Math.max(...times, lines ? lines.action.to.at : start + SPAN_WITHOUT_LINES);
  const lowestCm = lines ? Math.min(ACTIVE_PHASE_CM, ...shown.map(({ cm }) => cm)) : 0;

  const place = ({ at, cm }: CervixPoint): Point => ({
    x: MARGIN + ((at - start) / (end - start)) * (SKETCH.width - 2 * MARGIN),
    y:
      MARGIN +
      ((FULL_DILATION_CM - cm) / (FULL_DILATION_CM - lowestCm)) * (SKETCH.height - 2 * MARGIN),
  });
  const placeLine = ({ from, to }: Line) => [place(from), place(to)];

  return {
    examinations: shown.map(place),
    lines: lines ? { alert: placeLine(lines.alert), action: placeLine(lines.action) } : undefined,
  };
}
