import { HOUR } from '@lahira/domain';
import { iso } from '@lahira/domain/test/labours';
import { colleagueWarningsOf } from '@reminders/colleagueWarningsOf';
import { recordBirth } from './births';
import { syncInTurn } from './twoPhones';
import { wardAtEight } from './wrongClock';

const ward = wardAtEight();

const syncBoth = () => syncInTurn(ward.sari, ward.dewi, ward.sari);
const saveBirth = (phone, fields) => recordBirth(phone, ward.caseId, fields);

async function editAdmission(phone, changes) {
  await phone.change('case', (await phone.labour(ward.caseId)).case, changes);
}

async function alarmsOn(phone) {
  const labour = await phone.labour(ward.caseId);
  const { warnings } = await ward.assessedOn(phone);
  const ringing = colleagueWarningsOf(labour, warnings, [phone.session().user.id]);
  return ringing.map(({ ruleCode }) => ruleCode);
}

const alarms = async () => ({ sari: await alarmsOn(ward.sari), dewi: await alarmsOn(ward.dewi) });

it('rings Dewi for a risk that Sari ticked, although Dewi then changes the bed', async () => {
  await editAdmission(ward.sari, { riskFactors: ['bleeding'] });
  ward.setTime('08:05');
  await editAdmission(ward.dewi, { bed: '4' });

  await syncBoth();

  expect(await alarms()).toEqual({ sari: [], dewi: ['admission_risk'] });
});

it("rings Dewi for Sari's Apgar score while their times of birth are in conflict", async () => {
  ward.setTime('08:15');
  await saveBirth(ward.sari, { birthAt: iso('08:07'), apgar5: 6 });
  await saveBirth(ward.dewi, { birthAt: iso('08:06') });

  await syncBoth();

  expect(await alarms()).toEqual({ sari: [], dewi: ['apgar_low'] });
});

describe('after a birth that Sari recorded, of a woman whom she admitted', () => {
  beforeEach(async () => {
    await saveBirth(ward.sari, { birthAt: iso('08:00') });
    await syncBoth();
    ward.setTime('08:10');
  });

  it.each([
    [{ apgar1: 4 }, 'apgar_low'],
    [{ apgar5: 6 }, 'apgar_low'],
    [{ weightGrams: 1400 }, 'baby_small'],
  ])("Sari's %j rings Dewi, who then records vitamin K1", async (answer, ruleCode) => {
    await saveBirth(ward.sari, answer);
    ward.setTime('08:15');
    await saveBirth(ward.dewi, { vitaminKAt: iso('08:15') });

    await syncBoth();

    expect(await alarms()).toEqual({ sari: [], dewi: [ruleCode] });
  });

  it.each([
    [{ tearDegree: '3' }, 'tear_severe'],
    [{ placentaComplete: false }, 'placenta_incomplete'],
  ])("Dewi's %j rings Sari", async (fields, ruleCode) => {
    await ward.dewi.save(ward.caseId, { entity: 'deliveryNotes', fields });

    await syncBoth();

    expect(await alarms()).toEqual({ sari: [ruleCode], dewi: [] });
  });

  it("Dewi's correction of the gestation to 30 weeks rings Sari", async () => {
    await editAdmission(ward.dewi, { gestationWeeks: 30 });

    await syncBoth();

    expect(await alarms()).toEqual({ sari: ['baby_small'], dewi: [] });
  });

  it("Dewi's Apgar score does not ring her before it syncs", async () => {
    await saveBirth(ward.dewi, { apgar5: 6 });

    expect(await alarmsOn(ward.dewi)).toEqual([]);
  });

  it("Dewi's Apgar score does not ring her while it is in conflict", async () => {
    await saveBirth(ward.sari, { apgar5: 8 });
    await saveBirth(ward.dewi, { apgar5: 6 });

    await syncBoth();

    expect(await alarmsOn(ward.dewi)).toEqual([]);
  });

  it("Dewi's Apgar score rings Sari although Dewi's clock was wrong", async () => {
    await ward.dewi.reboot(3 * HOUR);
    await saveBirth(ward.dewi, { apgar5: 6 });

    await syncBoth();

    expect(await alarms()).toEqual({ sari: ['apgar_low'], dewi: [] });
  });
});

it("a birth at 30 weeks rings Sari, who gave that gestation before Dewi's record of it", async () => {
  await editAdmission(ward.sari, { gestationWeeks: 30 });
  await syncBoth();
  ward.setTime('08:10');
  await saveBirth(ward.dewi, { birthAt: iso('08:10') });

  await syncBoth();

  expect(await alarms()).toEqual({ sari: ['baby_small'], dewi: [] });
});
