import type { Member } from '@lahira/domain';
import type { Database, Statement } from '@services/database';

export function storeMember(member: Member): Statement {
  return [
    'INSERT OR REPLACE INTO members (id, member) VALUES (?, ?)',
    [member.id, JSON.stringify(member)],
  ];
}

export async function readMembers(db: Database): Promise<Member[]> {
  const rows = await db.select<{ member: string }>('SELECT member FROM members ORDER BY id');
  return rows.map(({ member }) => JSON.parse(member));
}
