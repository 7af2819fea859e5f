import { resourcesIn } from '@lahira/domain/test/fhirBundles';
import { apiForTests } from '../../test/apiForTests';
import { newColleague, newCoordinator } from '../../test/callers';
import { admit, observe } from '../../test/writes';

const api = apiForTests();
const newCase = admit();
const route = `GET /cases/${newCase.id}/fhir`;
let sari;

beforeEach(async () => {
  sari = await newCoordinator(api);
  await sari.push(newCase, observe(newCase.id, { valueNum: 144 }));
});

const resourcesOfType = async (type) => resourcesIn((await sari.call(route)).body, type);

it('gives a coordinator the readings of the case', async () => {
  expect(await resourcesOfType('Observation')).toContainEqual(
    expect.objectContaining({ valueQuantity: expect.objectContaining({ value: 144 }) }),
  );
});

it('names the midwife who recorded them', async () => {
  expect(await resourcesOfType('Practitioner')).toMatchObject([
    { name: [{ text: sari.user.name }] },
  ]);
});

it('refuses a midwife who is not a coordinator', async () => {
  const dewi = await newColleague(api, sari);

  expect((await dewi.call(route)).body.code).toBe('coordinator_only');
});

it("does not find another facility's case", async () => {
  const stranger = await newCoordinator(api);

  expect((await stranger.call(route)).body.code).toBe('not_found');
});
