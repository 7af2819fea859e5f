import { HOUR } from '../time';
import { LIMITS } from '../warnings/limits';
import type { Measured } from './readings';

export const ACTIVE_PHASE_CM = 4;
export const FULL_DILATION_CM = 10;
export const ACTION_LINE_LAG = LIMITS.lag.actionLine;

type Dilation = Measured<'dilation'>;

export interface CervixPoint {
  at: number;
  cm: number;
}

export interface Line {
  from: CervixPoint;
  to: CervixPoint;
}

interface Lines {
  alert: Line;
  action: Line;
}

/** An examination in the active phase. A lag above 0 ms is right of the alert line. */
export type ActiveDilation = Dilation & { lag: number };

export interface Progress {
  /** The first examination of 4 cm or more. */
  start: CervixPoint;
  /** A woman first found fully dilated has none. */
  lines?: Lines;
  examinations: ActiveDilation[];
  /** Between the last two examinations of the active phase. */
  cmPerHour?: number;
}

/** One centimetre an hour, up to full dilation. */
function lineFrom({ at, cm }: CervixPoint): Line {
  return {
    from: { at, cm },
    to: { at: at + (FULL_DILATION_CM - cm) * HOUR, cm: FULL_DILATION_CM },
  };
}

export function linesFrom(start: CervixPoint): Lines {
  return {
    alert: lineFrom(start),
    action: lineFrom({ ...start, at: start.at + ACTION_LINE_LAG }),
  };
}

function lagOf({ at, cm }: CervixPoint, start: CervixPoint): number {
  return at - start.at - Math.max(0, cm - start.cm) * HOUR;
}

function paceOf(examinations: CervixPoint[]): number | undefined {
  const last = examinations.at(-1);
  if (!last) {
    return undefined;
  }
  const previous = examinations.filter(({ at }) => at < last.at).at(-1);
  if (!previous) {
    return undefined;
  }
  return ((last.cm - previous.cm) * HOUR) / (last.at - previous.at);
}

/** A first twin's birth has shown full dilation, just as an examination would. */
function repeatsFullDilation(
  { at, cm }: Dilation,
  previous: Dilation | undefined,
  firstBirthAt: number,
): boolean {
  if (!previous || cm < FULL_DILATION_CM) {
    return false;
  }
  return previous.cm === FULL_DILATION_CM || at > firstBirthAt;
}

/** The active phase, or undefined while it has not begun. Dilations come oldest first. */
export function progressOf(dilations: Dilation[], firstBirthAt = Infinity): Progress | undefined {
  const first = dilations.find(({ cm }) => cm >= ACTIVE_PHASE_CM);
  if (!first) {
    return undefined;
  }
  const start = { at: first.at, cm: first.cm };
  const active = dilations.slice(dilations.indexOf(first));
  const examinations = active
    .filter((dilation, index) => !repeatsFullDilation(dilation, active[index - 1], firstBirthAt))
    .map((dilation) => ({ ...dilation, lag: lagOf(dilation, start) }));

  return {
    start,
    lines: start.cm < FULL_DILATION_CM ? linesFrom(start) : undefined,
    examinations,
    cmPerHour: paceOf(examinations),
  };
}
