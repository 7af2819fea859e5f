import { ENTITIES, ENTITY_NAMES, toIso } from '@lahira/domain';
import { signIn } from '@lahira/server/test/callers';
import { create, edit } from '@lahira/server/test/writes';
import { byKey, OPEN_CASE, startUpgradedApi, TWINS, unchangedParts } from './version1';

let api;
let sari;

beforeAll(async () => {
  api = await startUpgradedApi();
  sari = await signIn(api, 'sari@clinic.test');
});
afterAll(() => api.stop());

async function warningStates(caseId) {
  const { warnings } = await sari.pullAll();
  const ofCase = warnings.filter((warning) => warning.caseId === caseId && !warning.deleted);
  return Object.fromEntries(ofCase.map(({ ruleCode, state }) => [ruleCode, state]));
}

it('knows a member and her role', () => {
  expect(sari.user).toMatchObject({ name: 'Sari', regNumber: 'STR-17', role: 'coordinator' });
});

it('gives every record with every field', async () => {
  const lists = await sari.pullAll();
  const pulled = ENTITY_NAMES.flatMap((entity) =>
    (lists[ENTITIES[entity].list] ?? []).map((record) => ({ entity, record })),
  );

  expect(byKey(pulled)).toMatchObject(byKey(unchangedParts(api.version1Records)));
});

it("keeps the closed twins' warnings", async () => {
  expect(await warningStates(TWINS)).toEqual({
    apgar_low: 'open',
    fhr_abnormal: 'resolved',
    haemorrhage: 'acknowledged',
    uterus_soft: 'resolved',
  });
});

it('keeps every write in the audit', async () => {
  expect((await sari.call(`GET /cases/${OPEN_CASE}/audit`)).body).toHaveLength(14);
});

it("keeps the month's report", async () => {
  expect((await sari.call('GET /facility/report?month=2027-01')).body).toMatchObject({
    cases: 4,
    active: 2,
    alertLine: 1,
    referrals: 1,
    liveBirths: 3,
    lowBirthWeight: 2,
    haemorrhages: 1,
  });
});

it("keeps a drug's patient through an edit by a phone that knows no such field", async () => {
  const known = { caseId: OPEN_CASE, kind: 'other', name: 'Vit K', givenAt: toIso(Date.now()) };
  const given = create('medication', { ...known, patient: 0 });
  await sari.push(given);

  await sari.push(edit(given, { dose: '10 mg IM' }));

  expect((await sari.pullAll()).medications).toContainEqual(
    expect.objectContaining({ id: given.id, dose: '10 mg IM', patient: 0 }),
  );
});
