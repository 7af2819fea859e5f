import { assessLabour, careEndOf } from '@lahira/domain';
import { readHistory } from '@db/readHistory';
import { sendAgain } from '@db/sendAgain';
import { undoDrafts } from '@db/undoDrafts';
import { minutesAgo, recordBirth } from './births';
import { ratesOn, syncInTurn, twoPhones } from './twoPhones';

const clinic = twoPhones();
let sari;
let dewi;
let caseId;

const reopen = (phone, careGoesOn = false) =>
  phone.save(caseId, { entity: 'reopening', fields: { reason: 'Wrong weight', careGoesOn } });

/** Sari closes the case, and Dewi has yet to hear of it. */
beforeEach(async () => {
  ({ sari, dewi, caseId } = clinic);
  await sari.observe(caseId, 90);
  await recordBirth(sari, caseId, { birthAt: minutesAgo(0), weightGrams: 3700 });
  await syncInTurn(sari, dewi);
  await sari.closeCase(caseId);
  await sari.sync();
});

describe('a case that is reopened, corrected and closed offline', () => {
  let firstClosedAt;

  beforeEach(async () => {
    await dewi.sync();
    firstClosedAt = (await dewi.labour(caseId)).outcome.createdAt;
    await reopen(dewi);
    await recordBirth(dewi, caseId, { weightGrams: 3100 });
    await dewi.closeCase(caseId);
    await syncInTurn(dewi, sari);
  });

  it('reaches the colleague corrected, and closed by her', async () => {
    expect(await sari.labour(caseId)).toMatchObject({
      case: { status: 'closed' },
      births: [{ weightGrams: 3100 }],
      outcome: { recordedBy: dewi.session().user.id },
    });
  });

  it('keeps the time at which her care ended', async () => {
    expect(careEndOf(await sari.labour(caseId))).toBe(firstClosedAt);
  });

  it('can be reopened again', async () => {
    await reopen(sari);
    await syncInTurn(sari, dewi);

    expect((await dewi.labour(caseId)).outcome).toBeUndefined();
  });
});

it('keeps a reopened case in History', async () => {
  await reopen(sari);
  await sari.sync();

  expect(await readHistory(sari.session().db, { search: '' }, 0)).toHaveLength(1);
});

describe('two phones that reopen at once', () => {
  beforeEach(async () => {
    await dewi.sync();
    await reopen(sari);
    await reopen(dewi, true);
    await syncInTurn(sari, dewi, sari);
  });

  it('both have due times if either said that care goes on', async () => {
    expect(assessLabour(await sari.labour(caseId), Date.now()).due).not.toEqual([]);
  });

  it('need only one closing', async () => {
    await sari.closeCase(caseId);
    await syncInTurn(sari, dewi);

    expect((await dewi.labour(caseId)).outcome).toMatchObject({ closingNumber: 2 });
  });
});

it('shows the case closed when her reopening comes after the next closing', async () => {
  await dewi.sync();
  await reopen(dewi);
  await reopen(sari);
  await sari.closeCase(caseId);

  await syncInTurn(sari, dewi);

  expect(await dewi.labour(caseId)).toMatchObject({
    outcome: { closingNumber: 2 },
    deniedWrites: [{ reason: 'case_closed' }],
  });
});

describe('an FHR 90 that an offline phone deletes from a closed case', () => {
  beforeEach(async () => {
    await dewi.change('observation', (await dewi.labour(caseId)).observations[0], {
      deleted: true,
    });
    await syncInTurn(dewi, sari);
  });

  it('stays in the record', async () => {
    expect(await ratesOn(sari, caseId)).toEqual([90]);
  });

  it('goes once she reopens the case and sends the deletion again', async () => {
    await reopen(dewi);
    const labour = await dewi.labour(caseId);

    await sendAgain(dewi.session().db, labour.deniedWrites[0], labour, Date.now());
    await syncInTurn(dewi, sari);

    expect(await ratesOn(sari, caseId)).toEqual([]);
  });
});

it('undoes a note on a closed case', async () => {
  const draft = { entity: 'note', fields: { text: 'Phoned', notedAt: minutesAgo(0) } };
  const note = await sari.save(caseId, draft);
  await sari.sync();

  await sari.save(caseId, undoDrafts([draft], [note])[0]);
  await syncInTurn(sari, dewi);

  expect((await dewi.labour(caseId)).notes).toMatchObject([{ deleted: true }]);
});
