import { series } from '@lahira/domain';
import {
  at,
  birth,
  CASE_ID,
  caseAdmitted,
  changed,
  closing,
  fhr,
  iso,
  referral,
} from '@lahira/domain/test/labours';
import { emptyDatabase, pullInto, SARI } from '../../test/oldSqlite';
import { HISTORY_PAGE_SIZE, readHistory } from './readHistory';
import { saveDrafts } from './saveDrafts';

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
  ['3201 2345 6789 0123', ['b']],
  ['%', []],
  ["'; drop table records; --", []],
  ['active', []],
])('finds for %j the cases %j', async (search, ids) => {
  const db = await emptyDatabase();
  await pullInto(db, [
    ...closedCase('a', { patientName: "Nur 'Aini", mrn: 'RM-01/24' }),
    ...closedCase('b', { patientName: 'Désirée', nik: '3201234567890123' }),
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

describe('filters', () => {
  const inCase = (caseId, ...entries) => entries.map((entry) => changed(entry, { caseId }));
  const warning = (caseId, ruleCode, details?) => ({
    id: caseId,
    caseId,
    ruleCode,
    urgent: false,
    ...details,
  });
  const idsFor = async (db, choices, page = 0) =>
    (await readHistory(db, { search: '', ...choices }, page))
      .map((labour) => labour.case.id)
      .sort();

  it.each([
    [{ outcome: 'referred_out' }, ['out']],
    [{ referral: 'referred' }, ['mother', 'out']],
    [{ referral: 'babyReferred' }, ['baby']],
    [{ referral: 'notReferred' }, ['summary']],
    [{ warning: 'anyWarning' }, ['mother', 'out']],
    [{ warning: 'urgentWarning' }, ['mother']],
    [{ warning: 'alert_line' }, ['out']],
    [{ outcome: 'spontaneous_vaginal', referral: 'referred' }, ['mother']],
  ])('by %j to %j', async (choices, ids) => {
    const db = await emptyDatabase();
    const entries = [
      ...['mother', 'baby', 'summary'].flatMap((id) => closedCase(id)),
      caseAdmitted('08:00', { id: 'out', status: 'closed' }),
      ...inCase('out', closing('12:00', 'referred_out')),
      ...inCase('mother', referral('11:00', {})),
      ...inCase('baby', birth('10:00', { referredAt: iso('11:00') })),
      ...inCase('summary', referral('11:00', { decidedAt: undefined, icdCode: 'O80' })),
    ];
    const warnings = [
      warning('mother', 'haemorrhage', { urgent: true }),
      warning('out', 'alert_line'),
      warning('baby', 'alert_line', { deleted: true }),
    ];
    await pullInto(db, entries, { warnings });

    expect(await idsFor(db, choices)).toEqual(ids);
  });

  it('by a warning of a case that was closed offline', async () => {
    const db = await emptyDatabase();
    await pullInto(db, [caseAdmitted('08:00'), fhr('09:00', 90)]);
    const drafts = [{ entity: 'outcome', fields: { mode: 'referred_out' } }];
    await saveDrafts(db, { caseId: CASE_ID, drafts, author: SARI, now: at('10:00') });

    expect(await idsFor(db, { warning: 'urgentWarning' })).toEqual([CASE_ID]);
  });

  it('onto a second page', async () => {
    const db = await emptyDatabase();
    await pullInto(
      db,
      series(HISTORY_PAGE_SIZE + 3).flatMap((id) => closedCase(String(id))),
    );

    expect(await idsFor(db, { referral: 'notReferred' }, 1)).toHaveLength(3);
  });
});
