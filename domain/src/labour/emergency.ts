import { HOUR, isAhead } from '../time';
import { isStillUrgent } from '../warnings/afterBirth';
import { isUnresolved, splitByBaby, type Warning } from '../warnings/warning';
import type { Assessment } from './assessLabour';
import type { Labour } from './labour';
import { measuredOf } from './readings';

/** Danger that comes after a longer calm than this is a new emergency. */
const LONGEST_CALM = 2 * HOUR;

function urgentTimesOf({ findings, first, urgentSince = first.at }: Warning): number[] {
  return [urgentSince, ...findings.map(({ at }) => at).filter((at) => at > urgentSince)];
}

/** When her latest emergency began: with a danger sign, or a warning that is still urgent. */
export function emergencyStartOf(
  labour: Labour,
  { readings, warnings }: Assessment,
  now: number,
): number | undefined {
  const signTimes = measuredOf(readings, 'sign').map(({ at }) => at);
  const urgent = warnings
    .flatMap(splitByBaby)
    .filter((warning) => isUnresolved(warning) && isStillUrgent(warning, labour));
  const latestFirst = [...signTimes, ...urgent.flatMap(urgentTimesOf)]
    .filter((at) => !isAhead(at, now))
    .sort((a, b) => b - a);

  let start: number | undefined;
  for (const at of latestFirst) {
    if (start !== undefined && start - at > LONGEST_CALM) {
      break;
    }
    start = at;
  }
  return start;
}
