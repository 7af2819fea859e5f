import {
  assembleLabour,
  caseIdOf,
  type Labour,
  type RecordOf,
  type StoredWarning,
} from '@lahira/domain';
import type { MergeState, Tables } from '../db/tables';

type Stored = RecordOf & { warning: StoredWarning };
export type RecordRow = Pick<Tables['records'], 'entity' | 'record' | 'merge'>;

export interface StoredRecord<Kind extends keyof Stored> {
  record: Stored[Kind];
  merge: MergeState;
}

/** The cases that one push touches, held in memory so that they are read once and written once. */
export class PushRecords {
  private readonly rows: Map<string, RecordRow>;
  private readonly changed = new Map<string, RecordRow>();

  constructor(rows: RecordRow[]) {
    this.rows = new Map(rows.map((row) => [row.entity + row.record.id, row]));
  }

  find<Kind extends keyof Stored>(entity: Kind, id: string): StoredRecord<Kind> | undefined {
    return this.rows.get(entity + id) as StoredRecord<Kind> | undefined;
  }

  put<Kind extends keyof Stored>(entity: Kind, record: Stored[Kind], merge: MergeState = {}): void {
    const row = { entity, record, merge: { ...this.find(entity, record.id)?.merge, ...merge } };
    this.rows.set(entity + record.id, row);
    this.changed.set(entity + record.id, row);
  }

  labourOf(caseId: string): Labour {
    const labour = assembleLabour(this.rowsOf(caseId));
    if (!labour) {
      throw new Error(`Case ${caseId} is not in the casebook`);
    }
    return labour;
  }

  warningsOf(caseId: string): StoredWarning[] {
    return this.rowsOf(caseId).flatMap(({ entity, record }) =>
      entity === 'warning' ? (record as StoredWarning) : [],
    );
  }

  changedRows(): RecordRow[] {
    return [...this.changed.values()];
  }

  private rowsOf(caseId: string): RecordRow[] {
    return [...this.rows.values()].filter(({ record }) => caseIdOf(record) === caseId);
  }
}
