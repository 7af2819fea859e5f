import { apiForTests } from '../../test/apiForTests';
import { newCoordinator } from '../../test/callers';
import { admit, edit, observe } from '../../test/writes';

const api = apiForTests();
const newCase = admit();
const reading = observe(newCase.id);

async function auditAfter(...writes) {
  const sari = await newCoordinator(api);
  await sari.push(newCase, reading, ...writes);
  return (await sari.call(`GET /cases/${newCase.id}/audit`)).body;
}

it('lists every write in order, with its author', async () => {
  expect(await auditAfter()).toMatchObject([
    { entity: 'case', userName: 'Sari' },
    { entity: 'observation', userName: 'Sari' },
  ]);
});

it('holds the old and the new value of an edit', async () => {
  expect((await auditAfter(edit(reading, { valueNum: 150 }))).at(-1)).toMatchObject({
    before: { valueNum: 140 },
    fields: { valueNum: 150 },
  });
});

it('holds a denied write, with the reason', async () => {
  expect((await auditAfter(edit(reading, { valueNum: 999 }))).at(-1)).toMatchObject({
    status: 'denied',
    reason: 'invalid',
    fields: { valueNum: 999 },
  });
});
