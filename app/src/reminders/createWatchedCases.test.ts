import { acknowledgement, at, birth, caseAdmitted, labourWith } from '@lahira/domain/test/labours';
import { shareLabourReads } from '@db/shareLabourReads';
import { emptyDatabase, pullInto } from '../../test/oldSqlite';
import { createWatchedCases } from './createWatchedCases';

describe('a retained placenta that was acknowledged at 09:35', () => {
  const seen = acknowledgement('09:35', 'placenta_retained', labourWith(birth('09:00')));

  async function deadlinesWithBirthAt(clock) {
    const shared = shareLabourReads(await emptyDatabase());
    await pullInto(shared.db, [caseAdmitted('08:00'), birth(clock), seen]);
    const [only] = await createWatchedCases(shared, () => at('10:00')).read();
    return only.deadlines;
  }

  it('stays answered when the time of birth is corrected', async () => {
    expect(await deadlinesWithBirthAt('08:57')).toEqual([]);
  });

  it('is not answered if the corrected time puts its deadline after that', async () => {
    expect(await deadlinesWithBirthAt('09:20')).toMatchObject([{ ruleCode: 'placenta_retained' }]);
  });
});
