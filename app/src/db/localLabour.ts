import {
  applyChanges,
  assembleLabour,
  caseIdOf,
  ENTITIES,
  storedWarningsIn,
  withoutDeleted,
  type CaseRow,
  type Entity,
  type Labour,
  type StoredWarning,
  type SyncedRecord,
} from '@lahira/domain';
import type { QueuedWrite } from './readOutbox';

export type SyncState = 'synced' | 'pending' | 'conflict' | 'denied';

export interface Conflict {
  entity: Entity;
  mine: SyncedRecord;
  theirs: SyncedRecord;
}

/** A labour as this phone shows it: the server's copies, with the queued writes applied. */
export interface LocalLabour extends Labour {
  queuedWrites: QueuedWrite[];
  conflicts: Conflict[];
  deniedWrites: QueuedWrite[];
  /** The labour with the server's copy of each entry that is in conflict. */
  withServerCopies?: Labour;
  /** What the server derived at the case's last push. */
  storedWarnings: StoredWarning[];
}

type Rows = Map<string, CaseRow>;

const keyOf = (entity: string, id: string) => `${entity} ${id}`;

function applyWrites(server: Rows, writes: QueuedWrite[]): Labour | undefined {
  const rows = new Map(server);
  for (const { write, copy } of writes) {
    const { entity, id, fields } = write;
    const row = rows.get(keyOf(entity, id));
    if (row && ENTITIES[entity].merge === 'newest_field_wins') {
      rows.set(keyOf(entity, id), { ...row, record: applyChanges(row.record, fields) });
    } else {
      rows.set(keyOf(entity, id), { entity, record: copy });
    }

    // The server restores a deleted case that gets an entry, so it must stay on her list meanwhile.
    const caseKey = keyOf('case', caseIdOf(copy));
    const caseRow = rows.get(caseKey);
    if (caseRow && entity !== 'case' && fields.deleted !== true) {
      rows.set(caseKey, { ...caseRow, record: { ...caseRow.record, deleted: false } });
    }
  }
  return assembleLabour([...rows.values()]);
}

export function toLocalLabour(
  stored: CaseRow[],
  queuedWrites: QueuedWrite[],
): LocalLabour | undefined {
  const server: Rows = new Map(stored.map((row) => [keyOf(row.entity, row.record.id), row]));
  const serverCopyOf = ({ write }: QueuedWrite) =>
    server.get(keyOf(write.entity, write.id))?.record as SyncedRecord | undefined;

  // A denied edit shows the server's copy. A denied new entry has none, and stays in view.
  const shown = queuedWrites.filter((queued) => queued.state !== 'denied' || !serverCopyOf(queued));
  const labour = applyWrites(server, shown);
  if (!labour) {
    return undefined;
  }

  const conflicts = new Map<string, Conflict>();
  for (const queued of shown) {
    const theirs = serverCopyOf(queued);
    if (queued.state === 'conflict' && theirs) {
      conflicts.set(queued.write.id, { entity: queued.write.entity, mine: queued.copy, theirs });
    }
  }
  const withoutConflicts = shown.filter(({ state }) => state !== 'conflict');
  return {
    ...labour,
    queuedWrites,
    conflicts: [...conflicts.values()],
    deniedWrites: queuedWrites.filter(({ state }) => state === 'denied'),
    withServerCopies: conflicts.size > 0 ? applyWrites(server, withoutConflicts) : undefined,
    storedWarnings: withoutDeleted(storedWarningsIn(stored)),
  };
}

/** By record id. An entry that is not listed is synced. */
export function syncStatesOf({ queuedWrites }: LocalLabour): Map<string, SyncState> {
  const states = new Map<string, SyncState>();
  for (const { write, state } of queuedWrites) {
    if (state === 'pending' || state === 'conflict' || state === 'denied') {
      states.set(write.id, state);
    }
  }
  return states;
}
