import type { Acknowledgement, AcknowledgementFields } from '../records/acknowledgement';
import type { Finding, Run, Warning } from './warning';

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
export function whatSheSaw({
  ruleCode,
  findings,
  urgent,
}: Run): Pick<AcknowledgementFields, 'ruleCode' | 'seen' | 'urgent'> {
  return { ruleCode, seen: findings.map(fingerprint), urgent };
}

function byTime(a: Acknowledgement, b: Acknowledgement): number {
  return Date.parse(a.acknowledgedAt) - Date.parse(b.acknowledgedAt) || (a.id < b.id ? -1 : 1);
}

export function toWarning(run: Run, acknowledgements: Acknowledgement[]): Warning {
  const ofRule = acknowledgements.filter(({ ruleCode }) => ruleCode === run.ruleCode);
  const prints = new Set(ofRule.length > 0 ? run.findings.map(fingerprint) : []);
  const ofRun = ofRule.filter(({ seen }) => seen.some((print) => prints.has(print))).sort(byTime);
  const acknowledgement = ofRun.at(-1);
  if (run.resolvedAt !== undefined) {
    return { ...run, state: 'resolved', acknowledgement };
  }

  const vouching = ofRun.filter(({ urgent }) => urgent || !run.urgent);
  const seen = new Set(vouching.flatMap((given) => given.seen));
  const isCovered = vouching.length > 0 && [...prints].every((print) => seen.has(print));
  return { ...run, state: isCovered ? 'acknowledged' : 'open', acknowledgement };
}
