import {
  applyChanges,
  assembleLabour,
  caseIdOf,
  changesOf,
  closingNumberOf,
  copiesBroughtBack,
  ENTITIES,
  keepEarlierAnswers,
  lastWriterOf,
  revivesCase,
  storedWarningsIn,
  withoutDeleted,
  type CaseRow,
  type Conflict,
  type EntityRecord,
  type Fields,
  type Labour,
  type Outcome,
  type StoredWarning,
  type SyncedRecord,
  type Write,
} from '@lahira/domain';
import { withHerValues } from './conflicts';
import type { QueuedWrite } from './readOutbox';

export type SyncState = 'synced' | 'pending' | 'conflict' | 'denied';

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

/** The row after her edit of a form, which notes the answers that she replaced. */
function editedRow(row: CaseRow, edited: CaseRow['record'], { write, copy }: QueuedWrite): CaseRow {
  const editorId = lastWriterOf({ entity: write.entity, record: copy } as EntityRecord);
  return { ...row, record: keepEarlierAnswers(row.record, edited, write.editedAt, editorId) };
}

/** The record as the server will have it after the write. */
function applyWrite(row: CaseRow | undefined, queued: QueuedWrite): CaseRow {
  const { write, copy, state } = queued;
  const { entity } = write;
  const { merge } = ENTITIES[entity];
  if (row && merge === 'first_wins') {
    const followsReopening =
      closingNumberOf(copy as Outcome) > closingNumberOf(row.record as Outcome);
    return followsReopening ? { entity, record: copy } : row;
  }
  if (!row || (merge !== 'newest_field_wins' && merge !== 'user_chooses_field')) {
    return { entity, record: copy };
  }
  if (state === 'conflict') {
    return editedRow(row, withHerValues(row.record, queued), queued);
  }
  if (entity === 'birth' && row.record.deleted) {
    return { entity, record: copy };
  }
  // A write queued by version 1 has no base.
  const changes = changesOf({ base: { ...row.record }, ...write }, row.record);
  return editedRow(row, applyChanges(row.record, changes), queued);
}

/** What the server will do to the case itself, which she must see meanwhile. */
function caseChangesOf(write: Write): Fields {
  if (write.entity === 'reopening') {
    return { closedWarnings: null };
  }
  return revivesCase(write) ? { deleted: false } : {};
}

function applyWrites(server: Rows, writes: QueuedWrite[]): Labour | undefined {
  const rows = new Map(server);
  for (const queued of writes) {
    const key = keyOf(queued.write.entity, queued.write.id);
    rows.set(key, applyWrite(rows.get(key), queued));

    const caseKey = keyOf('case', caseIdOf(queued.copy));
    const caseRow = rows.get(caseKey);
    if (caseRow) {
      rows.set(caseKey, {
        ...caseRow,
        record: applyChanges(caseRow.record, caseChangesOf(queued.write)),
      });
    }
  }
  const labour = assembleLabour([...rows.values()]);
  const broughtBack = labour ? copiesBroughtBack(labour) : [];
  if (broughtBack.length === 0) {
    return labour;
  }
  for (const copy of broughtBack) {
    rows.set(keyOf(copy.entity, copy.record.id), copy);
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
  const staysInView = (denied: QueuedWrite) =>
    !serverCopyOf(denied) && !['reopening', 'handover'].includes(denied.write.entity);
  const shown = queuedWrites.filter((queued) => queued.state !== 'denied' || staysInView(queued));
  const labour = applyWrites(server, shown);
  if (!labour) {
    return undefined;
  }

  const conflicts = new Map<string, Conflict>();
  for (const queued of shown) {
    const theirs = serverCopyOf(queued);
    if (queued.state === 'conflict' && theirs) {
      const { entity, id } = queued.write;
      const mine = withHerValues(conflicts.get(id)?.mine ?? theirs, queued);
      conflicts.set(id, { entity, mine, theirs });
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
