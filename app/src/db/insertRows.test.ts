import { series } from '@lahira/domain';
import { emptyDatabase } from '../../test/oldSqlite';
import { insertRows } from './insertRows';

const MEMBERS = series(1200).map((number) => ({ id: `id ${number}`, member: `member ${number}` }));

it('stores more rows than one statement can hold, in order', async () => {
  const db = await emptyDatabase();

  await db.batch(insertRows('members', MEMBERS, 'REPLACE'));

  expect(await db.select('SELECT id, member FROM members ORDER BY rowid')).toEqual(MEMBERS);
});

it('takes few statements for many rows', () => {
  expect(insertRows('members', MEMBERS, 'REPLACE')).toHaveLength(3);
});
