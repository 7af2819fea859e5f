import { at, CASE_ID, caseAdmitted, changed, deleted, drug } from '@lahira/domain/test/labours';
import { readRecordedDoses } from '@db/recordedDoses';
import { saveDrafts } from '@db/saveDrafts';
import { emptyDatabase, pullInto, SARI } from '../../../../test/oldSqlite';
import { dosesOffered } from './dosesOffered';

async function offered(name, pulled, drafts = [], patient?) {
  const db = await emptyDatabase();
  await pullInto(db, [caseAdmitted('08:00'), ...pulled]);
  await saveDrafts(db, { caseId: CASE_ID, author: SARI, now: at('10:00'), drafts });
  return dosesOffered(name, await readRecordedDoses(db), patient).map(({ label }) => label);
}

const MAGNESIUM = 'Magnesium sulfate (MgSO4)';
const given = (name, dose) => drug('09:00', name, dose);

it('offers no dose of its own', async () => {
  expect(await offered(MAGNESIUM, [])).toEqual([]);
});

it('offers the doses of that drug alone, however its name was typed', async () => {
  const doses = [given('MgSO4', '4 g IV'), given('oksitosin', '10 U IM')];

  expect(await offered(MAGNESIUM, doses)).toEqual(['4 g IV']);
});

it('puts the most used first, and counts two spellings as one dose', async () => {
  const doses = [given('MgSO4', '2 g IV'), given('MgSO4', '5 g IM'), given('mgso4', '5g im')];

  expect(await offered(MAGNESIUM, doses)).toEqual(['5 g IM', '2 g IV']);
});

it.each(['MgSO4 40%', 'RL + MgSO4'])('keeps the name %s with its dose', async (name) => {
  expect(await offered(MAGNESIUM, [given(name, '10 mL')])).toEqual([`${name} 10 mL`]);
});

it('offers the doses of a drug that is not on the list', async () => {
  expect(await offered('ceftriaxone ', [given('Ceftriaxone', '1 g IV')])).toEqual(['1 g IV']);
});

it('leaves out a deleted entry', async () => {
  expect(await offered(MAGNESIUM, [deleted(given('MgSO4', '40 g IV'))])).toEqual([]);
});

it('offers her unsent correction in place of the slip', async () => {
  const slip = given('MgSO4', '40 g IV');
  const correction = { entity: 'medication', before: slip.record, fields: { dose: '4 g IV' } };

  expect(await offered(MAGNESIUM, [slip], [correction])).toEqual(['4 g IV']);
});

it.each([
  ['the mother', 0, '80 mg IM'],
  ['a baby', 2, '12 mg IM'],
])("keeps mothers' and babies' doses apart for %s", async (_, patient, dose) => {
  const doses = [
    given('Gentamicin', '80 mg IM'),
    changed(given('Gentamicin', '12 mg IM'), { patient: 1 }),
  ];

  expect(await offered('Gentamicin', doses, [], patient)).toEqual([dose]);
});

it('does not offer the mother a dose of vitamin K that named nobody', async () => {
  expect(await offered('Vit K', [given('Vit K', '1 mg IM')], [], 0)).toEqual([]);
});
