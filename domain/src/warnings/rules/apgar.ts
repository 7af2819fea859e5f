import { babiesOf, type Labour } from '../../labour/labour';
import { MINUTE, minuteOf } from '../../time';
import { LIMITS } from '../limits';
import { episodesFrom, type Episode, type Finding } from '../warning';

type LowScore = Extract<Finding, { type: 'apgar' }>;

/**
 * A live baby with a low score at one or five minutes. A good score at five minutes resolves a low
 * one at one minute. A low score at five minutes never resolves.
 */
export function apgarEpisodes(labour: Labour): Episode[] {
  const superseded: LowScore[] = [];
  const standing: LowScore[] = [];
  for (const { id, fetus, birthAt, apgar1, apgar5 } of babiesOf(labour).filter(
    ({ liveBirth }) => liveBirth,
  )) {
    const source = { type: 'apgar', id, at: minuteOf(birthAt), fetus } as const;
    if (apgar1 !== undefined && apgar1 < LIMITS.apgar.below) {
      const list = apgar5 === undefined ? standing : superseded;
      list.push({ ...source, score: apgar1, minute: 1 });
    }
    if (apgar5 !== undefined && apgar5 < LIMITS.apgar.below) {
      standing.push({ ...source, score: apgar5 });
    }
  }

  const [lowest] = [...standing].sort((a, b) => a.score - b.score);
  const [lastBorn] = [...superseded].sort((a, b) => b.at - a.at);
  return episodesFrom('apgar_low', [...superseded, ...standing], {
    urgent: true,
    worst: lowest,
    resolvedAt: lastBorn && !lowest ? lastBorn.at + 5 * MINUTE : undefined,
  });
}
