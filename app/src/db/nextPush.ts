import { compact, type Write } from '@lahira/domain';
import type { Database } from '@services/database';
import { utf8Length } from '@utils/utf8Length';
import { writeOf } from './readOutbox';

export interface Push {
  /** Undefined if there is nothing to send. */
  authorId?: string;
  writes: Write[];
  bytes: number;
}

/** More writes than fit in one push. */
const ROWS_READ = 100;

/** For each case, the first closing or deletion that has to follow one of its notes. */
const ENDINGS_AFTER_NOTES = `
  SELECT caseId, min(position) AS endingPosition FROM outbox
  JOIN (
    SELECT caseId, min(position) AS notePosition FROM outbox
    WHERE state = 'pending' AND entity = 'note' GROUP BY caseId
  ) USING (caseId)
  WHERE state = 'pending' AND position > notePosition
    AND (entity = 'outcome' OR (entity = 'case' AND instr(write, '"deleted":true') > 0))
  GROUP BY caseId`;

/**
 * One author's next writes: as many as fit, and at least one. Notes can be long, so they go last.
 * A case's closing still follows its notes, and whatever she saved in it later follows the closing.
 */
export async function nextPush(db: Database, maxBytes: number, authorId?: string): Promise<Push> {
  const rows = await db.select<{ writeId: string; write: string; authorId: string }>(
    `SELECT writeId, write, authorId FROM outbox LEFT JOIN (${ENDINGS_AFTER_NOTES}) USING (caseId)
     WHERE state = 'pending' ${authorId ? 'AND authorId = ?' : ''}
     ORDER BY CASE WHEN entity = 'note' OR position >= endingPosition THEN 2 ELSE 1 END, position
     LIMIT ${ROWS_READ}`,
    compact([authorId]),
  );
  const push: Push = { authorId: rows[0]?.authorId, writes: [], bytes: 0 };
  for (const row of rows) {
    const write = writeOf(row);
    const bytes = utf8Length(JSON.stringify(write));
    const isFull = push.writes.length > 0 && push.bytes + bytes > maxBytes;
    if (isFull || row.authorId !== push.authorId) {
      break;
    }
    push.writes.push(write);
    push.bytes += bytes;
  }
  return push;
}

export async function hasWritesToSend(db: Database): Promise<boolean> {
  const rows = await db.select(`SELECT position FROM outbox WHERE state = 'pending' LIMIT 1`);
  return rows.length > 0;
}

export async function authorsWithWritesToSend(db: Database): Promise<string[]> {
  const rows = await db.select<{ authorId: string }>(
    `SELECT DISTINCT authorId FROM outbox WHERE state = 'pending'`,
  );
  return rows.map(({ authorId }) => authorId);
}
