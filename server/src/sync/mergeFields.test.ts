import { MINUTE, toIso, USUAL_ANSWERS } from '@lahira/domain';
import { apiForTests } from '../../test/apiForTests';
import { newColleague, newCoordinator, signIn } from '../../test/callers';
import { admit, create, edit, observe } from '../../test/writes';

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

const stored = async (list, { id }) =>
  (await sari.pullAll())[list].find((record) => record.id === id);

describe.each([
  ['with the list that she started from', { base: { riskFactors: ['bleeding'] } }],
  ['from version 1', {}],
])('a tick %s', (_, envelope) => {
  it("does not untick a colleague's", async () => {
    await sari.push(edit(newCase, { riskFactors: ['previous_caesarean', 'bleeding'] }, envelope));
    await dewi.push(edit(newCase, { riskFactors: ['bleeding', 'severe_anaemia'] }, envelope));

    expect((await stored('cases', newCase)).riskFactors).toEqual([
      'previous_caesarean',
      'bleeding',
      'severe_anaemia',
    ]);
  });

  it('can be taken off', async () => {
    await dewi.push(edit(newCase, { riskFactors: ['infection'] }, envelope));

    expect((await stored('cases', newCase)).riskFactors).toEqual(['infection']);
  });
});

it('does not put back a tick that a colleague took off', async () => {
  const envelope = { base: { riskFactors: ['bleeding'] } };
  await sari.push(edit(newCase, { riskFactors: [] }, envelope));
  await dewi.push(edit(newCase, { riskFactors: ['bleeding', 'infection'] }, envelope));

  expect((await stored('cases', newCase)).riskFactors).toEqual(['infection']);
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

  expect(await stored('cases', newCase)).toMatchObject({ bed: '4', deleted: false });
});

describe('two midwives who refer her before they sync', () => {
  const FIRST = { suggestedDecidedAt: toIso(Date.now() - 600_000), suggestedReason: 'Fit' };
  const SECOND = { suggestedDecidedAt: toIso(Date.now() - 60_000), suggestedReason: 'Fever' };
  const refer = (decision) =>
    create(
      'referral',
      { caseId, ...decision },
      { base: {}, editedAt: decision.suggestedDecidedAt },
    );

  it('leave the first decision when it arrives first', async () => {
    await sari.push(refer(FIRST));
    await dewi.push(refer(SECOND));

    expect(await stored('referrals', newCase)).toMatchObject(FIRST);
  });

  it('leave the first decision when it arrives last', async () => {
    await dewi.push(refer(SECOND));
    await sari.push(refer(FIRST));

    expect(await stored('referrals', newCase)).toMatchObject(FIRST);
  });

  it('can still move a decision that they have seen', async () => {
    const referral = refer(FIRST);
    await sari.push(referral);

    await dewi.push(edit(referral, SECOND, { base: FIRST }));

    expect(await stored('referrals', newCase)).toMatchObject(SECOND);
  });
});

const minutesAgo = (minutes) => toIso(Date.now() - minutes * MINUTE);
const EARLIER = minutesAgo(10);
const LATER = minutesAgo(5);

describe('twins whom two midwives find before they sync', () => {
  const findTwins = (time) =>
    edit(newCase, { fetusCount: 2, twinsFoundAt: time }, { base: {}, editedAt: time });

  it.each([
    ['first', EARLIER, LATER],
    ['last', LATER, EARLIER],
  ])('keep the earlier time, if it arrives %s', async (_, dewis, saris) => {
    await dewi.push(findTwins(dewis));
    await sari.push(findTwins(saris));

    expect((await stored('cases', newCase)).twinsFoundAt).toBe(EARLIER);
  });
});

describe('a departure that two midwives record before they sync', () => {
  const leave = (time) =>
    create('referral', { caseId, leftAt: time }, { base: {}, editedAt: time });
  const departure = async () => (await stored('referrals', newCase)).leftAt;

  it.each([
    ['first', EARLIER, LATER],
    ['last', LATER, EARLIER],
  ])('keeps the earlier time, if it arrives %s', async (_, dewis, saris) => {
    await dewi.push(leave(dewis));
    await sari.push(leave(saris));

    expect(await departure()).toBe(EARLIER);
  });

  it("keeps a colleague's time when she undoes her own", async () => {
    const undo = edit(
      leave(LATER),
      { leftAt: null },
      { baseVersion: 0, base: { leftAt: LATER }, editedAt: LATER },
    );
    await dewi.push(leave(EARLIER));
    await sari.push(leave(LATER), undo);

    expect(await departure()).toBe(EARLIER);
  });

  it('takes a later time from a midwife who has seen the first', async () => {
    await dewi.push(leave(EARLIER));
    await sari.push(
      edit(leave(EARLIER), { leftAt: LATER }, { base: { leftAt: EARLIER }, editedAt: LATER }),
    );

    expect(await departure()).toBe(LATER);
  });
});

