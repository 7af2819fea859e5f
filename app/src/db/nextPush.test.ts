import { emptyDatabase } from '../../test/oldSqlite';
import { nextPush } from './nextPush';
import { queueWrite } from './outbox';

/** Each write is `[its id, its entity, its case, its fields]`. Gives the ids of the next push. */
async function pushed(queued, maxBytes = 12_000) {
  const db = await emptyDatabase();
  await db.batch(
    queued.map(([id, entity, caseId, fields]) =>
      queueWrite({ id, entity, fields }, { id, caseId }, 'sari'),
    ),
  );
  return (await nextPush(db, maxBytes)).writes.map(({ id }) => id);
}

it('sends a reading before the notes that were saved earlier', async () => {
  const queued = [
    ['admission', 'case', 'siti'],
    ['note', 'note', 'siti'],
    ['fhr', 'observation', 'siti'],
  ];

  expect(await pushed(queued)).toEqual(['admission', 'fhr', 'note']);
});

it.each([
  ['closing', 'outcome', {}],
  ['deletion', 'case', { deleted: true }],
])("keeps a case's %s, and what follows it, behind its notes", async (ending, entity, fields) => {
  const queued = [
    ['note', 'note', 'siti'],
    [ending, entity, 'siti', fields],
    ['referral', 'referral', 'siti'],
    ['fhr', 'observation', 'ayu'],
  ];

  expect(await pushed(queued)).toEqual(['fhr', 'note', ending, 'referral']);
});

it('counts bytes, not characters', async () => {
  const fields = { text: '€'.repeat(2000) };
  const queued = [
    ['first', 'note', 'siti', fields],
    ['second', 'note', 'siti', fields],
  ];

  expect(await pushed(queued)).toEqual(['first']);
});

it('sends a write that is larger than the limit', async () => {
  expect(await pushed([['note', 'note', 'siti']], 1)).toEqual(['note']);
});
