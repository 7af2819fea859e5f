import { minuteOf, USUAL_ANSWERS, type Birth, type Fields } from '@lahira/domain';

/** One question of a form, which she and a colleague may both have answered. */
export interface Answers {
  name: string;
  /** The answer that she started from. */
  seen: unknown;
  /** Null if she cleared it. */
  hers: unknown;
  standing: unknown;
}

const USUAL: Fields = USUAL_ANSWERS;
const EVENT_TIMES = ['twinsFoundAt', 'leftAt', 'placentaAt'];

/** Each added the twin, or recorded the departure or the placenta, without seeing the other do so. */
export function haveBothTimedOneEvent({ name, seen, standing }: Answers): boolean {
  return EVENT_TIMES.includes(name) && seen === undefined && standing !== undefined;
}

/** Of two times for one event the earlier stands, unless that puts the placenta before a birth. */
export function herTimeGivesWay({ name, hers, standing }: Answers, babies: Birth[]): boolean {
  const herTime = String(hers);
  const standingTime = String(standing);
  const precedesBirth = (time: string) =>
    babies.some(({ birthAt }) => minuteOf(time) < minuteOf(birthAt));

  if (name === 'placentaAt' && precedesBirth(herTime) !== precedesBirth(standingTime)) {
    return precedesBirth(herTime);
  }
  return Date.parse(herTime) > Date.parse(standingTime);
}

/** Both gave a first answer in the delivery notes. One tap must not erase what she has not seen. */
export function newerAnswerGivesWay({ name, seen, hers, standing }: Answers): boolean {
  return seen === undefined && standing !== undefined && hers === USUAL[name];
}

/** Her first answer wins even if it is the older edit, where it replaces no finding. */
export function olderAnswerPrevails({ name, seen, standing }: Answers): boolean {
  if (name === 'membranes') {
    return seen === 'intact' && standing === 'intact';
  }
  return seen === undefined && (standing === undefined || standing === USUAL[name]);
}
