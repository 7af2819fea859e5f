import { USUAL_ANSWERS, type Fields } from '@lahira/domain';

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
const EVENT_TIMES = ['twinsFoundAt', 'leftAt'];

export function isLaterTime({ hers, standing }: Answers): boolean {
  return Date.parse(String(hers)) > Date.parse(String(standing));
}

/** Each added the twin, or recorded the departure, without having seen the other do so. */
export function haveBothTimedOneEvent({ name, seen, standing }: Answers): boolean {
  return EVENT_TIMES.includes(name) && seen === undefined && standing !== undefined;
}

/** Both gave a first answer in the delivery notes. One tap must not erase what she has not seen. */
export function newerAnswerGivesWay(answers: Answers): boolean {
  const { name, seen, hers, standing } = answers;
  if (seen !== undefined || standing === undefined) {
    return false;
  }
  if (name === 'placentaAt') {
    return isLaterTime(answers);
  }
  return hers === USUAL[name];
}

/** Her first answer wins even if it is the older edit, where it replaces no finding. */
export function olderAnswerPrevails({ name, seen, standing }: Answers): boolean {
  if (name === 'membranes') {
    return seen === 'intact' && standing === 'intact';
  }
  return seen === undefined && (standing === undefined || standing === USUAL[name]);
}
