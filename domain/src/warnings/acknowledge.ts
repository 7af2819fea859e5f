import type { Acknowledgement, AcknowledgementFields } from '../records/acknowledgement';
import type { Episode, Finding, Warning } from './warning';

/**
 * Changes whenever the finding's time or a value does. Acknowledgements store it, so a finding's
 * field names are part of the stored format.
 */
function fingerprint(finding: Finding): string {
  return Object.entries(finding)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${value}`)
    .sort()
    .join(' ');
}

/** What she vouches for when she acknowledges a warning as it stands. */
export function acknowledgedFindings({
  ruleCode,
  findings,
  urgent,
}: Episode): Pick<AcknowledgementFields, 'ruleCode' | 'seen' | 'urgent'> {
  return { ruleCode, seen: findings.map(fingerprint), urgent };
}

function byTime(a: Acknowledgement, b: Acknowledgement): number {
  return Date.parse(a.acknowledgedAt) - Date.parse(b.acknowledgedAt) || (a.id < b.id ? -1 : 1);
}

export function toWarning(episode: Episode, acknowledgements: Acknowledgement[]): Warning {
  const ofRule = acknowledgements.filter(({ ruleCode }) => ruleCode === episode.ruleCode);
  const prints = new Set(ofRule.length > 0 ? episode.findings.map(fingerprint) : []);
  const ofEpisode = ofRule
    .filter(({ seen }) => seen.some((print) => prints.has(print)))
    .sort(byTime);
  const acknowledgement = ofEpisode.at(-1);
  if (episode.resolvedAt !== undefined) {
    return { ...episode, state: 'resolved', acknowledgement };
  }

  const vouching = ofEpisode.filter(({ urgent }) => urgent || !episode.urgent);
  const seen = new Set(vouching.flatMap((given) => given.seen));
  const isCovered = vouching.length > 0 && [...prints].every((print) => seen.has(print));
  return { ...episode, state: isCovered ? 'acknowledged' : 'open', acknowledgement };
}
