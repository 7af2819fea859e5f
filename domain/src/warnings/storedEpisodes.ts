import { readingValueOf } from '../labour/readings';
import type { StoredEpisode, StoredFinding } from '../records/storedFinding';
import { MINUTE, toIso } from '../time';
import { lagOfFinding, type Episode, type Finding } from './warning';

export function toStoredFinding(finding: Finding): StoredFinding {
  const source = { sourceId: finding.id, at: toIso(finding.at) };
  switch (finding.type) {
    case 'blood_total':
    case 'urine_total':
    case 'apgar':
    case 'baby_weight':
    case 'gestation':
    case 'risk':
    case 'tear':
    case 'incomplete_placenta': {
      const { id, at, ...values } = finding;
      return { ...source, ...values };
    }
    case 'waiting':
      return { ...source, type: finding.type, since: toIso(finding.since) };
    default: {
      const { valueNum, valueNum2, code, code2 } = finding.stored;
      const lag = lagOfFinding(finding);
      const lagMinutes = lag === undefined ? undefined : lag / MINUTE;
      const { type, fetus } = finding;
      return { ...source, type, fetus, valueNum, valueNum2, code, code2, lagMinutes };
    }
  }
}

export function fromStoredFinding(stored: StoredFinding): Finding {
  const source = { id: stored.sourceId, at: Date.parse(stored.at) };
  switch (stored.type) {
    case 'blood_total':
    case 'urine_total':
    case 'apgar':
    case 'baby_weight':
    case 'gestation':
    case 'risk':
    case 'tear':
    case 'incomplete_placenta': {
      const { sourceId, at, ...values } = stored;
      return { ...source, ...values };
    }
    case 'waiting':
      return { ...source, type: stored.type, since: Date.parse(stored.since) };
    default: {
      const reading = {
        ...source,
        fetus: stored.fetus,
        stored,
        ...readingValueOf(stored.type, stored),
      };
      if (reading.type === 'dilation' && stored.lagMinutes !== undefined) {
        return { ...reading, lag: stored.lagMinutes * MINUTE };
      }
      return reading;
    }
  }
}

/** Equal for two findings with the same stored fields. PostgreSQL reorders keys, so they are sorted. */
export function findingKey(finding: StoredFinding): string {
  // A wait is known by its start. The time at which it opened a warning moves with the limit.
  // A risk is known by its code. Its time moves with the admission, or with who found twins first.
  const isKnownWithoutTime = finding.type === 'waiting' || finding.type === 'risk';
  const fields = isKnownWithoutTime ? { ...finding, at: undefined } : finding;
  // A lag is not part of the reading: it moves with the start of the lines, and with a clock.
  const names = Object.keys(fields).filter((name) => name !== 'lagMinutes');
  return JSON.stringify(fields, names.sort());
}

export function toStoredEpisode(episode: Episode): StoredEpisode {
  return {
    ruleCode: episode.ruleCode,
    findings: episode.findings.map(toStoredFinding),
    first: toStoredFinding(episode.first),
    latest: toStoredFinding(episode.latest),
    worst: toStoredFinding(episode.worst),
    urgent: episode.urgent,
    resolvedAt: episode.resolvedAt === undefined ? undefined : toIso(episode.resolvedAt),
  };
}

export function fromStoredEpisode(stored: StoredEpisode): Episode {
  return {
    ruleCode: stored.ruleCode,
    findings: stored.findings.map(fromStoredFinding),
    first: fromStoredFinding(stored.first),
    latest: fromStoredFinding(stored.latest),
    worst: fromStoredFinding(stored.worst),
    urgent: stored.urgent,
    resolvedAt: stored.resolvedAt === undefined ? undefined : Date.parse(stored.resolvedAt),
  };
}
