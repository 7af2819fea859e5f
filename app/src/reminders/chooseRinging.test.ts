import {
  at,
  babyCheck,
  birth,
  bp,
  byDewi,
  caseAdmitted,
  changed,
  iso,
  referral,
} from '@lahira/domain/test/labours';
import { markOffDuty } from '@db/offDuty';
import { shareLabourReads } from '@db/shareLabourReads';
import { emptyDatabase, pullInto, SARI } from '../../test/oldSqlite';
import { chooseRinging } from './chooseRinging';
import { createWatchedCases } from './createWatchedCases';

describe('a midwife who checks a baby whose mother has left', () => {
  let shared;

  beforeEach(async () => {
    shared = shareLabourReads(await emptyDatabase());
    await pullInto(shared.db, [
      caseAdmitted('08:00'),
      birth('09:00'),
      referral('09:10', { leftAt: iso('09:20') }),
      changed(babyCheck('09:30', 'well'), { recordedBy: SARI.id }),
      byDewi(bp('09:35', 80, 50)),
      byDewi(babyCheck('09:40', 'blue')),
    ]);
  });

  async function ringing() {
    const watched = await createWatchedCases(shared, () => at('09:45')).read();
    const [only] = await chooseRinging(shared.db, [SARI.id], watched);
    return only;
  }

  it("is reminded of the baby's checks alone", async () => {
    expect((await ringing()).due).toMatchObject([{ type: 'baby_check' }]);
  });

  it("hears of the baby's urgent warnings alone", async () => {
    expect((await ringing()).colleagueWarnings).toMatchObject([{ ruleCode: 'baby_danger' }]);
  });

  it('is reminded of nothing once she is off duty', async () => {
    await shared.db.batch([markOffDuty(SARI.id)]);

    expect((await ringing()).due).toEqual([]);
  });
});
