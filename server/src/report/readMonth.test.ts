import { apiForTests } from '../../test/apiForTests';
import { birth, caseId, refer, reportAfter, timeAt } from '../../test/reportedMonth';
import { close } from '../../test/writes';

const api = apiForTests();

it.each([
  ['2026-01', 0],
  ['2026-02', 1],
])(
  'counts a case admitted on 1 February at 00:30 in Jakarta in %s %i times',
  async (month, cases) => {
    expect((await reportAfter(api, [], month)).cases).toBe(cases);
  },
);

it.each([
  ['2026-02', { cases: 1, liveBirths: 0, outcomes: { spontaneous_vaginal: 0 } }],
  ['2026-03', { cases: 0, liveBirths: 1, outcomes: { spontaneous_vaginal: 1 } }],
])('counts a case by its admission and its birth by its own date, in %s', async (month, counts) => {
  const writes = [birth({ birthAt: timeAt('00:10', '03-01') }), close(caseId)];

  expect(await reportAfter(api, writes, month)).toMatchObject(counts);
});

it('counts referrals and deaths in the month in which they happened', async () => {
  const inMarch = timeAt('08:00', '03-01');
  const writes = [
    birth({ referredAt: inMarch, diedAt: inMarch }),
    refer({ decidedAt: inMarch }),
    close(caseId, { motherCondition: 'died', diedAt: inMarch }),
  ];

  expect(await reportAfter(api, writes, '2026-03')).toMatchObject({
    births: 0,
    referrals: 1,
    newbornReferrals: 1,
    maternalDeaths: 1,
    newbornDeaths: 1,
  });
});

it('counts a woman who went home not in labour in the month of her admission', async () => {
  expect(
    (await reportAfter(api, [close(caseId, { mode: 'not_in_labour' })])).outcomes.not_in_labour,
  ).toBe(1);
});

it('gives the last six months, across a new year', async () => {
  const { trend } = await reportAfter(api, [], '2026-03');

  expect(trend.map(({ month, cases }) => `${month}: ${cases}`)).toEqual([
    '2025-10: 0',
    '2025-11: 0',
    '2025-12: 0',
    '2026-01: 0',
    '2026-02: 1',
    '2026-03: 0',
  ]);
});

it('refuses a month that does not exist', async () => {
  expect((await reportAfter(api, [], '2026-13')).code).toBe('invalid_request');
});
