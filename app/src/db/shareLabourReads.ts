import type { Database } from '@services/database';
import type { LocalLabour } from './localLabour';
import { readLabour } from './readLabour';

export type LabourReader = (caseId: string) => Promise<LocalLabour | undefined>;

export interface SharedDatabase {
  db: Database;
  /** Every caller gets the same labour until the next write to `db`, whichever case that is for. */
  labourOf: LabourReader;
}

/** The screens and the reminders want the same labours at the start, and after a save or a sync. */
export function shareLabourReads(opened: Database): SharedDatabase {
  const reads = new Map<string, Promise<LocalLabour | undefined>>();
  const db: Database = {
    select: (sql, params) => opened.select(sql, params),
    batch: (statements) => opened.batch(statements).finally(() => reads.clear()),
  };

  function startReading(caseId: string): Promise<LocalLabour | undefined> {
    const read = readLabour(db, caseId).catch((error: unknown) => {
      reads.delete(caseId);
      throw error;
    });
    reads.set(caseId, read);
    return read;
  }

  return { db, labourOf: (caseId) => reads.get(caseId) ?? startReading(caseId) };
}
