import {
  babiesOf,
  MINUTE,
  minuteOf,
  OBSERVATIONS,
  startOfMinute,
  type Labour,
} from '@lahira/domain';
import { birthTimeForKeys } from '@clock/birthTimeForKeys';
import type { LocalLabour } from '@db/localLabour';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { useOverlays } from '@hooks/useOverlays';
import { useServices } from '@hooks/useServices';
import { BEFORE_BIRTH_TYPES } from '@observations/observationViews';
import { isObservationKind } from '../inputs';
import type { Step } from '../steps';
import { usePickTime } from '../sheet/usePickTime';

/** The birth after which this reading cannot have been taken, if it has happened. */
export function endedByBirthAt(
  { kind, fetus }: Step,
  labour: Labour,
  lastBirthAt?: number,
): number | undefined {
  if (!BEFORE_BIRTH_TYPES.some((type) => type === kind)) {
    return undefined;
  }
  const twin = babiesOf(labour).find((baby) => baby.fetus === fetus);
  return twin ? minuteOf(twin.birthAt) : lastBirthAt;
}

/** A reading of a baby who was not yet born at that time. */
export function isBeforeOwnBirth({ kind, fetus = 1 }: Step, labour: Labour, time: number): boolean {
  return (
    isObservationKind(kind) &&
    OBSERVATIONS[kind].subject === 'baby' &&
    babiesOf(labour).some((baby) => baby.fetus === fetus && time < minuteOf(baby.birthAt))
  );
}

export function isDatedBy(birthAt: number, chosenTime?: number): boolean {
  return chosenTime !== undefined && startOfMinute(chosenTime) <= birthAt;
}

function timeOfKey(minutesBack: number, birthAt: number, labour: Labour): number {
  const birth = babiesOf(labour).find((baby) => minuteOf(baby.birthAt) === birthAt);
  return (birth ? birthTimeForKeys(birth.birthAt, labour) : birthAt) - minutesBack * MINUTE;
}

/**
 * The time for an entry. For a reading of the labour that is entered after the birth, it asks when
 * she took it. Undefined means do not save.
 */
export function useTimeBeforeBirth(labour: LocalLabour) {
  const { words, format } = useLocale();
  const { now } = useServices();
  const { showToast } = useOverlays();
  const { milestones } = useAssessment(labour);
  const pickTime = usePickTime(labour.case);

  return async (step: Step, chosenTime?: number): Promise<number | undefined> => {
    if (chosenTime !== undefined && isBeforeOwnBirth(step, labour, chosenTime)) {
      showToast(words.validation.time_before_birth);
      return undefined;
    }
    const birthAt = endedByBirthAt(step, labour, milestones.lastBirthAt);
    if (birthAt === undefined) {
      return chosenTime ?? now();
    }
    if (isDatedBy(birthAt, chosenTime)) {
      return chosenTime;
    }

    const answer = await pickTime({
      title: words.entryTime.takenTitle,
      message: words.entryTime.bornAt(format.moment(birthAt, now())),
      value: birthAt,
      labelOfKey: (minutes) => format.clock(birthAt - minutes * MINUTE),
    });
    if (!answer) {
      return undefined;
    }
    const time = 'time' in answer ? answer.time : timeOfKey(answer.minutesBack, birthAt, labour);
    if (startOfMinute(time) > birthAt) {
      showToast(words.entryTime.afterBirth);
      return undefined;
    }
    return time;
  };
}
