import { possibleDuplicatesIn, toIso, withoutDeleted } from '@lahira/domain';
import { startPhone } from './phone';
import { syncInTurn, twoPhones } from './twoPhones';

const clinic = twoPhones();

const inject = (phone) =>
  phone.save(clinic.caseId, {
    entity: 'medication',
    fields: {
      kind: 'oxytocin',
      name: 'Oxytocin',
      dose: '10 U IM',
      givenAt: toIso(clinic.api.clock.now()),
    },
  });
const recordLoss = (phone, valueNum) =>
  phone.save(clinic.caseId, {
    entity: 'observation',
    fields: { type: 'blood_loss', valueNum, takenAt: toIso(clinic.api.clock.now()) },
  });
const remove = (phone, { entity, record }) => phone.change(entity, record, { deleted: true });
const pairOn = async (phone) => possibleDuplicatesIn(await phone.labour(clinic.caseId))[0];

async function answerOne(phone) {
  const { kept, extra } = await pairOn(phone);
  await phone.change(extra.entity, extra.record, { deleted: true, duplicateOf: kept.record.id });
}

const amountsIn = ({ medications, observations }) =>
  withoutDeleted([...medications, ...observations]).map(({ dose, valueNum }) => dose ?? valueNum);

/** With no write left over, what a phone shows is what the server holds. */
async function onBothPhones() {
  const labours = [
    await clinic.sari.labour(clinic.caseId),
    await clinic.dewi.labour(clinic.caseId),
  ];
  return labours.map((labour) => ({ amounts: amountsIn(labour), writes: labour.queuedWrites }));
}
const settledOn = (...amounts) => Array(2).fill({ amounts, writes: [] });

async function bothInject() {
  const { sari, dewi } = clinic;
  await inject(sari);
  await inject(dewi);
  await syncInTurn(sari, dewi, sari);
  return pairOn(sari);
}

describe.each([
  ['sari', 'dewi'],
  ['dewi', 'sari'],
])('when %s syncs before %s', (first, second) => {
  const sync = () => syncInTurn(clinic[first], clinic[second], clinic[first]);

  it('one injection stays if Sari answers while Dewi deletes the kept copy', async () => {
    const { kept } = await bothInject();

    await answerOne(clinic.sari);
    await remove(clinic.dewi, kept);
    await sync();

    expect(await onBothPhones()).toEqual(settledOn('10 U IM'));
  });

  it('one injection stays if both answer', async () => {
    await bothInject();

    await answerOne(clinic.sari);
    await answerOne(clinic.dewi);
    await sync();

    expect(await onBothPhones()).toEqual(settledOn('10 U IM'));
  });

  it('one injection stays if each deletes a different copy', async () => {
    const { kept, extra } = await bothInject();

    await remove(clinic.sari, kept);
    await remove(clinic.dewi, extra);
    await sync();

    expect(await onBothPhones()).toEqual(settledOn('10 U IM'));
  });

  it.each([
    ['larger', 300],
    ['smaller', 100],
  ])("Sari's loss stays if she answers while Dewi undoes her own %s one", async (_, ml) => {
    const { sari, dewi } = clinic;
    const record = await recordLoss(dewi, ml);
    await recordLoss(sari, 200);
    await syncInTurn(dewi, sari);

    await answerOne(sari);
    await remove(dewi, { entity: 'observation', record });
    await sync();

    expect(await onBothPhones()).toEqual(settledOn(200));
  });
});

it('shows the other copy with no signal, as soon as she deletes the kept one', async () => {
  const { sari, caseId } = clinic;
  const { kept } = await bothInject();
  await answerOne(sari);

  await remove(sari, kept);

  expect(amountsIn(await sari.labour(caseId))).toEqual(['10 U IM']);
});

it('lets her delete the copy that came back', async () => {
  const { sari, dewi, caseId } = clinic;
  const { kept } = await bothInject();
  await answerOne(sari);
  await remove(sari, kept);
  const [record] = withoutDeleted((await sari.labour(caseId)).medications);

  await remove(sari, { entity: 'medication', record });
  await syncInTurn(sari, dewi);

  expect(await onBothPhones()).toEqual(settledOn());
});

it("does not bring back a mistyped loss that was deleted beside a colleague's", async () => {
  const { sari, dewi } = clinic;
  await recordLoss(sari, 200);
  await recordLoss(dewi, 2000);
  await syncInTurn(sari, dewi, sari);
  const { kept: mistyped, extra } = await pairOn(dewi);

  await remove(dewi, mistyped);
  await remove(sari, extra);
  await syncInTurn(dewi, sari, dewi);

  expect(await onBothPhones()).toEqual(settledOn());
});

it('stops asking on every phone once one midwife says that two blood losses were two', async () => {
  const { sari, dewi, caseId } = clinic;
  await recordLoss(sari, 200);
  await recordLoss(dewi, 200);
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
  await recordLoss(sari, 200);
  await recordLoss(second, 200);

  await syncInTurn(second, sari);
  second.discard();

  expect(possibleDuplicatesIn(await sari.labour(caseId))).toHaveLength(1);
});
