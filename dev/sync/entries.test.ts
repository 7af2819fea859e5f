import { assessLabour, possibleDuplicatesIn, toIso } from '@lahira/domain';
import { startPhone } from './phone';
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

it('stops asking on every phone once one midwife says that two blood losses were two', async () => {
  const { sari, dewi, caseId } = clinic;
  await record(sari, { type: 'blood_loss', valueNum: 200 });
  await record(dewi, { type: 'blood_loss', valueNum: 200 });
  await syncInTurn(sari, dewi);
  const [{ kept, extra }] = possibleDuplicatesIn(await dewi.labour(caseId));

  await dewi.change('observation', extra.record, { separateFrom: [kept.record.id] });
  await syncInTurn(dewi, sari);

  expect(possibleDuplicatesIn(await sari.labour(caseId))).toEqual([]);
});

it('asks about a blood loss that one sign-in recorded on two phones', async () => {
  const { sari, caseId, api } = clinic;
  const second = await startPhone(api);
  await second.signIn(sari.auth().credentials.email);
  await second.sync();
  await record(sari, { type: 'blood_loss', valueNum: 200 });
  await record(second, { type: 'blood_loss', valueNum: 200 });

  await syncInTurn(second, sari);
  second.discard();

  expect(possibleDuplicatesIn(await sari.labour(caseId))).toHaveLength(1);
});

it('keeps a typed referral reason when an offline colleague later saves the suggestion', async () => {
  const { sari, dewi, caseId } = clinic;
  await sari.save(caseId, { entity: 'referral', fields: { referralReason: 'PEB, nyeri kepala' } });
  await dewi.save(caseId, { entity: 'referral', fields: { suggestedReason: 'Hipertensi' } });

  await syncInTurn(sari, dewi, sari);

  expect((await sari.labour(caseId)).referral.referralReason).toBe('PEB, nyeri kepala');
});
