import { series } from '@lahira/domain';
import { caseAdmitted, changed, closing } from '@lahira/domain/test/labours';
import { emptyDatabase, pullInto } from '../../test/oldSqlite';
import { HISTORY_PAGE_SIZE, readHistory } from './readHistory';

const closedCase = (id, details?) => [
  caseAdmitted('08:00', { id, status: 'closed', ...details }),
  changed(closing('12:00'), { id, caseId: id }),
];

async function idsFound(db, search, page = 0) {
  return (await readHistory(db, { search }, page)).map((labour) => labour.case.id);
}

it.each([
  ['nur aini', ['a']],
  ['  AINI   nur ', ['a']],
  ['nuraini', ['a']],
  ['rm 0124', ['a']],
  ['01-24', ['a']],
  ['desiree', ['b']],
  ['%', []],
  ["'; drop table records; --", []],
  ['active', []],
])('finds for %j the cases %j', async (search, ids) => {
  const db = await emptyDatabase();
  await pullInto(db, [
    ...closedCase('a', { patientName: "Nur 'Aini", mrn: 'RM-01/24' }),
    ...closedCase('b', { patientName: 'Désirée' }),
    caseAdmitted('08:00', { patientName: 'Still Active' }),
  ]);

  expect(await idsFound(db, search)).toEqual(ids);
});

it('gives each case once across its pages', async () => {
  const db = await emptyDatabase();
  const ids = series(HISTORY_PAGE_SIZE + 3).map(String);
  await pullInto(
    db,
    ids.flatMap((id) => closedCase(id)),
  );

  expect([...(await idsFound(db, '', 0)), ...(await idsFound(db, '', 1))].sort()).toEqual(
    ids.sort(),
  );
});
