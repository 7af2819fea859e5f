import { OBSERVATIONS, type ObservationType } from '../observations/observationTypes';
import type { Birth } from '../records/birth';
import { babiesOf, type Labour } from './labour';
import { unbornFetuses } from './milestones';

/** Alive, and not referred to another place. */
export function isBabyHere({
  liveBirth,
  referredAt,
  diedAt,
}: Pick<Birth, 'liveBirth' | 'referredAt' | 'diedAt'>): boolean {
  return liveBirth && referredAt === undefined && diedAt === undefined;
}

/** The living babies who are in her care. */
export function babiesHere(labour: Labour): Birth[] {
  return babiesOf(labour).filter(isBabyHere);
}

/** The `fetus` of each reading of this type that can be taken now. The mother's has 1. */
export function subjectsOf(type: ObservationType, labour: Labour): number[] {
  switch (OBSERVATIONS[type].subject) {
    case 'fetus':
      return unbornFetuses(labour);
    case 'baby':
      return babiesHere(labour).map(({ fetus }) => fetus);
    case 'mother':
      return [1];
  }
}
