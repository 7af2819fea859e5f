import type { ObservationType } from '../records/observation';
import { MINUTE } from '../time';
import type { Timeline } from './timeline';
import { AFTER_BIRTH_CHECK } from './dueTimes';
import type { Reading } from './readings';

export const REQUIRED_CHECKS = 6;

export interface AfterBirthCheck {
  at: number;
  readings: Partial<Record<ObservationType, Reading>>;
}

/** Checks are 15 minutes apart, and one takes a few. */
const LONGEST_CHECK = 10 * MINUTE;

/** The readings since the last birth, as the rows of the fourth-stage table. None is left out. */
export function afterBirthChecksOf({ readings, milestones }: Timeline): AfterBirthCheck[] {
  const { lastBirthAt = Infinity } = milestones;
  const checks: AfterBirthCheck[] = [];
  for (const reading of readings) {
    const { at, type } = reading;
    if (at < lastBirthAt || !(type === 'temp' || AFTER_BIRTH_CHECK.includes(type))) {
      continue;
    }
    const current = checks.at(-1);
    if (current && at - current.at < LONGEST_CHECK && !current.readings[type]) {
      current.readings[type] = reading;
    } else {
      checks.push({ at, readings: { [type]: reading } });
    }
  }
  return checks;
}

/** A blood loss or a temperature alone is not one of the six checks. */
export function countChecksDone(timeline: Timeline): number {
  return afterBirthChecksOf(timeline).filter(
    ({ readings }) => readings.uterus ?? readings.bp ?? readings.pulse,
  ).length;
}
