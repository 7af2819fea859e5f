import {
  editableFieldsOf,
  lastWriterOf,
  recordsOf,
  type AuditEntry,
  type Entity,
  type SyncedRecord,
} from '@lahira/domain';
import type { LocalLabour, SyncState } from '@db/localLabour';

/** One write, whether the server's log or the phone tells of it. */
export interface AuditLine extends Pick<
  AuditEntry,
  'entity' | 'fields' | 'before' | 'userId' | 'editedAt' | 'reason'
> {
  key: string;
  state: SyncState;
  late?: boolean;
}

export function loggedLines(log: AuditEntry[]): AuditLine[] {
  return log.map((entry) => ({
    ...entry,
    key: entry.writeId,
    state: entry.status === 'ok' ? 'synced' : entry.status,
  }));
}

/** The phone knows that a record was changed, but not from what. */
function asItStands(entity: Entity, record: SyncedRecord): Pick<AuditLine, 'fields' | 'before'> {
  return { fields: editableFieldsOf(entity, record), before: record.updatedBy ? {} : undefined };
}

export function unsentLines(
  { queuedWrites }: LocalLabour,
  userId: string,
  states: SyncState[],
): AuditLine[] {
  return states.flatMap((state) =>
    queuedWrites
      .filter((own) => own.state === state)
      .map(({ write: { writeId, entity, editedAt }, copy, reason }) => ({
        key: writeId,
        entity,
        ...asItStands(entity, copy),
        userId,
        editedAt,
        reason,
        state,
      })),
  );
}

/** With no server: each record as it now stands, deleted ones included, and her unsettled writes. */
export function heldLines(labour: LocalLabour, userId: string): AuditLine[] {
  const unsent = labour.queuedWrites.filter(({ state }) => state !== 'answered');
  const held = recordsOf(labour)
    .filter(
      ({ entity, record }) =>
        !unsent.some(({ write }) => write.entity === entity && write.id === record.id),
    )
    .map(({ entity, record }): AuditLine => ({
      key: entity + record.id,
      entity,
      ...asItStands(entity, record),
      userId: lastWriterOf(record),
      editedAt: record.updatedAt,
      late: 'late' in record && record.late,
      state: 'synced',
    }));
  return [...held, ...unsentLines(labour, userId, ['pending', 'conflict', 'denied'])].sort(
    (a, b) => Date.parse(a.editedAt) - Date.parse(b.editedAt),
  );
}
