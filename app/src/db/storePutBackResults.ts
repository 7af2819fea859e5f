import { pickFields, type Entity, type PutBackResult, type SyncedRecord } from '@lahira/domain';
import type { Database, Statement } from '@services/database';
import { dropCopy, holdCopyBack, type KeptCopy } from './keptCopies';
import { queueConflict } from './outbox';
import { storeRecords } from './records';

function statementsFor(
  copy: KeptCopy,
  result: PutBackResult | undefined,
  userId: string,
): Statement[] {
  if (result?.status === 'done') {
    return [dropCopy(copy)];
  }
  if (result?.status !== 'conflict') {
    return [holdCopyBack(copy, userId)];
  }
  const held = copy.record as SyncedRecord;
  const write = {
    entity: copy.entity as Entity,
    id: held.id,
    baseVersion: held.version,
    caseVersion: 0,
    editedAt: held.updatedAt,
    fields: pickFields(held, result.heldFields),
  };
  return [
    dropCopy(copy),
    ...storeRecords([
      { entity: copy.entity, record: result.record as SyncedRecord, pulledAt: copy.heldAt },
    ]),
    ...queueConflict(write, held, userId),
  ];
}

/** A copy that clashes with an edit made after the restore becomes a conflict for `userId`. */
export function storePutBackResults(
  db: Database,
  copies: KeptCopy[],
  results: PutBackResult[],
  userId: string,
): Promise<void> {
  return db.batch(copies.flatMap((copy, index) => statementsFor(copy, results[index], userId)));
}
