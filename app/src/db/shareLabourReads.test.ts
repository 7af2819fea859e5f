import { CASE_ID, caseAdmitted, fhr } from '@lahira/domain/test/labours';
import { emptyDatabase, pullInto } from '../../test/oldSqlite';
import { shareLabourReads } from './shareLabourReads';

let db;
let labourOf;

beforeEach(async () => {
  ({ db, labourOf } = shareLabourReads(await emptyDatabase()));
  await pullInto(db, [caseAdmitted('08:00')]);
});

it('gives two callers the same labour', async () => {
  const first = await labourOf(CASE_ID);

  expect(await labourOf(CASE_ID)).toBe(first);
});

it('reads again after a write', async () => {
  await labourOf(CASE_ID);

  await pullInto(db, [fhr('09:00', 140)]);

  expect((await labourOf(CASE_ID)).observations).toHaveLength(1);
});

it('tries again after a read that failed', async () => {
  jest.spyOn(db, 'select').mockRejectedValueOnce(new Error('disk I/O error'));
  await expect(labourOf(CASE_ID)).rejects.toThrow('disk I/O error');

  expect((await labourOf(CASE_ID)).case.id).toBe(CASE_ID);
});