describe('delivery notes from two midwives who have not synced', () => {
  const answer = (editedAt, fields) =>
    create('deliveryNotes', { caseId, ...fields }, { base: {}, editedAt });
  const tapPlacenta = (time) => answer(time, { placentaAt: time });
  const tapPlacentaAndUndo = (time) => [
    tapPlacenta(time),
    edit(
      tapPlacenta(time),
      { placentaAt: null },
      { baseVersion: 0, base: { placentaAt: time }, editedAt: time },
    ),
  ];
  const notes = () => stored('deliveryNotes', newCase);

  it.each([
    ['first', EARLIER, LATER],
    ['last', LATER, EARLIER],
  ])('keep the earlier time of the placenta when it arrives %s', async (_, first, last) => {
    await dewi.push(tapPlacenta(first));
    await sari.push(tapPlacenta(last));

    expect((await notes()).placentaAt).toBe(EARLIER);
  });

  it.each([
    ['first', EARLIER, LATER],
    ['last', LATER, EARLIER],
  ])('pass over a placenta from before the birth when it arrives %s', async (_, first, last) => {
    await dewi.push(create('birth', { caseId, birthAt: minutesAgo(7) }), tapPlacenta(first));
    await sari.push(tapPlacenta(last));

    expect((await notes()).placentaAt).toBe(LATER);
  });

  it("bring back a colleague's placenta when she undoes her earlier one", async () => {
    await dewi.push(tapPlacenta(LATER));
    await sari.push(...tapPlacentaAndUndo(EARLIER));

    expect((await notes()).placentaAt).toBe(LATER);
  });

  it("keep a colleague's placenta when she undoes her own", async () => {
    await dewi.push(tapPlacenta(EARLIER));
    await sari.push(...tapPlacentaAndUndo(LATER));

    expect((await notes()).placentaAt).toBe(EARLIER);
  });

  it("take a colleague's placenta that arrives after she undid her own", async () => {
    await sari.push(...tapPlacentaAndUndo(LATER));
    await dewi.push(tapPlacenta(EARLIER));

    expect((await notes()).placentaAt).toBe(EARLIER);
  });

  it("keep a colleague's correction of the answer that she takes back", async () => {
    const hers = answer(EARLIER, { tearDegree: '1' });
    const base = { tearDegree: '1' };
    await sari.push(hers);
    await dewi.push(edit(hers, { tearDegree: '3' }, { base, editedAt: LATER }));
    await sari.push(edit(hers, { tearDegree: null }, { base }));

    expect((await notes()).tearDegree).toBe('3');
  });

  it('lose a placenta that only she recorded when she undoes it', async () => {
    await sari.push(...tapPlacentaAndUndo(LATER));

    expect((await notes()).placentaAt).toBeUndefined();
  });

  it("keep a colleague's findings against the answers of a normal birth", async () => {
    const findings = { tearDegree: '3', placentaComplete: false };
    await dewi.push(answer(EARLIER, findings));
    await sari.push(answer(LATER, USUAL_ANSWERS));

    expect(await notes()).toMatchObject({ ...USUAL_ANSWERS, ...findings });
  });

  it('take findings that arrive after the answers of a normal birth', async () => {
    await sari.push(answer(LATER, USUAL_ANSWERS));
    await dewi.push(answer(EARLIER, { tearDegree: '3' }));

    expect((await notes()).tearDegree).toBe('3');
  });

  it('keep the newer of two findings', async () => {
    await sari.push(answer(LATER, { tearDegree: '2' }));
    await dewi.push(answer(EARLIER, { tearDegree: '1' }));

    expect((await notes()).tearDegree).toBe('2');
  });

  it('let her correct a finding that she has seen', async () => {
    const finding = answer(EARLIER, { tearDegree: '3' });
    await dewi.push(finding);
    await sari.push(edit(finding, { tearDegree: '0' }, { base: { tearDegree: '3' } }));

    expect((await notes()).tearDegree).toBe('0');
  });
});
