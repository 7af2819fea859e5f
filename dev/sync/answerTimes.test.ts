import { assessLabour, HOUR } from '@lahira/domain';
import { backUp, labourOnServer, mark } from './backUp';
import { syncInTurn } from './twoPhones';
import { clockOf, wardAtEight } from './wrongClock';

const ward = wardAtEight();

async function tickBleeding() {
  const labour = await ward.sari.labour(ward.caseId);
  await ward.sari.change('case', labour.case, { riskFactors: ['bleeding'] });
}

function riskTimeIn(labour) {
  const [risk] = assessLabour(labour, ward.dewi.services.now()).warnings;
  return clockOf(risk.first.at);
}

describe('a risk that she ticks two hours after the admission', () => {
  beforeEach(() => {
    ward.setTime('10:00');
  });

  it('has that time on her phone before it syncs', async () => {
    await tickBleeding();

    expect(riskTimeIn(await ward.sari.labour(ward.caseId))).toBe('10:00');
  });

  it("has that time on a colleague's phone after a later sync", async () => {
    await tickBleeding();
    ward.setTime('11:00');

    await syncInTurn(ward.sari, ward.dewi);

    expect(riskTimeIn(await ward.dewi.labour(ward.caseId))).toBe('10:00');
  });

  it('has that time although her clock was wrong', async () => {
    await ward.sari.reboot(3 * HOUR);
    await tickBleeding();

    await ward.sari.sync();

    expect(riskTimeIn(await ward.sari.labour(ward.caseId))).toBe('10:00');
  });

  it('has that time again after a restore lost the edit', async () => {
    const restore = await backUp(ward.api);
    await tickBleeding();
    await ward.sari.sync();
    await restore();
    await mark(ward.api);

    await ward.sari.sync();

    expect(riskTimeIn(await labourOnServer(ward.api, ward.caseId))).toBe('10:00');
  });
});
