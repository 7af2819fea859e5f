import { sum } from '../numbers';

export const QUALITY_FIGURES = [
  'checksOnTime',
  'acknowledgement',
  'referralDecision',
  'referralDeparture',
  'oxytocinInTime',
  'bedsideEntries',
] as const;
export type QualityFigure = (typeof QUALITY_FIGURES)[number];

export function isQualityFigure(name: string): name is QualityFigure {
  return QUALITY_FIGURES.some((figure) => figure === name);
}

/** One time that something was called for: a check, an acknowledgement, an injection. */
export interface Occasion {
  midwifeId: string;
  wasDone: boolean;
  /** For a wait that ended: how long it took. */
  minutes?: number;
}

/** One midwife's occasions of one kind, in one case. */
export interface Tally {
  midwifeId: string;
  done: number;
  outOf: number;
  minutes: number[];
}

export type CaseQuality = Partial<Record<QualityFigure, Tally[]>>;

export interface Figure {
  done: number;
  outOf: number;
  medianMinutes?: number;
  longestMinutes?: number;
}

export type Figures = Record<QualityFigure, Figure>;

function medianOf(sorted: number[]): number | undefined {
  const middle = (sorted.length - 1) / 2;
  const below = sorted[Math.floor(middle)];
  const above = sorted[Math.ceil(middle)];
  return below === undefined || above === undefined ? undefined : Math.round((below + above) / 2);
}

/** One figure over these cases: for everybody, or for one midwife's part in them. */
export function figureOf(name: QualityFigure, cases: CaseQuality[], midwifeId?: string): Figure {
  const tallies = cases
    .flatMap((quality) => quality[name] ?? [])
    .filter((tally) => midwifeId === undefined || tally.midwifeId === midwifeId);
  const waits = tallies.flatMap(({ minutes }) => minutes).sort((a, b) => a - b);
  return {
    done: sum(tallies.map(({ done }) => done)),
    outOf: sum(tallies.map(({ outOf }) => outOf)),
    medianMinutes: medianOf(waits),
    longestMinutes: waits.at(-1),
  };
}

export function figuresOf(cases: CaseQuality[], midwifeId?: string): Figures {
  const figures = QUALITY_FIGURES.map((name) => [name, figureOf(name, cases, midwifeId)]);
  return Object.fromEntries(figures);
}
