import { MINUTE } from '@lahira/domain';
import { iso } from '@lahira/domain/test/labours';
import { resolveConflict } from '@db/resolveConflict';
import { sendAgain } from '@db/sendAgain';
import { syncInTurn } from './twoPhones';
import { wardAtEight } from './wrongClock';

const ward = wardAtEight();

describe('a true time stays when, by a clock half an hour fast,', () => {
  const readingOn = async (phone) => (await phone.labour(ward.caseId)).observations[0];
  const retime = async (phone, clock) =>
    phone.change('observation', await readingOn(phone), { takenAt: iso(clock) });

  async function rebootFast() {
    ward.setTime('10:00:20');
    await ward.sari.reboot(30 * MINUTE);
  }

  beforeEach(async () => {
    ward.setTime('09:00:20');
    await ward.sari.observe(ward.caseId);
    await syncInTurn(ward.sari, ward.dewi);
  });

  it('she undoes a change to it', async () => {
    await rebootFast();

    await retime(ward.sari, '09:40');
    await retime(ward.sari, '09:00:20');

    expect(await ward.timesSeenByDewi()).toEqual(['09:00']);
  });

  it('she keeps it in a conflict', async () => {
    const { sari, dewi, caseId } = ward;
    await retime(dewi, '08:55:20');
    await retime(sari, '08:50:20');
    await syncInTurn(dewi, sari);
    await rebootFast();

    const { conflicts } = await sari.labour(caseId);
    await resolveConflict(sari.session().db, conflicts[0], 'mine', sari.services.now());

    expect(await ward.timesSeenByDewi()).toEqual(['08:50']);
  });

  it('she sends it again', async () => {
    const { sari, dewi, caseId } = ward;
    await dewi.closeCase(caseId);
    await retime(sari, '08:50:20');
    await syncInTurn(dewi, sari);
    await rebootFast();

    await sari.save(caseId, {
      entity: 'reopening',
      fields: { reason: 'Wrong time', careGoesOn: false },
    });
    const labour = await sari.labour(caseId);
    await sendAgain(sari.session().db, labour.deniedWrites[0], labour, sari.services.now());

    expect(await ward.timesSeenByDewi()).toEqual(['08:50']);
  });
});
