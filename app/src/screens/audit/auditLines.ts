import {
  editableFieldsOf,
  lastWriterOf,
  recordsOf,
  type AuditEntry,
  type Entity,
  type EntityRecord,
  type SyncedRecord,
} from '@lahira/domain';
import type { LocalLabour, SyncState } from '@db/localLabour';

/** One write, from the server's log or from the phone. */
export interface AuditLine extends Pick<
  AuditEntry,
  | 'entity'
  | 'id'
  | 'fields'
  | 'before'
  | 'seen'
  | 'userId'
  | 'editedAt'
  | 'reason'
  | 'sentBy'
  | 'putBackBy'
> {
  key: string;
  state: SyncState;
  late?: boolean;
}

/** Such as a closing or a birth that a colleague had just recorded in the same words. */
export function changesNothing({ fields }: Pick<AuditLine, 'fields'>): boolean {
  return Object.keys(fields).length === 0;
}

/** The phone's copy, or one put back after a restore: it holds the whole record, not what changed. */
export function isUnknownEdit({ before }: Pick<AuditLine, 'before'>): boolean {
  return before !== undefined && Object.keys(before).length === 0;
}

function stateOf({ status }: AuditEntry): SyncState {
  if (status === 'ok') {
    return 'synced';
  }
  return status === 'conflict' ? 'conflict' : 'denied';
}

export function loggedLines(log: AuditEntry[]): AuditLine[] {
  return log.map((entry) => ({
    ...entry,
    key: entry.writeId + entry.status,
    state: stateOf(entry),
  }));
}

/** The phone knows that a record was changed, but not from what. */
function currentFields(entity: Entity, record: SyncedRecord): Pick<AuditLine, 'fields' | 'before'> {
  return { fields: editableFieldsOf(entity, record), before: record.updatedBy ? {} : undefined };
}

export function unsentLines({ queuedWrites }: LocalLabour, states: SyncState[]): AuditLine[] {
  return states.flatMap((state) =>
    queuedWrites
      .filter((own) => own.state === state)
      .map(({ write: { writeId, entity, id, editedAt }, copy, authorId, reason }) => ({
        key: writeId,
        entity,
        id,
        ...currentFields(entity, copy),
        userId: authorId,
        editedAt,
        reason,
        state,
      })),
  );
}

/** With no server: each record as it now stands, deleted ones included, and her unsynced writes. */
export function offlineLines(labour: LocalLabour): AuditLine[] {
  const unsent = labour.queuedWrites.filter(({ state }) => state !== 'answered');
  const synced = recordsOf(labour)
    .filter(
      ({ entity, record }) =>
        !unsent.some(({ write }) => write.entity === entity && write.id === record.id),
    )
    .map(({ entity, record }): AuditLine => ({
      key: entity + record.id,
      entity,
      id: record.id,
      ...currentFields(entity, record),
      userId: lastWriterOf({ entity, record } as EntityRecord),
      editedAt: record.updatedAt,
      late: 'late' in record && record.late,
      state: 'synced',
    }));
  return [...synced, ...unsentLines(labour, ['pending', 'conflict', 'denied'])].sort(
    (a, b) => Date.parse(a.editedAt) - Date.parse(b.editedAt),
  );
}
