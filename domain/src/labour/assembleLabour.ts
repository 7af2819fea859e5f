import { OBSERVATION_TYPES } from '../observations/observationTypes';
import type { Entity, RecordOf } from '../records/entities';
import type { Observation } from '../records/observation';
import { withSuggestions } from '../records/referral';
import type { StoredWarning } from '../records/storedWarning';
import { isReadable } from '../records/unknownData';
import { minuteOf } from '../time';
import { reopeningsOf } from './closings';
import { fetusesOnRecord, type Labour, type UnknownRecord } from './labour';

export interface CaseRow {
  entity: string;
  record: { id: string; deleted?: boolean };
  /** What `hasUnknownData` said when the row was stored. Checking at every read would be slow. */
  hasUnknownData?: boolean;
}

function toUnknownRecord({ entity, record }: CaseRow): UnknownRecord {
  if (entity === 'observation' && !isReadable(entity, record)) {
    const { id, type, takenAt, fetus = 1 } = record as Observation;
    if (OBSERVATION_TYPES.includes(type)) {
      return { id, entity, reading: { type, fetus, at: minuteOf(takenAt) } };
    }
  }
  return { id: record.id, entity };
}

/** One phone can lower the count while another records the second twin, who must still be watched. */
function withEveryFetus(caseRecord: RecordOf['case'], recorded: number): RecordOf['case'] {
  return recorded > (caseRecord.fetusCount ?? 1)
    ? { ...caseRecord, fetusCount: recorded }
    : caseRecord;
}

/** Sorts one case's records into a labour. Undefined if the case itself is not among them. */
export function assembleLabour(rows: CaseRow[]): Labour | undefined {
  const readable = rows.filter((row) => !row.hasUnknownData || isReadable(row.entity, row.record));
  const all = <E extends Entity>(wanted: E) =>
    readable.filter(({ entity }) => entity === wanted).map(({ record }) => record as RecordOf[E]);
  const [caseRecord] = all('case');
  if (!caseRecord) {
    return undefined;
  }
  const [outcome] = all('outcome');
  const reopenings = all('reopening');
  const isReopened = outcome !== undefined && reopeningsOf(outcome, reopenings).length > 0;
  const observations = all('observation');
  const births = all('birth');
  return {
    case: withEveryFetus(caseRecord, fetusesOnRecord({ births, observations })),
    observations,
    medications: all('medication'),
    births,
    acknowledgements: all('acknowledgement'),
    notes: all('note'),
    referral: all('referral').map(withSuggestions)[0],
    deliveryNotes: all('deliveryNotes')[0],
    outcome: isReopened ? undefined : outcome,
    reopenedOutcome: isReopened ? outcome : undefined,
    reopenings,
    handovers: all('handover'),
    unknownRecords: rows
      .filter((row) => row.hasUnknownData && !row.record.deleted)
      .map(toUnknownRecord),
  };
}

export function storedWarningsIn(rows: CaseRow[]): StoredWarning[] {
  return rows
    .filter(({ entity }) => entity === 'warning')
    .map(({ record }) => record as StoredWarning);
}
