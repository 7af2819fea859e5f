import {
  babyOf,
  isStillUrgent,
  recorderOf,
  splitByBaby,
  type Labour,
  type RuleCode,
  type Warning,
} from '@lahira/domain';

export interface ColleagueWarning {
  ruleCode: RuleCode;
  /** Twins share a warning, and it rings for each of them. It is 1 for the mother's. */
  fetus: number;
  /** A warning rings once for each value of this. */
  since: number;
}

/** More readings do not ring it again, unless they open it after it was acknowledged. */
function openSince({ urgentSince, first, acknowledgement }: Warning): number {
  const start = urgentSince ?? first.at;
  return acknowledgement ? Math.max(start, Date.parse(acknowledgement.acknowledgedAt)) : start;
}

/** Whether one of these members recorded the same, and her entry was deleted as a copy of it. */
function wasAlsoRecordedBy(userIds: string[], keptId: string, { observations }: Labour): boolean {
  const kept = observations.find(({ id }) => id === keptId);
  return observations
    .filter(({ duplicateOf, recordedBy }) => duplicateOf === keptId && userIds.includes(recordedBy))
    .some((copy) => copy.code === kept?.code && copy.valueNum === kept?.valueNum);
}

/** The urgent warnings that nobody has acknowledged, and that none of these members recorded. */
export function colleagueWarningsOf(
  labour: Labour,
  warnings: Warning[],
  userIds: string[],
): ColleagueWarning[] {
  function isFromColleague(warning: Warning): boolean {
    const cause = warning.laterCause ?? warning.latest;
    // The clock opens this kind, and it rings as a deadline.
    if (cause.type === 'waiting') {
      return false;
    }
    if (wasAlsoRecordedBy(userIds, cause.id, labour)) {
      return false;
    }
    const recorderId = recorderOf(cause, labour);
    return userIds.every((id) => id !== recorderId);
  }
  return warnings
    .flatMap(splitByBaby)
    .filter((warning) => warning.state === 'open' && isStillUrgent(warning, labour))
    .filter(isFromColleague)
    .map((warning) => ({
      ruleCode: warning.ruleCode,
      fetus: babyOf(warning) ?? 1,
      since: openSince(warning),
    }));
}
