import { OBSERVATIONS, typesInOrder, type ObservationType } from '../observations/observationTypes';
import { MINUTE } from '../time';
import type { Reading } from './readings';
import type { Timeline } from './timeline';

export const REQUIRED_CHECKS = 6;

/** Everything that the checks after the birth record, hourly readings included. */
export const AFTER_BIRTH_TYPES = typesInOrder(
  (type) => OBSERVATIONS[type].afterBirthCheck?.position ?? null,
);

/** What every one of those checks records. */
export const EVERY_CHECK_TYPES = AFTER_BIRTH_TYPES.filter(
  (type) => OBSERVATIONS[type].afterBirthCheck?.frequency === 'every check',
);

export interface AfterBirthCheck {
  at: number;
  readings: Partial<Record<ObservationType, Reading>>;
}

/** Readings this close together belong to one check. Checks are 15 minutes apart. */
const LONGEST_CHECK = 10 * MINUTE;

/** The readings since the last birth, grouped into the rows of the fourth-stage table. */
export function afterBirthChecksOf({ readings, milestones }: Timeline): AfterBirthCheck[] {
  const { lastBirthAt } = milestones;
  if (lastBirthAt === undefined) {
    return [];
  }
  const checks: AfterBirthCheck[] = [];
  for (const reading of readings) {
    const { at, type } = reading;
    if (at < lastBirthAt || !AFTER_BIRTH_TYPES.includes(type)) {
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

/** Only a check with all of its readings counts as one of the six. */
export function countChecksDone(timeline: Timeline): number {
  return afterBirthChecksOf(timeline).filter(({ readings }) =>
    EVERY_CHECK_TYPES.every((type) => readings[type] !== undefined),
  ).length;
}
