import { isAfterBirth, OBSERVATION_TYPES, type ObservationType, type Stage } from '@lahira/domain';
import type { ObservationGroup, ObservationView, ObservationViews, Phase } from './ObservationView';
import { afterBirthViews } from './views/afterBirth';
import { babyViews } from './views/baby';
import { dangerViews } from './views/danger';
import { labourViews } from './views/labour';
import { motherViews } from './views/mother';

const VIEWS: ObservationViews = {
  ...labourViews,
  ...motherViews,
  ...afterBirthViews,
  ...dangerViews,
  ...babyViews,
};

/** Its functions must be given readings of the same type. */
export function viewOf(type: ObservationType): ObservationView<object> {
  return VIEWS[type];
}

export function phaseOf(stage: Stage): Phase {
  return isAfterBirth(stage) ? 'afterBirth' : 'labour';
}

export function typesIn(group: ObservationGroup): ObservationType[] {
  return OBSERVATION_TYPES.filter((type) => viewOf(type).group === group);
}

/** What is measured in labour only, such as the fetal heart rate. */
export const BEFORE_BIRTH_TYPES = typesIn('labour');
