import { compareText } from '../compare';
import { withoutDeleted, type Labour } from '../labour/labour';
import type { Acknowledgement, AcknowledgementFields } from '../records/acknowledgement';
import type { Note } from '../records/note';
import type { StoredFinding } from '../records/storedFinding';
import { LIMITS } from './limits';
import { findingKey, toStoredFinding } from './storedEpisodes';
import type { Episode, Finding, Warning } from './warning';

type Acknowledged = Pick<AcknowledgementFields, 'ruleCode' | 'seen' | 'urgent'>;

/** Version 1 warned of a rupture only at what is now its urgent limit, and did not call that urgent. */
export function wasUrgent({ ruleCode, seen, urgent }: Acknowledged): boolean {
  const isPastUrgentLimit = (finding: StoredFinding) =>
    finding.type === 'waiting' &&
    Date.parse(finding.at) - Date.parse(finding.since) > LIMITS.rupture.urgentAbove;
  return urgent || (ruleCode === 'rupture_prolonged' && seen.some(isPastUrgentLimit));
}

/** A total of blood falls when an earlier loss is corrected, or was counted twice. */
function hasOnlyFallen(finding: StoredFinding, known: StoredFinding): boolean {
  return (
    finding.type === 'blood_total' &&
    known.type === 'blood_total' &&
    finding.sourceId === known.sourceId &&
    finding.ml < known.ml
  );
}

/** An acknowledgement given before a warning turned urgent does not count once it has. */
function notYetAcknowledged(
  { ruleCode, seen, urgent }: Acknowledged,
  earlier: Acknowledged[],
): StoredFinding[] {
  const counted = earlier.filter(
    (given) => given.ruleCode === ruleCode && (wasUrgent(given) || !urgent),
  );
  const known = counted.flatMap((given) => given.seen);
  const keys = new Set(known.map(findingKey));
  return seen.filter(
    (finding) =>
      !keys.has(findingKey(finding)) && !known.some((other) => hasOnlyFallen(finding, other)),
  );
}

/** Lists only what is new, so that a long episode's acknowledgements do not repeat each other. */
export function withOnlyNewFindings(
  acknowledged: Acknowledged,
  earlier: Acknowledged[],
): Acknowledged {
  const unseen = notYetAcknowledged(acknowledged, earlier);
  // It needs one finding to say which episode it belongs to.
  return { ...acknowledged, seen: unseen.length > 0 ? unseen : acknowledged.seen.slice(-1) };
}

function allFindingsOf({ ruleCode, findings, urgent }: Episode): Acknowledged {
  return { ruleCode, seen: findings.map(toStoredFinding), urgent };
}

/** What to store when she acknowledges a warning. */
export function acknowledgedFindings(episode: Episode, earlier: Acknowledgement[]): Acknowledged {
  return withOnlyNewFindings(allFindingsOf(episode), earlier);
}

export function byAcknowledgedAt(a: Acknowledgement, b: Acknowledgement): number {
  return compareText(a.acknowledgedAt, b.acknowledgedAt) || compareText(a.id, b.id);
}

/** Every one given for this episode, the oldest first, also if its entries were corrected since. */
export function acknowledgementsOf(episode: Episode, all: Acknowledgement[]): Acknowledgement[] {
  const ofRule = all.filter(({ ruleCode }) => ruleCode === episode.ruleCode);
  if (ofRule.length === 0) {
    return [];
  }
  const sourceIds = new Set(episode.findings.map(({ id }) => id));
  return ofRule
    .filter(({ seen }) => seen.some(({ sourceId }) => sourceIds.has(sourceId)))
    .sort(byAcknowledgedAt);
}

/** False if it opened again after its last acknowledgement, also when it has resolved since. */
export function isFullyAcknowledged(episode: Episode, all: Acknowledgement[]): boolean {
  return notYetAcknowledged(allFindingsOf(episode), acknowledgementsOf(episode, all)).length === 0;
}

function withoutTimes(finding: StoredFinding): StoredFinding {
  return finding.type === 'waiting' ? { ...finding, at: '', since: '' } : { ...finding, at: '' };
}

/**
 * Whether someone has acknowledged this finding, also if its time alone has been corrected since.
 * Such a correction opens the warning again, but is no reason to ring.
 */
export function wasAnswered(finding: Finding, episode: Episode, all: Acknowledgement[]): boolean {
  const { ruleCode, urgent } = episode;
  const isAmong = (stored: StoredFinding, given: Acknowledged[]) =>
    notYetAcknowledged({ ruleCode, urgent, seen: [stored] }, given).length === 0;

  const stored = toStoredFinding(finding);
  const givenSince = all
    .filter(({ acknowledgedAt }) => Date.parse(acknowledgedAt) >= finding.at)
    .map((given) => ({ ...given, urgent: wasUrgent(given), seen: given.seen.map(withoutTimes) }));
  return isAmong(stored, all) || isAmong(withoutTimes(stored), givenSince);
}

export function toWarning(episode: Episode, all: Acknowledgement[]): Warning {
  const given = acknowledgementsOf(episode, all);
  const acknowledgement = given.at(-1);
  if (episode.resolvedAt !== undefined) {
    return { ...episode, state: 'resolved', acknowledgement };
  }
  if (acknowledgement && isFullyAcknowledged(episode, given)) {
    return { ...episode, state: 'acknowledged', acknowledgement };
  }
  return { ...episode, state: 'open', acknowledgement };
}

/** The actions that she recorded in the same save as the acknowledgement. */
export function actionsWith(
  { acknowledgedAt, recordedBy }: Acknowledgement,
  { notes }: Labour,
): Note[] {
  return withoutDeleted(notes).filter(
    (note) =>
      note.action !== undefined &&
      note.notedAt === acknowledgedAt &&
      note.recordedBy === recordedBy,
  );
}
