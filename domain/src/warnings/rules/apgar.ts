import { babiesOf, type Labour } from '../../labour/labour';
import type { Birth } from '../../records/birth';
import { MINUTE, minuteOf } from '../../time';
import { LIMITS } from '../limits';
import { episodesFrom, type Episode, type Finding } from '../warning';

function episodesOfBaby({ id, fetus, birthAt, apgar1, apgar5 }: Birth): Episode[] {
  const source = { type: 'apgar', id, at: minuteOf(birthAt), fetus } as const;
  const lowScores: Finding[] = [];
  if (apgar1 !== undefined && apgar1 < LIMITS.apgar.below) {
    lowScores.push({ ...source, score: apgar1, minute: 1 });
  }
  if (apgar5 !== undefined && apgar5 < LIMITS.apgar.below) {
    lowScores.push({ ...source, score: apgar5 });
  }
  const hasRecovered = apgar5 !== undefined && apgar5 >= LIMITS.apgar.below;
  return episodesFrom('apgar_low', lowScores, {
    urgent: true,
    resolvedAt: hasRecovered ? source.at + 5 * MINUTE : undefined,
  });
}

/**
 * Each live baby with a low score at one or five minutes. A good score at five minutes resolves a
 * low one at one minute. A low score at five minutes never resolves.
 */
export function apgarEpisodes(labour: Labour): Episode[] {
  return babiesOf(labour)
    .filter(({ liveBirth }) => liveBirth)
    .flatMap(episodesOfBaby);
}
