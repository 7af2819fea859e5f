import type { Database, Statement } from '@services/database';

/** The members who have gone off duty on this phone. */
export async function readOffDutyIds(db: Database): Promise<string[]> {
  const rows = await db.select<{ userId: string }>('SELECT userId FROM offDuty');
  return rows.map(({ userId }) => userId);
}

export function markOffDuty(userId: string): Statement {
  return ['INSERT OR IGNORE INTO offDuty (userId) VALUES (?)', [userId]];
}

export function markOnDuty(userId: string): Statement {
  return ['DELETE FROM offDuty WHERE userId = ?', [userId]];
}
