import type { Labour } from '../labour/labour';
import type { Milestones } from '../labour/milestones';
import { isAhead } from '../time';
import type { RuleCode } from './ruleCodes';
import { waitsOf, type Wait } from './rules/waits';
import { startRun, type Run } from './warning';

/** The moment at which the clock alone opens a warning, or makes it urgent. */
export interface Deadline {
  ruleCode: RuleCode;
  at: number;
  urgent: boolean;
}

/** Infinity while it goes on. */
function endOf({ until }: Wait, now: number): number {
  return Math.min(
    ...until.map((time) => (time === undefined || isAhead(time, now) ? Infinity : time)),
  );
}

export function clockRuns(milestones: Milestones, labour: Labour, now: number): Run[] {
  const clock = milestones.closedAt ?? now;
  return waitsOf(milestones, labour).flatMap((wait) => {
    const { code, since = Infinity, opensAfter, urgentAfter = Infinity } = wait;
    const endedAt = endOf(wait, now);
    const waited = Math.min(clock, endedAt) - since;
    if (waited < opensAfter) {
      return [];
    }
    const finding = { type: 'waiting' as const, id: labour.case.id, at: since + opensAfter, since };
    const run = startRun(code, finding, waited >= urgentAfter);
    return endedAt === Infinity ? run : { ...run, resolvedAt: endedAt };
  });
}

/** The deadlines of every wait that goes on, passed ones included. */
export function deadlinesOf(milestones: Milestones, labour: Labour, now: number): Deadline[] {
  return waitsOf(milestones, labour).flatMap((wait) => {
    const { code, since, opensAfter, urgentAfter } = wait;
    if (since === undefined || endOf(wait, now) !== Infinity) {
      return [];
    }
    const delays = new Set([opensAfter, urgentAfter ?? opensAfter]);
    return [...delays].map((delay) => ({
      ruleCode: code,
      at: since + delay,
      urgent: delay === urgentAfter,
    }));
  });
}
