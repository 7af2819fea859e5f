import { apiForTests } from '../../test/apiForTests';
import { newColleague } from '../../test/callers';
import { caseId, closing, facilityWith, timeAt } from '../../test/reportedMonth';
import { observe } from '../../test/writes';

const api = apiForTests();
const onAdmission = observe(caseId, { takenAt: timeAt('00:30') });

it('leaves out a case that is still active', async () => {
  const { report } = await facilityWith(api, [onAdmission]);

  expect((await report()).quality.checksOnTime.outOf).toBe(0);
});

it('takes in a reading that arrives after the closing', async () => {
  const { sari, report } = await facilityWith(api, [closing()]);
  await (await newColleague(api, sari)).push(onAdmission);

  expect((await report()).quality.checksOnTime.done).toBe(1);
});

it('is the same for the month, its trend, its only midwife and her only case', async () => {
  const { sari, report, cases } = await facilityWith(api, [onAdmission, closing()]);

  const { quality, trend, midwives } = await report();
  const listed = await cases(`tag=checksOnTime&midwifeId=${sari.user.id}`);

  expect([
    quality.checksOnTime,
    trend[5].checksOnTime,
    midwives[0].quality.checksOnTime,
    listed.cases[0].figure,
  ]).toEqual(Array(4).fill({ done: 1, outOf: 15 }));
});
