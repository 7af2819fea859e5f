import { USUAL_ANSWERS } from '@lahira/domain';
import { apiForTests } from '../../test/apiForTests';
import { newColleague, newCoordinator, storedCopy } from '../../test/callers';
import { admit, create, edit, minutesAgo } from '../../test/writes';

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
  newCase = admit();
  caseId = newCase.id;
  await sari.push(newCase);
});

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

    expect((await storedCopy(sari, 'cases', newCase)).twinsFoundAt).toBe(EARLIER);
  });
});

describe('a departure that two midwives record before they sync', () => {
  const leave = (time) =>
    create('referral', { caseId, leftAt: time }, { base: {}, editedAt: time });
  const departure = async () => (await storedCopy(sari, 'referrals', newCase)).leftAt;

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
  const notes = () => storedCopy(sari, 'deliveryNotes', newCase);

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
