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

/** The times of danger signs, and of the findings of warnings that are still urgent. The latest first. */
function dangerTimesOf(labour: Labour, { readings, warnings }: Assessment, now: number): number[] {
  const signTimes = measuredOf(readings, 'sign').map(({ at }) => at);
  const urgent = warnings
    .flatMap(splitByBaby)
    .filter((warning) => isUnresolved(warning) && isStillUrgent(warning, labour));
  return [...signTimes, ...urgent.flatMap(urgentTimesOf)]
    .filter((at) => !isAhead(at, now))
    .sort((a, b) => b - a);
}

export function isInEmergency(labour: Labour, assessment: Assessment, now: number): boolean {
  return dangerTimesOf(labour, assessment, now).some((at) => now - at <= LONGEST_CALM);
}

/** When her latest emergency began. */
export function emergencyStartOf(
  labour: Labour,
  assessment: Assessment,
  now: number,
): number | undefined {
  let start: number | undefined;
  for (const at of dangerTimesOf(labour, assessment, now)) {
    if (start !== undefined && start - at > LONGEST_CALM) {
      break;
    }
    start = at;
  }
  return start;
}
