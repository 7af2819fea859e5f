import { compact } from '../compact';
import { compareText } from '../compare';
import { withoutDeleted, type Labour } from '../labour/labour';
import { readingsOf } from '../labour/readings';
import type { StoredEpisode, StoredFinding } from '../records/storedFinding';
import type { StoredWarning } from '../records/storedWarning';
import { episodesByTodaysRules } from '../warnings/closedWarnings';
import { findingKey, toStoredFinding } from '../warnings/storedEpisodes';
import { upgradeFinding, type Version1Finding } from './version1Findings';

function findingTypeOf({ ruleCode, sourceId }: StoredWarning, labour: Labour): string {
  if (ruleCode === 'haemorrhage') {
    return 'blood_total';
  }
  if (ruleCode === 'apgar_low') {
    return 'apgar';
  }
  return labour.observations.find(({ id }) => id === sourceId)?.type ?? 'waiting';
}

/** The message was the rule's code and its worst values: `fhr_abnormal {"fetus":1,"bpm":96}`. */
export function worstFindingOfVersion1(
  warning: StoredWarning,
  labour: Labour,
): StoredFinding | undefined {
  if (!warning.message.startsWith(`${warning.ruleCode} {`)) {
    return undefined;
  }
  const values: Version1Finding = JSON.parse(warning.message.slice(warning.ruleCode.length));
  const type = findingTypeOf(warning, labour);
  const triggeredAt = Date.parse(warning.triggeredAt);

  // The message does not say which reading had those values, so look for it.
  for (const reading of readingsOf(labour.observations)) {
    const candidate = upgradeFinding({ ...values, type, id: reading.id, at: reading.at });
    if (
      candidate &&
      reading.at >= triggeredAt &&
      findingKey(candidate) === findingKey(toStoredFinding(reading))
    ) {
      return candidate;
    }
  }
  return upgradeFinding({ ...values, type, id: warning.sourceId, at: triggeredAt });
}

/** For a warning that today's rules do not raise: only its first and worst findings are known. */
function episodeFromRow(
  warning: StoredWarning,
  labour: Labour,
  closedAt: string,
): StoredEpisode | undefined {
  const worst = worstFindingOfVersion1(warning, labour);
  if (!worst) {
    return undefined;
  }
  const source = readingsOf(labour.observations).find(({ id }) => id === warning.sourceId);
  const first = source && source.id !== worst.sourceId ? toStoredFinding(source) : worst;
  return {
    ruleCode: warning.ruleCode,
    findings: first === worst ? [worst] : [first, worst],
    first,
    latest: worst,
    worst,
    urgent: warning.urgent,
    resolvedAt: warning.state === 'resolved' ? closedAt : undefined,
  };
}

function isStartOf(row: StoredWarning, { ruleCode, first }: StoredEpisode): boolean {
  return (
    ruleCode === row.ruleCode && first.sourceId === row.sourceId && first.at === row.triggeredAt
  );
}

const byTime = (a: StoredFinding, b: StoredFinding) => compareText(a.at, b.at);

function stoodAt(time: string, { first, resolvedAt }: StoredEpisode): boolean {
  return first.at <= time && (resolvedAt === undefined || time <= resolvedAt);
}

/** Version 1 had one warning for twins, from the first abnormal finding until both were normal. */
function withOtherTwins(
  start: StoredEpisode,
  others: StoredEpisode[],
  worst = start.worst,
): StoredEpisode {
  let whole = start;
  for (const other of others) {
    if (other.ruleCode === start.ruleCode && stoodAt(other.first.at, whole)) {
      const findings = [...whole.findings, ...other.findings].sort(byTime);
      const endedSooner = other.resolvedAt !== undefined && stoodAt(other.resolvedAt, whole);
      const resolvedAt = endedSooner ? whole.resolvedAt : other.resolvedAt;
      whole = { ...whole, findings, latest: findings.at(-1) ?? worst, worst, resolvedAt };
    }
  }
  return whole;
}

/**
 * Version 1 stored a row for each warning, without its findings. The rows decide which warnings a
 * closed case has, and whether each is urgent or resolved. Today's rules only supply the findings.
 */
export function closedWarningsOfVersion1(
  labour: Labour,
  rows: StoredWarning[],
  closedAt: string,
): StoredEpisode[] {
  if (rows.length === 0) {
    return [];
  }
  // Version 1 did not judge the score at one minute, so none of its acknowledgements covers that.
  const births = labour.births.map((birth) => ({ ...birth, apgar1: undefined }));
  const today = episodesByTodaysRules({ ...labour, births }, Date.parse(closedAt));
  const kept = withoutDeleted(rows);
  const withoutRow = today
    .filter((episode) => !kept.some((row) => isStartOf(row, episode)))
    .sort((a, b) => byTime(a.first, b.first));
  const episodes = kept.map((row) => {
    const same = today.find((episode) => isStartOf(row, episode));
    if (!same) {
      return episodeFromRow(row, labour, closedAt);
    }
    const whole = withOtherTwins(same, withoutRow, worstFindingOfVersion1(row, labour));
    const resolvedAt = row.state === 'resolved' ? (whole.resolvedAt ?? closedAt) : undefined;
    return { ...whole, urgent: row.urgent, resolvedAt };
  });
  return compact(episodes);
}
