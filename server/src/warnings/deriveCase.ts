import {
  assessLabour,
  changedFields,
  episodesByTodaysRules,
  toIso,
  toStoredFinding,
  updateClosedWarnings,
  type Labour,
  type StoredEpisode,
  type StoredWarning,
  type Warning,
} from '@lahira/domain';
import { v5 as uuidFromName } from 'uuid';
import { summariseCase } from '../report/caseSummary';
import type { PushRecords } from '../sync/PushRecords';
import { warningMessage } from './warningMessage';

const WARNING_NAMESPACE = 'b2a4f0d6-7c1e-4e83-8f5a-3d96c0e7a1b8';

function differs(before: object, after: object): boolean {
  return Object.keys(changedFields(before, after)).length > 0;
}

function toStoredWarning(caseId: string, warning: Warning): Omit<StoredWarning, 'version'> {
  const { ruleCode, first, state, urgent, acknowledgement } = warning;
  return {
    id: uuidFromName(`${caseId}/${ruleCode}/${first.id}`, WARNING_NAMESPACE),
    caseId,
    ruleCode,
    message: warningMessage(ruleCode, toStoredFinding(warning.worst)),
    triggeredAt: toIso(first.at),
    sourceId: first.id,
    state,
    urgent,
    ackBy: acknowledgement?.recordedBy,
    ackNote: acknowledgement?.note,
    deleted: false,
  };
}

/** Undefined while the case is active. */
function closedWarningsOf(
  labour: Labour,
  before: Labour | undefined,
  now: number,
): StoredEpisode[] | undefined {
  if (!labour.outcome) {
    return undefined;
  }
  const kept = labour.case.closedWarnings;
  if (kept && before) {
    return updateClosedWarnings(kept, before, labour, now);
  }
  return episodesByTodaysRules(labour, now);
}

/** Stores what follows from a case's records: where its lines start, its warnings and its summary. */
export function deriveCase(records: PushRecords, caseId: string, now: number): void {
  const labour = records.labourOf(caseId);
  const closedWarnings = closedWarningsOf(labour, records.labourBeforePush(caseId), now);
  const judged = { ...labour, case: { ...labour.case, closedWarnings } };
  const assessment = assessLabour(judged, now);
  const { progress, warnings } = assessment;
  records.summaries.push(summariseCase(judged, assessment));

  const derived = {
    activePhaseStart: progress ? toIso(progress.start.at) : undefined,
    alertStartDilation: progress?.start.cm,
    closedWarnings,
  };
  // Not `labour.case`, whose number of fetuses may have been raised to match its entries.
  const storedCase = records.find('case', caseId)?.record;
  if (storedCase && differs(storedCase, derived)) {
    records.put('case', { ...storedCase, ...derived });
  }

  const current = warnings.map((warning) => toStoredWarning(caseId, warning));
  const currentIds = new Set(current.map(({ id }) => id));
  const correctedAway = records
    .warningsOf(caseId)
    .filter(({ id }) => !currentIds.has(id))
    .map((warning) => ({ ...warning, deleted: true }));
  for (const warning of [...current, ...correctedAway]) {
    const stored = records.find('warning', warning.id)?.record;
    if (differs(stored ?? {}, warning)) {
      records.put('warning', { ...warning, version: (stored?.version ?? 0) + 1 });
    }
  }
}

export function deriveChangedCases(records: PushRecords, now: number): void {
  for (const caseId of records.changedCaseIds()) {
    deriveCase(records, caseId, now);
  }
}
