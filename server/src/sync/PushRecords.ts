import {
  assembleLabour,
  caseIdOf,
  createsEntry,
  storedWarningsIn,
  type Entity,
  type Labour,
  type RecordOf,
  type StoredWarning,
  type Write,
} from '@lahira/domain';
import type { RecordRow } from '../db/recordRows';
import type { MergeState } from '../db/tables';
import type { CaseSummary } from '../report/caseSummary';

type RecordByKind = RecordOf & { warning: StoredWarning };

export interface PushRow extends RecordRow {
  merge: MergeState;
}

export interface StoredRecord<Kind extends keyof RecordByKind> {
  record: RecordByKind[Kind];
  merge: MergeState;
}

function keyOf(entity: keyof RecordByKind, id: string): string {
  return `${entity}/${id}`;
}

/** The cases that one push touches, held in memory so that they are read once and written once. */
export class PushRecords {
  /** Of the cases that changed. */
  readonly summaries: CaseSummary[] = [];
  private readonly rowsBeforePush: PushRow[];
  private readonly rows: Map<string, PushRow>;
  private readonly changed = new Map<string, PushRow>();

  constructor(rows: PushRow[]) {
    this.rowsBeforePush = rows;
    this.rows = new Map(rows.map((row) => [keyOf(row.entity, row.record.id), row]));
  }

  find<Kind extends keyof RecordByKind>(entity: Kind, id: string): StoredRecord<Kind> | undefined {
    return this.rows.get(keyOf(entity, id)) as StoredRecord<Kind> | undefined;
  }

  /**
   * The record that the write builds on. Undefined when it makes a new one, also in place of a birth
   * that was deleted or a closing that was taken back.
   */
  findEdited(write: Write): StoredRecord<Entity> | undefined {
    const { entity, id } = write;
    const replacesBirth =
      entity === 'birth' && createsEntry(write) && this.find('birth', id)?.record.deleted === true;
    const replacesOutcome = entity === 'outcome' && this.closedVersionOf(id) === undefined;
    return replacesBirth || replacesOutcome ? undefined : this.find(entity, id);
  }

  /** The case's version just after its latest closing. Undefined while it is active. */
  closedVersionOf(caseId: string): number | undefined {
    const stored = this.find('case', caseId);
    return stored?.record.status === 'closed' ? stored.merge.closedVersion : undefined;
  }

  put<Kind extends keyof RecordByKind>(
    entity: Kind,
    record: RecordByKind[Kind],
    merge: MergeState = {},
  ): void {
    const row = { entity, record, merge: { ...this.find(entity, record.id)?.merge, ...merge } };
    this.rows.set(keyOf(entity, record.id), row);
    this.changed.set(keyOf(entity, record.id), row);
  }

  labourOf(caseId: string): Labour {
    const labour = assembleLabour(this.rowsOf(caseId));
    if (!labour) {
      throw new Error(`Case ${caseId} was not read for this push`);
    }
    return labour;
  }

  /** Undefined for a case that this push created. */
  labourBeforePush(caseId: string): Labour | undefined {
    return assembleLabour(this.rowsBeforePush.filter(({ record }) => caseIdOf(record) === caseId));
  }

  warningsOf(caseId: string): StoredWarning[] {
    return storedWarningsIn(this.rowsOf(caseId));
  }

  changedRows(): PushRow[] {
    return [...this.changed.values()];
  }

  changedCaseIds(): Set<string> {
    return new Set(this.changedRows().map(({ record }) => caseIdOf(record)));
  }

  private rowsOf(caseId: string): PushRow[] {
    return [...this.rows.values()].filter(({ record }) => caseIdOf(record) === caseId);
  }
}
