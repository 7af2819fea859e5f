import { HOUR } from '@lahira/domain';
import { iso } from '@lahira/domain/test/labours';
import { canMoveBack, readMovedEntries } from '@db/movedTimes';
import { confirmMovedTimes } from '@session/confirmMovedTimes';
import { wardAtEight } from './wrongClock';

const ward = wardAtEight();

async function moveAllBack() {
  const shown = await ward.movedOn(ward.sari);
  await confirmMovedTimes(ward.sari.session(), shown, shown);
}

describe('a phone whose sync has moved a reading and a note from 13:00 to 10:00', () => {
  beforeEach(async () => {
    ward.setTime('10:00:20');
    await ward.sari.reboot(3 * HOUR);
    await ward.sari.observe(ward.caseId);
    await ward.stamp(ward.sari, 'note', 'notedAt', { text: 'Miring kiri' });
    await ward.sari.sync();
  });

  it('still shows them after a restart', async () => {
    await ward.sari.restart();

    const move = { stampedAt: iso('13:00:20'), movedTo: iso('10:00:20') };
    expect(await ward.movedOn(ward.sari)).toMatchObject([move, move]);
  });

  it('shows them no more once she has agreed', async () => {
    await confirmMovedTimes(ward.sari.session(), await ward.movedOn(ward.sari), []);

    expect(await ward.movedOn(ward.sari)).toEqual([]);
  });

  it("lets her keep the reading's old time", async () => {
    await moveAllBack();

    expect(await ward.timesSeenByDewi()).toEqual(['13:00']);
  });

  it("lets her keep the note's old time", async () => {
    await moveAllBack();

    const standing = (await ward.seenByDewi()).notes.filter(({ deleted }) => !deleted);
    expect(standing).toMatchObject([{ text: 'Miring kiri', notedAt: iso('13:00:20') }]);
  });

  it('does not offer a colleague to move her note back, which would double it', async () => {
    const moved = await readMovedEntries(ward.sari.session().db, ward.dewi.session().user.id);

    expect(canMoveBack(moved.find(({ entity }) => entity === 'note'))).toBe(false);
  });
});
