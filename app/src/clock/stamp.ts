import { isAhead, startOfMinute } from '@lahira/domain';
import { correctionOf, type ClockState } from './clockState';
import type { Clock } from './createClock';

/** The state of the clock that a time agrees with. */
export interface ClockMark {
  period: number;
  correction: number;
  /** The last time that the server had given. The marked time came after it. */
  notBefore: number;
}

/** When she did something, kept so that a later correction of the clock can reach it. */
export interface Stamp {
  at: number;
  mark: ClockMark;
}

export function markOf(clock: ClockState): ClockMark {
  const { period, measuredAt = 0 } = clock;
  return { period, correction: correctionOf(clock, period), notBefore: measuredAt };
}

export function stampNow({ now, state }: Clock): Stamp {
  return { at: now(), mark: markOf(state.getState()) };
}

/** Moves a stamp by as much as its clock has been corrected since. */
export function correctStamp({ at, mark }: Stamp, clock: ClockState, now: number): Stamp {
  const correction = correctionOf(clock, mark.period);
  const moved = at + correction - mark.correction;
  // If she cannot have done it then, she did it before the clock went wrong.
  const isPossible = !isAhead(mark.notBefore, moved) && !isAhead(moved, now);
  return isPossible ? { at: moved, mark: { ...mark, correction } } : { at, mark };
}

/** Only the clock of the present period can still be corrected. */
export function canBeCorrected({ period }: ClockMark, clock: ClockState): boolean {
  return period === clock.period;
}

/**
 * A time that was kept in an unsaved form. One that an earlier clock gave becomes a whole minute,
 * like one that she picked, so that once it is saved a correction of today's clock leaves it alone.
 */
export function keptTimeOf(time: number, mark: ClockMark, clock: ClockState): number {
  return canBeCorrected(mark, clock) ? time : startOfMinute(time);
}
