import { at, CASE_ID, caseAdmitted, referral } from '@lahira/domain/test/labours';
import { emptyDatabase, pullInto, SARI } from '../../test/oldSqlite';
import { readRecentDestinations } from './recentDestinations';
import { saveDrafts } from './saveDrafts';

async function databaseWith(...destinations) {
  const db = await emptyDatabase();
  const referred = destinations.flatMap((destination, index) => {
    const id = `case-${index}`;
    return [
      caseAdmitted('08:00', { id }),
      referral(`1${index}:00`, { id, caseId: id, destination }),
    ];
  });
  await pullInto(db, [caseAdmitted('08:00'), ...referred]);
  return db;
}

it('offers the last four destinations, the latest first', async () => {
  const db = await databaseWith('A', 'B', 'C', 'D', 'E');

  expect(await readRecentDestinations(db)).toEqual(['E', 'D', 'C', 'B']);
});

it('offers a hospital once, as it was last written', async () => {
  const db = await databaseWith('rsud kota', 'RSUD Kota');

  expect(await readRecentDestinations(db)).toEqual(['RSUD Kota']);
});

it('offers a destination that has not been sent yet', async () => {
  const db = await databaseWith();
  await saveDrafts(db, {
    caseId: CASE_ID,
    drafts: [{ entity: 'referral', fields: { destination: 'RS Harapan' } }],
    author: SARI,
    now: at('10:00'),
  });

  expect(await readRecentDestinations(db)).toEqual(['RS Harapan']);
});
