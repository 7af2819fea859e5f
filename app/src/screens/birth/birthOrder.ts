import { isAhead, minuteOf, type BirthFields } from '@lahira/domain';

type BirthTime = Pick<BirthFields, 'fetus' | 'birthAt'>;

function isOutOfOrder(first: BirthTime, second: BirthTime): boolean {
  return first.fetus < second.fetus && minuteOf(first.birthAt) > minuteOf(second.birthAt);
}

/** Babies come in the order of their numbers, and the placenta after the last. */
export function checkBirthOrder(
  birth: BirthTime,
  births: BirthTime[],
  placentaAt: string | undefined,
): 'births_out_of_order' | 'birth_after_placenta' | undefined {
  if (births.some((other) => isOutOfOrder(other, birth) || isOutOfOrder(birth, other))) {
    return 'births_out_of_order';
  }
  if (placentaAt !== undefined && minuteOf(birth.birthAt) > minuteOf(placentaAt)) {
    return 'birth_after_placenta';
  }
  return undefined;
}

/** For the time of something that follows the birth, if it has one. */
export function checkTimeAfterBirth(
  time: string | undefined,
  birthAt: string,
  now: number,
): 'time_ahead' | 'time_before_birth' | undefined {
  if (time === undefined) {
    return undefined;
  }
  if (isAhead(minuteOf(time), now)) {
    return 'time_ahead';
  }
  return minuteOf(time) < minuteOf(birthAt) ? 'time_before_birth' : undefined;
}
