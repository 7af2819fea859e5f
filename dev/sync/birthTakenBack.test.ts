import { MINUTE, toIso } from '@lahira/domain';
import { recordBirth } from './births';
import { syncInTurn } from './twoPhones';
import { EARLIER, LATER, twoPhonesAtBirth } from './twoPhonesAtBirth';

const { clinic, birthOn, herChoices, bothRecord, dewiKeeps } = twoPhonesAtBirth();
let sari;
let dewi;
let caseId;

beforeEach(() => {
  ({ sari, dewi, caseId } = clinic);
});

describe('a birth that one of them deletes', () => {
  beforeEach(() => bothRecord({ liveBirth: false }, {}));

  it('does not return with the next Baby born', async () => {
    await sari.change('birth', await birthOn(sari), { deleted: true });
    await recordBirth(sari, caseId, { birthAt: LATER });
    await syncInTurn(sari, dewi);

    expect(await birthOn(dewi)).toMatchObject({ birthAt: LATER, liveBirth: true, deleted: false });
  });

  it('asks her first if a colleague has added to it', async () => {
    await recordBirth(sari, caseId, { weightGrams: 2200 });
    await dewi.change('birth', await birthOn(dewi), { deleted: true });
    await syncInTurn(sari, dewi);

    expect(await herChoices()).toEqual([{ deleted: true }]);
  });

  it('comes back when the other keeps what she added', async () => {
    await sari.change('birth', await birthOn(sari), { deleted: true });
    await recordBirth(dewi, caseId, { weightGrams: 2200 });
    await syncInTurn(sari, dewi);

    await dewiKeeps('mine');

    expect(await birthOn(sari)).toMatchObject({ weightGrams: 2200, deleted: false });
  });
});

describe('a weight that she adds offline to a birth that a colleague takes back', () => {
  beforeEach(async () => {
    await recordBirth(sari, caseId, { birthAt: EARLIER });
    await syncInTurn(sari, dewi);
    await sari.change('birth', await birthOn(sari), { deleted: true });
    await recordBirth(dewi, caseId, { weightGrams: 3200 });
  });

  async function sariRecordsAgain(birthAt) {
    await recordBirth(sari, caseId, { birthAt });
    await syncInTurn(sari, dewi, sari);
  }

  const afterTheWeighing = () => toIso(Date.now() + 2 * MINUTE);

  it('does not go to a baby who is born afterwards', async () => {
    await sariRecordsAgain(afterTheWeighing());

    expect((await birthOn(sari)).weightGrams).toBeUndefined();
  });

  it('goes to that baby if she keeps it', async () => {
    await sariRecordsAgain(afterTheWeighing());

    await dewiKeeps('mine');

    expect((await birthOn(sari)).weightGrams).toBe(3200);
  });

  it('goes to a baby who had been born by then', async () => {
    await sariRecordsAgain(LATER);

    expect((await birthOn(sari)).weightGrams).toBe(3200);
  });
});

describe("when she takes back her own entry without having seen a colleague's", () => {
  beforeEach(() => bothRecord({}, {}));

  async function dewiTakesBack(name, saris, dewis) {
    await recordBirth(sari, caseId, { [name]: saris });
    await recordBirth(dewi, caseId, { [name]: dewis });
    await recordBirth(dewi, caseId, { [name]: undefined });
    await syncInTurn(sari, dewi, sari);
  }

  it("shows her the colleague's vitamin K", async () => {
    await dewiTakesBack('vitaminKAt', EARLIER, LATER);

    expect((await birthOn(dewi)).vitaminKAt).toBe(EARLIER);
  });

  it('leaves her nothing to decide', async () => {
    await dewiTakesBack('vitaminKAt', EARLIER, LATER);

    expect(await dewi.unsent()).toBe(0);
  });

  it('keeps the ventilation that both had ticked', async () => {
    await dewiTakesBack('resuscitation', ['ventilated'], ['ventilated']);

    expect((await birthOn(sari)).resuscitation).toEqual(['ventilated']);
  });
});

describe('a birth that both recorded, when one takes back her own', () => {
  const stamp = (phone) => recordBirth(phone, caseId, { birthAt: EARLIER });
  const undo = (phone, birth) => phone.change('birth', birth, { deleted: true });
  let saris;
  let dewis;

  beforeEach(async () => {
    dewis = await stamp(dewi);
    saris = await stamp(sari);
  });

  it('asks her first if she had not synced', async () => {
    await undo(dewi, dewis);
    await syncInTurn(sari, dewi);

    expect(await herChoices()).toEqual([{ deleted: true }]);
  });

  it('asks her first if hers had reached the server before the other', async () => {
    await syncInTurn(dewi, sari);
    await undo(dewi, dewis);
    await dewi.sync();

    expect(await herChoices()).toEqual([{ deleted: true }]);
  });

  it("stays as the colleague's", async () => {
    await undo(dewi, dewis);
    await syncInTurn(sari, dewi, sari);

    expect(await birthOn(sari)).toMatchObject({ recordedBy: saris.recordedBy, deleted: false });
  });

  it('goes once both have taken it back', async () => {
    await syncInTurn(sari, dewi);
    await undo(dewi, dewis);
    await undo(sari, saris);
    await syncInTurn(dewi, sari);

    expect((await birthOn(sari)).deleted).toBe(true);
  });
});
