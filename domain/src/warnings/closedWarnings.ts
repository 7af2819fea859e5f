import type { Labour } from '../labour/labour';
import { timelineOf } from '../labour/timeline';
import { isSameValue } from '../records/changes';
import type { StoredEpisode } from '../records/storedFinding';
import { toStoredEpisode } from './storedEpisodes';
import { applyRules } from './warningsOf';

export function episodesByTodaysRules(labour: Labour, now: number): StoredEpisode[] {
  return applyRules(labour, timelineOf(labour), now).map(toStoredEpisode);
}

function missingFrom(others: StoredEpisode[], episodes: StoredEpisode[]): StoredEpisode[] {
  return episodes.filter((episode) => !others.some((other) => isSameValue(other, episode)));
}

function overlap(a: StoredEpisode, b: StoredEpisode): boolean {
  const sourceIds = a.findings.map(({ sourceId }) => sourceId);
  return (
    a.ruleCode === b.ruleCode && b.findings.some(({ sourceId }) => sourceIds.includes(sourceId))
  );
}

/**
 * A closed case's warnings after late writes. The rules may have changed since it was closed, so
 * they are applied with and without those writes, and only the difference is taken over.
 */
export function updateClosedWarnings(
  kept: StoredEpisode[],
  before: Labour,
  after: Labour,
  now: number,
): StoredEpisode[] {
  const withoutWrites = episodesByTodaysRules(before, now);
  const withWrites = episodesByTodaysRules(after, now);
  const added = missingFrom(withoutWrites, withWrites);
  const changed = [...added, ...missingFrom(withWrites, withoutWrites)];
  const untouched = kept.filter((episode) => !changed.some((other) => overlap(episode, other)));
  return [...untouched, ...added];
}
