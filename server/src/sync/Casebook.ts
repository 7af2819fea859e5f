import {
  assembleLabour,
  caseIdOf,
  type Labour,
  type RecordOf,
  type StoredWarning,
} from '@lahira/domain';
import type { MergeState, Tables } from '../db/tables';

type Stored = RecordOf & { warning: StoredWarning };
export type CasebookRow = Pick<Tables['records'], 'entity' | 'record' | 'merge'>;

export interface Filed<Kind extends keyof Stored> {
  record: Stored[Kind];
  merge: MergeState;
}

/** The cases that one push touches, held in memory so that they are read once and written once. */
export class Casebook {
  private readonly rows: Map<string, CasebookRow>;
  private readonly changed = new Map<string, CasebookRow>();

  constructor(rows: CasebookRow[]) {
    this.rows = new Map(rows.map((row) => [row.entity + row.record.id, row]));
  }

  find<Kind extends keyof Stored>(entity: Kind, id: string): Filed<Kind> | undefined {
    return this.rows.get(entity + id) as Filed<Kind> | undefined;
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

  changedRows(): CasebookRow[] {
    return [...this.changed.values()];
  }

  private rowsOf(caseId: string): CasebookRow[] {
    return [...this.rows.values()].filter(({ record }) => caseIdOf(record) === caseId);
  }
}
