import { compact } from '../compact';
import { earliest } from '../earliest';
import { partedAtOf } from '../labour/escorts';
import type { Labour } from '../labour/labour';
import type { Milestones } from '../labour/milestones';
import { isAhead } from '../time';
import type { RuleCode } from './ruleCodes';
import { timeLimitsOf, type TimeLimit } from './rules/timeLimits';
import { episodesFrom, type Episode, type Finding } from './warning';

/** The moment at which the clock alone opens a warning, or makes it urgent. */
export interface Deadline {
  ruleCode: RuleCode;
  at: number;
  urgent: boolean;
}

/** Undefined while the wait goes on. An event that is dated ahead does not end it. */
function endOf({ until }: TimeLimit, now: number): number | undefined {
  return earliest(compact(until).filter((time) => !isAhead(time, now)));
}

/** Until when the record can tell that a wait went on. A case is often closed hours after that. */
function knownUntil(
  since: number,
  milestones: Milestones,
  partedAt: number | undefined,
  now: number,
): number {
  const ends = compact([milestones.closedAt ?? now, milestones.diedAt]);
  // A wait that began later was recorded by someone who is with her after all.
  if (partedAt !== undefined && since <= partedAt) {
    ends.push(partedAt);
  }
  return Math.min(...ends);
}

export function timeLimitEpisodes(milestones: Milestones, labour: Labour, now: number): Episode[] {
  const partedAt = partedAtOf(labour);
  const episodes: Episode[] = [];
  for (const limit of timeLimitsOf(milestones, labour)) {
    const { code, since, opensAfter, urgentAfter } = limit;
    if (since === undefined) {
      continue;
    }
    const clock = knownUntil(since, milestones, partedAt, now);
    const resolvedAt = endOf(limit, now);
    const waited = Math.min(clock, resolvedAt ?? clock) - since;
    if (waited >= opensAfter) {
      const finding: Finding = {
        type: 'waiting',
        id: labour.case.id,
        at: since + opensAfter,
        since,
      };
      const urgent = urgentAfter !== undefined && waited >= urgentAfter;
      const urgentSince = urgent ? since + urgentAfter : undefined;
      episodes.push(...episodesFrom(code, [finding], { urgent, urgentSince, resolvedAt }));
    }
  }
  return episodes;
}

/** The deadlines of every wait that goes on, passed ones included. */
export function deadlinesOf(milestones: Milestones, labour: Labour, now: number): Deadline[] {
  const deadlines: Deadline[] = [];
  for (const limit of timeLimitsOf(milestones, labour)) {
    const { code: ruleCode, since, opensAfter, urgentAfter } = limit;
    if (since === undefined || endOf(limit, now) !== undefined) {
      continue;
    }
    if (opensAfter !== urgentAfter) {
      deadlines.push({ ruleCode, at: since + opensAfter, urgent: false });
    }
    if (urgentAfter !== undefined) {
      deadlines.push({ ruleCode, at: since + urgentAfter, urgent: true });
    }
  }
  return deadlines;
}
