import { groupBy, lastWriterOf, recordsOf, type EntityRecord, type Fields } from '@lahira/domain';
import type { MovedTime } from '@clock/moveWrites';
import type { Database, Statement } from '@services/database';
import type { LocalLabour } from './localLabour';
import { readLabour } from './readLabour';
import type { Draft } from './saveDrafts';

/** A moved time that she has not yet confirmed, with its record as it now stands. */
export interface MovedEntry extends MovedTime {
  labour: LocalLabour;
  current: EntityRecord;
  /** On a shared phone, a colleague may have made it. */
  isColleagues: boolean;
}

/** A time that is moved twice keeps its first stamp, which is the one that she saw. */
export function storeMovedTime(move: MovedTime): Statement {
  const { caseId, entity, id, field, stampedAt, movedTo } = move;
  const firstStamp = 'SELECT stampedAt FROM movedTimes WHERE id = ? AND field = ? AND movedTo = ?';
  return [
    `INSERT OR REPLACE INTO movedTimes (caseId, entity, id, field, movedTo, stampedAt)
     VALUES (?, ?, ?, ?, ?, coalesce((${firstStamp}), ?))`,
    [caseId, entity, id, field, movedTo, id, field, stampedAt, stampedAt],
  ];
}

export function forgetMovedTimes(db: Database, moves: MovedTime[]): Promise<void> {
  return db.batch(
    moves.map(({ id, field }) => [
      'DELETE FROM movedTimes WHERE id = ? AND field = ?',
      [id, field],
    ]),
  );
}

function stillHolds({ entity, record }: EntityRecord, move: MovedTime): boolean {
  if (entity !== move.entity || record.id !== move.id) {
    return false;
  }
  const fields: Fields = { ...record };
  return fields[move.field] === move.movedTo && !fields.deleted;
}

/** Case by case, the oldest first. One that has since been deleted or re-timed is left out. */
export async function readMovedEntries(db: Database, userId: string): Promise<MovedEntry[]> {
  const moves = await db.select<MovedTime>(
    'SELECT * FROM movedTimes WHERE stampedAt <> movedTo ORDER BY movedTo',
  );
  const entries: MovedEntry[] = [];
  for (const [caseId, movesOfCase] of groupBy(moves, (move) => move.caseId)) {
    const labour = await readLabour(db, caseId);
    const records = labour ? recordsOf(labour) : [];
    for (const move of movesOfCase) {
      const current = records.find((record) => stillHolds(record, move));
      if (labour && current) {
        entries.push({ ...move, labour, current, isColleagues: lastWriterOf(current) !== userId });
      }
    }
  }
  return entries;
}

/** An acknowledgement and a closed case never change, and only its author can strike out a note. */
export function canMoveBack({ entity, labour, isColleagues }: MovedEntry): boolean {
  const isColleaguesNote = entity === 'note' && isColleagues;
  return entity !== 'acknowledgement' && !isColleaguesNote && !labour.outcome;
}

export function draftsToMoveBack({ current, field, stampedAt }: MovedEntry): Draft[] {
  if (current.entity === 'note') {
    // A note cannot be edited, so it is struck out and written again.
    return [
      { entity: 'note', before: current.record, fields: { deleted: true } },
      { entity: 'note', fields: { ...current.record, notedAt: stampedAt } },
    ];
  }
  return [
    { entity: current.entity, before: current.record, fields: { [field]: stampedAt } } as Draft,
  ];
}
