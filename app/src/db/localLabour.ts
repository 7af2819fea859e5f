import {
  applyChanges,
  assembleLabour,
  ENTITIES,
  type Entity,
  type Labour,
  type StoredWarning,
  type SyncedRecord,
} from '@lahira/domain';
import type { QueuedWrite } from './outbox';

export type SyncState = 'synced' | 'pending' | 'conflict' | 'denied';

export interface StoredRecord {
  entity: Entity | 'warning';
  record: SyncedRecord | StoredWarning;
}

export interface Conflict {
  entity: Entity;
  mine: SyncedRecord;
  theirs: SyncedRecord;
}

/** A labour as this phone shows it: the server's copies, with her own writes laid over them. */
export interface LocalLabour extends Labour {
  queuedWrites: QueuedWrite[];
  conflicts: Conflict[];
  deniedWrites: QueuedWrite[];
  /** The labour with the other copy of each entry that is in conflict. */
  withServerCopies?: Labour;
  /** What the server derived at its last push. */
  storedWarnings: StoredWarning[];
}

type Records = Map<string, StoredRecord>;

const keyOf = (entity: string, id: string) => `${entity} ${id}`;

function layOver(server: Records, queuedWrites: QueuedWrite[]): Records {
  const records = new Map(server);
  for (const { write, copy } of queuedWrites) {
    const { entity, id, fields } = write;
    const below = records.get(keyOf(entity, id))?.record;
    const isMerged = below && ENTITIES[entity].merge === 'newest_field_wins';
    records.set(keyOf(entity, id), {
      entity,
      record: isMerged ? applyChanges(below, fields) : copy,
    });

    // The server will revive a case for her entry, so it must not vanish from her list meanwhile.
    const caseRecord = 'caseId' in copy && records.get(keyOf('case', copy.caseId));
    if (caseRecord && fields.deleted !== true) {
      records.set(keyOf('case', copy.caseId), {
        entity: 'case',
        record: { ...caseRecord.record, deleted: false },
      });
    }
  }
  return records;
}

export function toLocalLabour(
  stored: StoredRecord[],
  queuedWrites: QueuedWrite[],
): LocalLabour | undefined {
  const server: Records = new Map(stored.map((row) => [keyOf(row.entity, row.record.id), row]));
  const serverCopyOf = ({ write }: QueuedWrite) =>
    server.get(keyOf(write.entity, write.id))?.record as SyncedRecord | undefined;
  const labourWith = (writes: QueuedWrite[]) =>
    assembleLabour([...layOver(server, writes).values()]);

  // A refused edit gives way to the server's copy. A refused entry has none, and stays in view.
  const shown = queuedWrites.filter((own) => own.state !== 'denied' || !serverCopyOf(own));
  const conflicts = new Map<string, Conflict>();
  for (const own of shown) {
    const theirs = serverCopyOf(own);
    if (own.state === 'conflict' && theirs) {
      conflicts.set(own.write.id, { entity: own.write.entity, mine: own.copy, theirs });
    }
  }

  const labour = labourWith(shown);
  return (
    labour && {
      ...labour,
      queuedWrites,
      conflicts: [...conflicts.values()],
      deniedWrites: queuedWrites.filter(({ state }) => state === 'denied'),
      withServerCopies:
        conflicts.size > 0
          ? labourWith(shown.filter(({ state }) => state !== 'conflict'))
          : undefined,
      storedWarnings: stored.flatMap(({ record }) =>
        'triggeredAt' in record && !record.deleted ? record : [],
      ),
    }
  );
}

/** By record id. An entry that is not listed is synced. */
export function syncStatesOf({ queuedWrites }: LocalLabour): Map<string, SyncState> {
  return new Map(
    queuedWrites.flatMap(({ write, state }) =>
      state === 'pending' || state === 'conflict' || state === 'denied'
        ? [[write.id, state] as const]
        : [],
    ),
  );
}
