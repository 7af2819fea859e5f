import { assessLabour, toIso } from '@lahira/domain';
import { syncInTurn, twoPhones } from './twoPhones';

const clinic = twoPhones();

const record = (phone, fields) =>
  phone.save(clinic.caseId, {
    entity: 'observation',
    fields: { takenAt: toIso(clinic.api.clock.now()), ...fields },
  });

it('keeps the order of one minute for a colleague and the server, after a correction', async () => {
  const { sari, dewi, caseId, api } = clinic;
  const low = await record(sari, { type: 'fhr', valueNum: 100 });
  await sari.sync();
  await record(sari, { type: 'fhr', valueNum: 140, takenAt: low.takenAt });
  await sari.change('observation', low, { valueNum: 102 });

  await syncInTurn(sari, dewi);

  const labour = await dewi.labour(caseId);
  const { warnings } = assessLabour(labour, api.clock.now());
  expect([...warnings, ...labour.storedWarnings].map(({ state }) => state)).toEqual([
    'resolved',
    'resolved',
  ]);
});
