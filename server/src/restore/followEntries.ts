import { isEmptyLabour } from '@lahira/domain';
import type { PushRecords } from '../sync/PushRecords';

/** Closes, reopens or undeletes the case, so that it agrees with the records that were put back. */
export function followEntries(records: PushRecords, caseId: string): void {
  const labour = records.labourOf(caseId);
  const stored = records.find('case', caseId)?.record ?? labour.case;
  const status = labour.outcome ? 'closed' : 'active';
  const closedAt = labour.outcome?.createdAt;
  const deleted = stored.deleted && isEmptyLabour(labour);
  if (stored.closedAt === closedAt && stored.deleted === deleted) {
    return;
  }
  const version = stored.version + 1;
  records.put(
    'case',
    { ...stored, status, closedAt, deleted, version, closedWarnings: undefined },
    { closedVersion: version },
  );
}
