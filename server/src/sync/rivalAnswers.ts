import { isSameValue, USUAL_ANSWERS, type Fields } from '@lahira/domain';

/** One question of a form, which she and a colleague may both have answered. */
interface RivalAnswers {
  name: string;
  /** The answer that she started from. */
  seen: unknown;
  /** Null if she cleared it. */
  hers: unknown;
  standing: unknown;
}

const USUAL: Fields = USUAL_ANSWERS;

/** Her answer loses even if it is the newer edit. One tap must not erase what she has not seen. */
export function givesWay({ name, seen, hers, standing }: RivalAnswers): boolean {
  if (standing === undefined || isSameValue(seen, standing)) {
    return false;
  }
  if (seen !== undefined) {
    return hers === null;
  }
  if (name === 'placentaAt') {
    return Date.parse(String(hers)) > Date.parse(String(standing));
  }
  return hers === USUAL[name];
}

/** Her first answer wins even if it is the older edit, where it replaces no finding. */
export function prevails({ name, seen, standing }: RivalAnswers): boolean {
  if (name === 'membranes') {
    return seen === 'intact' && standing === 'intact';
  }
  return seen === undefined && (standing === undefined || standing === USUAL[name]);
}
