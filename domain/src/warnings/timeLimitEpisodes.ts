import type { Labour } from '../labour/labour';
import type { Milestones } from '../labour/milestones';
import { isAhead } from '../time';
import type { RuleCode } from './ruleCodes';
import { timeLimitsOf, type TimeLimit } from './rules/timeLimits';
import { startEpisode, type Episode } from './warning';

/** The moment at which the clock alone opens a warning, or makes it urgent. */
export interface Deadline {
  ruleCode: RuleCode;
  at: number;
  urgent: boolean;
}

/** Infinity while it goes on. */
function endOf({ until }: TimeLimit, now: number): number {
  return Math.min(
    ...until.map((time) => (time === undefined || isAhead(time, now) ? Infinity : time)),
  );
}

export function timeLimitEpisodes(milestones: Milestones, labour: Labour, now: number): Episode[] {
  const clock = milestones.closedAt ?? now;
  return timeLimitsOf(milestones, labour).flatMap((limit) => {
    const { code, since = Infinity, opensAfter, urgentAfter = Infinity } = limit;
    const endedAt = endOf(limit, now);
    const waited = Math.min(clock, endedAt) - since;
    if (waited < opensAfter) {
      return [];
    }
    const finding = { type: 'waiting' as const, id: labour.case.id, at: since + opensAfter, since };
    const episode = startEpisode(code, finding, waited >= urgentAfter);
    return endedAt === Infinity ? episode : { ...episode, resolvedAt: endedAt };
  });
}

/** The deadlines of every wait that goes on, passed ones included. */
export function deadlinesOf(milestones: Milestones, labour: Labour, now: number): Deadline[] {
  return timeLimitsOf(milestones, labour).flatMap((limit) => {
    const { code, since, opensAfter, urgentAfter } = limit;
    if (since === undefined || endOf(limit, now) !== Infinity) {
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
