import { quantity, type Concept } from './resources';

/** What an Observation, or one of its components, says. `value` is undefined if it was not recorded. */
export interface Fact {
  code: Concept;
  value?: object;
}

export function measured(code: Concept, value: number | undefined, unit: string): Fact {
  return value === undefined ? { code } : { code, value: { valueQuantity: quantity(value, unit) } };
}

export function counted(code: Concept, value: number | undefined): Fact {
  return value === undefined ? { code } : { code, value: { valueInteger: value } };
}

export function timed(code: Concept, time: string | undefined): Fact {
  return time === undefined ? { code } : { code, value: { valueDateTime: time } };
}

export function answered(code: Concept, answer: boolean | undefined): Fact {
  return answer === undefined ? { code } : { code, value: { valueBoolean: answer } };
}

export function coded(code: Concept, finding: Concept | undefined): Fact {
  return finding === undefined ? { code } : { code, value: { valueCodeableConcept: finding } };
}

/** One of our own codes as words: `cord_prolapse` is "cord prolapse". */
export function inWords(code: string): Concept {
  return { text: code.replaceAll('_', ' ') };
}
