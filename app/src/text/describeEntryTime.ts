import type { Entry } from '@lahira/domain';
import type { Words } from '@i18n/locale';

const VERBS = {
  observation: 'measured',
  medication: 'given',
  birth: 'born',
  note: 'noted',
} as const;

/** An entry's time, after the word for what happened then. */
export function describeEntryTime({ entity }: Entry, time: string, words: Words): string {
  return words.audit[VERBS[entity]](time);
}
