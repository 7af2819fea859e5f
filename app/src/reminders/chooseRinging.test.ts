import {
  at,
  birth,
  bp,
  caseAdmitted,
  changed,
  handover,
  iso,
  referral,
} from '@lahira/domain/test/labours';
import { markOffDuty } from '@db/offDuty';
import { shareLabourReads } from '@db/shareLabourReads';
import { emptyDatabase, pullInto, SARI } from '../../test/oldSqlite';
import { chooseRinging } from './chooseRinging';
import { createWatchedCases } from './createWatchedCases';

const DEWI = { id: 'dewi', name: 'Dewi', role: 'midwife', removed: false };

describe('once Dewi has left with the mother, and without the baby', () => {
  let shared;

  beforeEach(async () => {
    shared = shareLabourReads(await emptyDatabase());
    await pullInto(
      shared.db,
      [
        caseAdmitted('08:00'),
        birth('09:00', { apgar5: 5, recordedBy: 'rina' }),
        referral('09:10', { leftAt: iso('09:20') }),
        handover('09:15', DEWI.id, 'escort_started'),
        changed(bp('09:10', 80, 50), { recordedBy: 'rina' }),
      ],
      { members: [{ ...SARI, removed: false }, DEWI] },
    );
  });

  async function ringingFor({ id }) {
    const watched = await createWatchedCases(shared, () => at('09:45')).read();
    const [only] = await chooseRinging(shared.db, [id], watched);
    return only;
  }

  it("the ward is reminded of the baby's checks alone", async () => {
    expect((await ringingFor(SARI)).due).toMatchObject([{ type: 'baby_check' }]);
  });

  it("the ward hears of the baby's urgent warnings alone", async () => {
    expect((await ringingFor(SARI)).colleagueWarnings).toMatchObject([{ ruleCode: 'apgar_low' }]);
  });

  it("Dewi is reminded of the mother's checks alone once Sari has taken over", async () => {
    await pullInto(shared.db, [handover('09:25', SARI.id, 'taken_over')]);
    const types = (await ringingFor(DEWI)).due.map(({ type }) => type);

    expect(types).toContain('bp');
    expect(types).not.toContain('baby_check');
  });

  it('a midwife who is off duty is reminded of nothing', async () => {
    await shared.db.batch([markOffDuty(SARI.id)]);

    expect((await ringingFor(SARI)).due).toEqual([]);
  });
});
