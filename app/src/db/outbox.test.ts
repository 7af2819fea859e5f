import { at, CASE_ID, caseAdmitted, changed, fhr } from '@lahira/domain/test/labours';
import { emptyDatabase, pullInto, SARI } from '../../test/oldSqlite';
import { readMembers } from './members';
import { nextPush } from './nextPush';
import { dismissDenied, requeueAnsweredWrites, storeResults } from './outbox';
import { readLabour } from './readLabour';
import { caseIdsOfWrites } from './readOutbox';
import { resolveConflict } from './resolveConflict';
import { saveDrafts } from './saveDrafts';

const reading = fhr('09:00', 140);
let db;
let write;

const labour = () => readLabour(db, CASE_ID);
const shownRate = async () => (await labour()).observations[0].valueNum;
const waiting = async () => (await nextPush(db, 12_000)).writes;
const answer = (result) => storeResults(db, [{ writeId: write.writeId, ...result }]);
const correctTo = (valueNum) =>
  saveDrafts(db, {
    caseId: CASE_ID,
    author: SARI,
    now: at('10:00'),
    drafts: [{ entity: 'observation', before: reading.record, fields: { valueNum } }],
  });

beforeEach(async () => {
  db = await emptyDatabase();
  await pullInto(db, [caseAdmitted('08:00'), reading]);
  await correctTo(150);
  [write] = await waiting();
});

it('queues only what changed', () => {
  expect(write.fields).toEqual({ valueNum: 150 });
});

it('queues an edit with the versions that it was made on', () => {
  expect(write).toMatchObject({ baseVersion: 1, caseVersion: 1 });
});

it('knows which case a write belongs to', async () => {
  expect(await caseIdsOfWrites(db, [write])).toEqual([CASE_ID]);
});

it('shows an answered write until a pull has caught up', async () => {
  await answer({ status: 'ok' });

  await pullInto(db, [], { hasMore: true });

  expect(await shownRate()).toBe(150);
});

it("lets a refused edit give way to the server's copy", async () => {
  await answer({ status: 'denied', reason: 'case_closed' });

  expect(await shownRate()).toBe(140);
});

it('forgets a refusal that she dismisses', async () => {
  await answer({ status: 'denied', reason: 'case_closed' });

  await dismissDenied(db, { write });

  expect((await labour()).deniedWrites).toEqual([]);
});

it('sends a write that came too early again, under a new id, once its case arrives', async () => {
  await answer({ status: 'denied', reason: 'unknown_record' });

  await pullInto(db, [reading]);

  expect(await waiting()).toEqual([
    { ...write, writeId: expect.not.stringMatching(write.writeId) },
  ]);
});

describe('a further edit of a record in conflict', () => {
  beforeEach(async () => {
    await answer({ status: 'conflict' });
    await correctTo(155);
  });

  it('is not sent', async () => {
    expect(await waiting()).toEqual([]);
  });

  it('is shown', async () => {
    expect(await shownRate()).toBe(155);
  });
});

it("sends her copy over the server's version when she keeps it", async () => {
  await answer({ status: 'conflict' });
  await pullInto(db, [changed(reading, { valueNum: 130, version: 2 })]);

  await resolveConflict(db, (await labour()).conflicts[0], 'mine', at('10:05'));

  expect(await waiting()).toMatchObject([{ baseVersion: 2, fields: { valueNum: 150 } }]);
});

it('sends an answered write again to a restored server', async () => {
  await answer({ status: 'ok' });

  await requeueAnsweredWrites(db);

  expect(await waiting()).toEqual([write]);
});

it('keeps the latest copy of each member', async () => {
  await pullInto(db, [], { members: [SARI] });

  await pullInto(db, [], { members: [{ ...SARI, role: 'midwife' }] });

  expect(await readMembers(db)).toMatchObject([{ role: 'midwife' }]);
});
