import type { Write } from '../contract/sync';
import type { Fields } from '../records/changes';
import { isVersion1Seen, upgradeSeen } from './version1Findings';

/** Version 1 saved a birth and the closing together without saying so. */
function wasSavedWithClosing(birth: Write, batch: Write[]): boolean {
  return batch.some(
    ({ entity, id, editedAt }) =>
      entity === 'outcome' && id === birth.fields.caseId && editedAt === birth.editedAt,
  );
}

/** The fields to set on a write that version 1 made. `batch` holds the writes queued with it. */
export function upgradedWriteFields(write: Write, batch: Write[]): Fields {
  if (write.entity === 'acknowledgement' && isVersion1Seen(write.fields.seen)) {
    return { seen: upgradeSeen(write.fields.seen) };
  }
  if (write.entity === 'birth' && wasSavedWithClosing(write, batch)) {
    return { recordedAtClosing: true };
  }
  return {};
}
