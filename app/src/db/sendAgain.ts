import {
  closingFieldsOf,
  createsEntry,
  editableFieldsOf,
  ENTITIES,
  pickFields,
  toIso,
  type Labour,
} from '@lahira/domain';
import type { Database } from '@services/database';
import { dropDecided, queueWrite } from './outbox';
import type { QueuedWrite } from './readOutbox';

/** It was refused only because the case was closed, and the case is open again. */
export function canSendAgain({ write, reason }: QueuedWrite, labour: Labour): boolean {
  return reason === 'case_closed' && !labour.outcome && write.entity !== 'reopening';
}

/** Queues what was refused as a new write. */
export function sendAgain(
  db: Database,
  denied: QueuedWrite,
  labour: Labour,
  now: number,
  authorId = denied.authorId,
): Promise<void> {
  const { write, copy, heldFields } = denied;
  const { entity, id, baseVersion } = write;
  const base =
    entity === 'outcome' ? editableFieldsOf(entity, labour.reopenedOutcome ?? {}) : write.base;
  const closingFields = closingFieldsOf(entity, labour);
  const refused = heldFields && entity !== 'outcome' ? pickFields(copy, heldFields) : write.fields;
  // A new entry keeps the time at which she made it. Anything else is a decision that she takes now.
  const isNewEntry = createsEntry({ fields: refused }) && !ENTITIES[entity].onePerCase;
  const again = {
    entity,
    id,
    baseVersion,
    base,
    caseVersion: labour.case.version,
    editedAt: isNewEntry ? write.editedAt : toIso(now),
    fields: { ...refused, ...closingFields },
  };
  return db.batch([
    dropDecided(denied),
    queueWrite(again, { ...copy, ...closingFields }, authorId),
  ]);
}
