import type { Words } from './locale';

/** Replaces each sentence that would claim that the server has a practice record. */
export function wordsInPractice(words: Words): Words {
  const { neverSent, noEarlierValues } = words.practice;
  return {
    ...words,
    syncStates: { ...words.syncStates, synced: neverSent },
    audit: { ...words.audit, phoneCopy: noEarlierValues },
    timedAccount: { ...words.timedAccount, phoneCopy: noEarlierValues },
  };
}
