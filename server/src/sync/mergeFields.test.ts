import { toIso } from '@lahira/domain';
import { apiForTests } from '../../test/apiForTests';
import { newColleague, newCoordinator, signIn, storedCopy } from '../../test/callers';
import { admit, create, edit, minutesAgo, observe } from '../../test/writes';

const api = apiForTests();
let sari;
let dewi;
let newCase;
let caseId;

beforeAll(async () => {
  sari = await newCoordinator(api);
  dewi = await newColleague(api, sari);
});

beforeEach(async () => {
  newCase = admit({ riskFactors: ['bleeding'] });
  caseId = newCase.id;
  await sari.push(newCase);
});

describe.each([
  ['with the list that she started from', { base: { riskFactors: ['bleeding'] } }],
  ['from version 1', {}],
])('a tick %s', (_, envelope) => {
  it("does not untick a colleague's", async () => {
    await sari.push(edit(newCase, { riskFactors: ['previous_caesarean', 'bleeding'] }, envelope));
    await dewi.push(edit(newCase, { riskFactors: ['bleeding', 'severe_anaemia'] }, envelope));

    expect((await storedCopy(sari, 'cases', newCase)).riskFactors).toEqual([
      'previous_caesarean',
      'bleeding',
      'severe_anaemia',
    ]);
  });

  it('can be taken off', async () => {
    await dewi.push(edit(newCase, { riskFactors: ['infection'] }, envelope));

    expect((await storedCopy(sari, 'cases', newCase)).riskFactors).toEqual(['infection']);
  });
});

it('does not put back a tick that a colleague took off', async () => {
  const envelope = { base: { riskFactors: ['bleeding'] } };
  await sari.push(edit(newCase, { riskFactors: [] }, envelope));
  await dewi.push(edit(newCase, { riskFactors: ['bleeding', 'infection'] }, envelope));

  expect((await storedCopy(sari, 'cases', newCase)).riskFactors).toEqual(['infection']);
});

describe('a reading that was corrected to 150', () => {
  let reading;

  beforeEach(async () => {
    reading = observe(caseId);
    await sari.push(reading, edit(reading, { valueNum: 150 }));
  });

  it("is not in conflict with a colleague's 150", async () => {
    expect(await dewi.push(edit(reading, { valueNum: 150 }))).toMatchObject([
      { status: 'ok', version: 2 },
    ]);
  });

  it('takes her next correction from a new session', async () => {
    const newSession = await signIn(api, sari.email);
    const base = { ...reading.fields, valueNum: 150 };

    expect(await newSession.push(edit(reading, { valueNum: 155 }, { base }))).toMatchObject([
      { status: 'ok' },
    ]);
  });
});

it('holds one birth for each baby', async () => {
  const birth = () => create('birth', { caseId, birthAt: toIso(Date.now()) });

  expect(await sari.push(birth(), birth())).toMatchObject([{ status: 'ok' }, { status: 'denied' }]);
});

it('brings a deleted case back for an admission edit', async () => {
  await sari.push(edit(newCase, { deleted: true }));
  await dewi.push(edit(newCase, { bed: '4' }));

  expect(await storedCopy(sari, 'cases', newCase)).toMatchObject({ bed: '4', deleted: false });
});

describe('two midwives who refer her before they sync', () => {
  const FIRST = { suggestedDecidedAt: minutesAgo(10), suggestedReason: 'Fit' };
  const SECOND = { suggestedDecidedAt: minutesAgo(1), suggestedReason: 'Fever' };
  const refer = (decision) =>
    create(
      'referral',
      { caseId, ...decision },
      { base: {}, editedAt: decision.suggestedDecidedAt },
    );

  it('leave the first decision when it arrives first', async () => {
    await sari.push(refer(FIRST));
    await dewi.push(refer(SECOND));

    expect(await storedCopy(sari, 'referrals', newCase)).toMatchObject(FIRST);
  });

  it('leave the first decision when it arrives last', async () => {
    await dewi.push(refer(SECOND));
    await sari.push(refer(FIRST));

    expect(await storedCopy(sari, 'referrals', newCase)).toMatchObject(FIRST);
  });

  it('can still move a decision that they have seen', async () => {
    const referral = refer(FIRST);
    await sari.push(referral);

    await dewi.push(edit(referral, SECOND, { base: FIRST }));

    expect(await storedCopy(sari, 'referrals', newCase)).toMatchObject(SECOND);
  });
});
