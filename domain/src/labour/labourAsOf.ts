import { minuteOf, toIso } from '../time';
import type { Labour } from './labour';

/** The labour as it stood at an earlier time, for working out what was due then. */
export function labourAsOf(labour: Labour, time: number): Labour {
  const isByThen = (iso: string) => minuteOf(iso) <= time;
  const { admittedAt } = labour.case;
  const placentaAt = labour.deliveryNotes?.placentaAt;
  return {
    ...labour,
    // An entry from before her admission moves the admission.
    case: { ...labour.case, admittedAt: isByThen(admittedAt) ? admittedAt : toIso(time) },
    observations: labour.observations.filter(({ takenAt }) => isByThen(takenAt)),
    medications: labour.medications.filter(({ givenAt }) => isByThen(givenAt)),
    births: labour.births.filter(({ birthAt }) => isByThen(birthAt)),
    deliveryNotes: placentaAt && !isByThen(placentaAt) ? undefined : labour.deliveryNotes,
    outcome: undefined,
    reopenedOutcome: undefined,
    reopenings: [],
  };
}
