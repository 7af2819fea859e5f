import { MINUTE, responsibilityOf, toIso } from '@lahira/domain';
import { fetchAudit } from '@api/services/recordsApi';
import { markOffDuty } from '@db/offDuty';
import { remove } from './leaving';
import { startPhone } from './phone';
import { syncInTurn, twoPhones } from './twoPhones';

const clinic = twoPhones();
let sari;
let dewi;
let caseId;

beforeEach(() => {
  ({ sari, dewi, caseId } = clinic);
});

const idOf = (phone) => phone.session().user.id;
const step = (phone, name, details?) =>
  phone.save(caseId, { entity: 'handover', fields: { step: name, ...details } });
const offerToDewi = () => step(sari, 'offered', { offeredTo: idOf(dewi), note: 'Wants to walk' });
const goOffDuty = (phone) => phone.session().db.batch([markOffDuty(idOf(phone))]);
const responsibilityOn = async (phone) => responsibilityOf(await phone.labour(caseId));

describe('a woman whom Sari has offered to Dewi', () => {
  beforeEach(async () => {
    await offerToDewi();
    await syncInTurn(sari, dewi);
  });

  it('rings for Sari until the acceptance has reached her', async () => {
    await goOffDuty(sari);
    await step(dewi, 'accepted');
    expect(await sari.ringingCaseIds()).toEqual([caseId]);
  });

  it('does not ring for Sari once accepted, when Sari is off duty', async () => {
    await step(dewi, 'accepted');
    await syncInTurn(dewi, sari);
    await goOffDuty(sari);
    expect(await sari.ringingCaseIds()).toEqual([]);
  });

  it('has the offer, its note and the acceptance in the audit', async () => {
    await step(dewi, 'accepted');
    await dewi.sync();
    expect((await fetchAudit(sari.session().client, caseId)).slice(1)).toMatchObject([
      {
        userId: idOf(sari),
        fields: { step: 'offered', offeredTo: idOf(dewi), note: 'Wants to walk' },
      },
      { userId: idOf(dewi), fields: { step: 'accepted' } },
    ]);
  });

  describe('and closed while Dewi accepted offline', () => {
    beforeEach(async () => {
      await step(dewi, 'accepted');
      await sari.closeCase(caseId);
      await syncInTurn(sari, dewi, sari);
    });

    it('stays closed', async () => {
      expect((await dewi.labour(caseId)).case.status).toBe('closed');
    });

    it('leaves Dewi nothing to decide', async () => {
      expect((await dewi.labour(caseId)).queuedWrites).toEqual([]);
    });

    it('does not ring for Dewi', async () => {
      expect(await dewi.ringingCaseIds()).toEqual([]);
    });
  });
});

it('does not offer Dewi a woman whom she closed meanwhile', async () => {
  await offerToDewi();
  await dewi.closeCase(caseId);
  await syncInTurn(dewi, sari, dewi);
  expect(await responsibilityOn(dewi)).toEqual({ midwifeId: idOf(sari) });
});

it('does not bring back a case that was deleted as empty', async () => {
  await step(dewi, 'taken_over');
  await sari.change('case', (await sari.labour(caseId)).case, { deleted: true });
  await syncInTurn(sari, dewi);
  expect((await dewi.labour(caseId)).case.deleted).toBe(true);
});

describe('a woman whom Dewi and then Rina took over offline', () => {
  let rina;

  beforeEach(async () => {
    rina = await startPhone(clinic.api);
    await rina.enrol({ name: 'Rina', joinCode: sari.auth().credentials.facility.joinCode });
    await step(dewi, 'taken_over');
    clinic.api.clock.ahead += MINUTE;
    await step(rina, 'taken_over');
  });
  afterEach(() => rina.discard());

  it.each([
    ['Dewi', () => [dewi, rina, dewi, sari]],
    ['Rina', () => [rina, dewi, rina, sari]],
  ])("is Rina's on every phone when %s syncs first", async (_, order) => {
    await syncInTurn(...order());
    expect(await Promise.all([sari, dewi, rina].map(responsibilityOn))).toEqual(
      Array(3).fill({ midwifeId: idOf(rina) }),
    );
  });
});

describe('a woman whose midwife is removed', () => {
  beforeEach(async () => {
    await step(dewi, 'taken_over');
    await syncInTurn(dewi, sari);
    await goOffDuty(sari);
    await remove(sari, idOf(dewi));
    await sari.sync();
  });

  it('rings for the coordinator, though she had gone off duty', async () => {
    expect(await sari.ringingCaseIds()).toEqual([caseId]);
  });

  it('can be taken over', async () => {
    await step(sari, 'taken_over');
    await sari.sync();
    expect(await responsibilityOn(sari)).toEqual({ midwifeId: idOf(sari) });
  });
});

it('keeps a woman with Sari when the colleague who accepts her has been removed', async () => {
  await offerToDewi();
  await syncInTurn(sari, dewi);
  await step(dewi, 'accepted');
  await remove(sari, idOf(dewi));
  await syncInTurn(dewi, sari);
  expect((await responsibilityOn(sari)).midwifeId).toBe(idOf(sari));
});

describe('the phone of Dewi, who is off duty', () => {
  beforeEach(() => goOffDuty(dewi));

  it('stays silent after a restart', async () => {
    await dewi.restart();
    expect(await dewi.ringingCaseIds()).toEqual([]);
  });

  it('stays silent when she declines a woman', async () => {
    await offerToDewi();
    await syncInTurn(sari, dewi);
    await step(dewi, 'declined');
    expect(await dewi.ringingCaseIds()).toEqual([]);
  });

  it('rings once a colleague signs in on it too', async () => {
    await dewi.enrol({ name: 'Ani', joinCode: sari.auth().credentials.facility.joinCode });
    expect(await dewi.ringingCaseIds()).toEqual([caseId]);
  });

  it('rings again once she records', async () => {
    await dewi.observe(caseId);
    expect(await dewi.ringingCaseIds()).toEqual([caseId]);
  });

  it('rings for the whole ward once she accepts a woman', async () => {
    const other = await sari.admit();
    await offerToDewi();
    await syncInTurn(sari, dewi);
    await step(dewi, 'accepted');
    expect(await dewi.ringingCaseIds()).toContain(other.id);
  });
});

it('rings only for the midwife who goes with a woman who has left', async () => {
  await sari.save(caseId, { entity: 'referral', fields: { leftAt: toIso(sari.services.now()) } });
  await step(dewi, 'escort_started');
  await syncInTurn(sari, dewi, sari);
  expect([await sari.ringingCaseIds(), await dewi.ringingCaseIds()]).toEqual([[], [caseId]]);
});

it('does not ring again what has rung when reminders are switched off and on', async () => {
  const { reminders, now } = sari.services;
  await sari.ringingCaseIds();
  clinic.api.clock.ahead += 10 * MINUTE;
  expect(reminders.ringUntil(now())).not.toEqual([]);

  for (const remindersOn of [false, true]) {
    await sari.preferences().change({ remindersOn });
    await sari.ringingCaseIds();
  }
  expect(reminders.ringUntil(now() + MINUTE)).toEqual([]);
});
