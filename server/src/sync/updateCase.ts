import { revivesCase, type SyncedRecord, type Write } from '@lahira/domain';
import type { PushRecords } from './PushRecords';

/** An outcome closes its case, a reopening opens it, and any entry restores one deleted as empty. */
export function updateCase(
  write: Write,
  entry: SyncedRecord,
  caseId: string,
  records: PushRecords,
): void {
  const caseRecord = records.find('case', caseId)?.record;
  if (!caseRecord || write.entity === 'case') {
    return;
  }
  const next = {
    ...caseRecord,
    deleted: false,
    version: Math.max(caseRecord.version, write.caseVersion) + 1,
  };
  const isClosed = caseRecord.status === 'closed';
  if (write.entity === 'outcome' && !isClosed) {
    records.put(
      'case',
      { ...next, status: 'closed', closedAt: entry.createdAt },
      { closedVersion: next.version },
    );
  } else if (write.entity === 'reopening' && isClosed) {
    records.put('case', {
      ...next,
      status: 'active',
      closedAt: undefined,
      closedWarnings: undefined,
    });
  } else if (caseRecord.deleted && revivesCase(write)) {
    records.put('case', next);
  }
}
