import { caseIdOf, type Case, type SyncedRecord, type Write } from '@lahira/domain';
import type { ClockState } from '@clock/clockState';
import { moveWrites, type MovedTime } from '@clock/moveWrites';
import { correctStamp, markOf, type Stamp } from '@clock/stamp';
import type { Database, Statement } from '@services/database';
import { indexCase } from './caseIndex';
import { storeMovedTime } from './movedTimes';

async function readPending(db: Database, lastMark: string, clock: ClockState, now: number) {
  const rows = await db.select<{ position: number; write: string; copy: string; mark: string }>(
    `SELECT position, write, copy, coalesce(clockMark, ?) AS mark FROM outbox
     WHERE state = 'pending' ORDER BY position`,
    [lastMark],
  );
  const moved = await db.select<MovedTime>('SELECT * FROM movedTimes');
  return rows.map(({ position, ...row }) => {
    const write: Omit<Write, 'writeId'> = JSON.parse(row.write);
    const copy: SyncedRecord = JSON.parse(row.copy);
    const made: Stamp = { at: Date.parse(write.editedAt), mark: JSON.parse(row.mark) };
    const { at, mark } = correctStamp(made, clock, now);
    const movedBefore = moved.filter(({ id }) => id === write.id);
    return { position, write, copy, shift: at - made.at, mark, movedBefore };
  });
}

/** Moves unsent writes by as much as their clock has been corrected. Gives the cases that changed. */
export async function correctOutbox(
  db: Database,
  clock: ClockState,
  now: number,
): Promise<string[]> {
  const newMark = JSON.stringify(markOf(clock));
  const [identity] = await db.select<{ clockMark: string | null }>(
    'SELECT clockMark FROM identity',
  );
  if (identity?.clockMark === newMark) {
    return [];
  }
  // A write has no mark of its own until the clock changes. The database's mark stands for it.
  const lastMark = identity?.clockMark ?? newMark;
  const { writes, moves } = moveWrites(await readPending(db, lastMark, clock, now));
  const movedIds = new Set(writes.filter(({ shift }) => shift !== 0).map(({ write }) => write.id));
  const changed = writes.filter(({ write }) => movedIds.has(write.id));
  await db.batch([
    ['UPDATE outbox SET clockMark = ? WHERE clockMark IS NULL', [lastMark]],
    ['UPDATE identity SET clockMark = ?', [newMark]],
    ...changed.map(({ position, write, copy, mark }): Statement => [
      'UPDATE outbox SET write = ?, copy = ?, clockMark = ? WHERE position = ?',
      [JSON.stringify(write), JSON.stringify(copy), JSON.stringify(mark), position],
    ]),
    ...changed
      .filter(({ write }) => write.entity === 'case')
      .map(({ copy }) => indexCase(copy as Case)),
    ...moves.map(storeMovedTime),
  ]);
  return [...new Set(changed.map(({ copy }) => caseIdOf(copy)))];
}
