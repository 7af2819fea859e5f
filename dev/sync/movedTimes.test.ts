import { acknowledgedFindings, birthId, HOUR, MINUTE, toIso } from '@lahira/domain';
import { iso } from '@lahira/domain/test/labours';
import { syncInTurn } from './twoPhones';
import { clockOf, wardAtEight } from './wrongClock';

const ward = wardAtEight();

const observeAt = (takenAt) =>
  ward.sari.save(ward.caseId, {
    entity: 'observation',
    fields: { type: 'fhr', valueNum: 140, takenAt },
  });
const closeWithDeathAt = (diedAt, caseId = ward.caseId) =>
  ward.sari.save(caseId, {
    entity: 'outcome',
    fields: { mode: 'died_undelivered', motherCondition: 'died', deathCause: 'Eklampsia', diedAt },
  });

describe('after a reboot at 10:00 with no signal and a clock three hours fast, a sync', () => {
  beforeEach(async () => {
    ward.setTime('10:00:20');
    await ward.sari.reboot(3 * HOUR);
  });

  it.each([
    ['medication', 'givenAt', { kind: 'other', name: 'RL' }, (labour) => labour.medications[0]],
    ['note', 'notedAt', { text: 'Miring kiri' }, (labour) => labour.notes[0]],
    ['deliveryNotes', 'placentaAt', {}, (labour) => labour.deliveryNotes],
    ['referral', 'decidedAt', {}, (labour) => labour.referral],
  ])('moves %s.%s', async (entity, field, fields, recordIn) => {
    await ward.stamp(ward.sari, entity, field, fields);

    expect(clockOf(recordIn(await ward.seenByDewi())[field])).toBe('10:00');
  });

  it('moves a birth', async () => {
    const { sari, caseId } = ward;
    const fields = { birthAt: toIso(sari.services.now()) };
    await sari.save(caseId, { entity: 'birth', id: birthId(caseId, 1), fields });

    expect(clockOf((await ward.seenByDewi()).births[0].birthAt)).toBe('10:00');
  });

  it('moves an admission', async () => {
    const { id } = await ward.sari.admit();

    expect(clockOf((await ward.seenByDewi(id)).case.admittedAt)).toBe('10:00');
  });

  it('moves a closing', async () => {
    await ward.sari.closeCase(ward.caseId);

    expect(clockOf((await ward.seenByDewi()).case.closedAt)).toBe('10:00');
  });

  it('moves "10 minutes ago"', async () => {
    await observeAt(toIso(ward.sari.services.now() - 10 * MINUTE));

    expect(await ward.timesSeenByDewi()).toEqual(['09:50']);
  });

  it('leaves a time that she picked', async () => {
    await observeAt(iso('09:30'));

    expect(await ward.timesSeenByDewi()).toEqual(['09:30']);
  });

  it('moves a time that she picked, if it had not yet come', async () => {
    await closeWithDeathAt(iso('12:50'));

    expect(clockOf((await ward.seenByDewi()).outcome.diedAt)).toBe('09:50');
  });

  it('moves a reading once, though the reply is lost and the app restarts', async () => {
    const { sari, caseId } = ward;
    await sari.observe(caseId);
    sari.link.inFlight = async () => Object.assign(sari.link, { signal: 'loses replies' });
    await sari.sync();
    sari.link.signal = 'good';
    await sari.restart();

    expect(await ward.timesSeenByDewi()).toEqual(['10:00']);
  });

  it('moves a reading from before a second reboot', async () => {
    await ward.sari.observe(ward.caseId);
    ward.setTime('11:00');
    await ward.sari.reboot();

    expect(await ward.timesSeenByDewi()).toEqual(['10:00']);
  });

  it('overrules a wrong answer from her', async () => {
    await ward.sari.observe(ward.caseId);
    ward.sari.services.clock.answer(Date.parse(iso('11:00')));

    expect(await ward.timesSeenByDewi()).toEqual(['10:00']);
  });

  it('overrules a wrong answer that has moved a time that she picked', async () => {
    await closeWithDeathAt(iso('12:50'));
    ward.sari.link.signal = 'none';
    ward.sari.services.clock.answer(Date.parse(iso('09:00:20')));
    await ward.sari.sync();
    ward.sari.link.signal = 'good';

    expect(clockOf((await ward.seenByDewi()).outcome.diedAt)).toBe('09:50');
  });

  it('keeps a warning acknowledged', async () => {
    const { sari, dewi, caseId } = ward;
    await sari.observe(caseId, 80);
    const [warning] = (await ward.assessedOn(sari)).warnings;
    await ward.stamp(sari, 'acknowledgement', 'acknowledgedAt', acknowledgedFindings(warning, []));

    await syncInTurn(sari, dewi);

    expect((await ward.assessedOn(dewi)).warnings).toMatchObject([
      { state: 'acknowledged', acknowledgement: { acknowledgedAt: iso('10:00:20') } },
    ]);
  });
});

it('leaves an unsent reading from before the clock went wrong', async () => {
  const { sari, caseId } = ward;
  ward.setTime('12:00');
  await sari.observe(caseId);
  ward.setTime('13:00');
  await sari.reboot(3 * HOUR);
  await sari.observe(caseId);

  expect(await ward.timesSeenByDewi()).toEqual(['12:00', '13:00']);
});

describe('after an admission at 12:00 by a clock three hours slow, a sync', () => {
  let caseId;

  beforeEach(async () => {
    ward.setTime('12:00:20');
    await ward.sari.reboot(-3 * HOUR);
    caseId = (await ward.sari.admit()).id;
    ward.setTime('13:00:20');
  });

  it('moves a time that she picked, if it would lie before the admission', async () => {
    await closeWithDeathAt(iso('09:50'), caseId);

    expect(clockOf((await ward.seenByDewi(caseId)).outcome.diedAt)).toBe('12:50');
  });

  it('leaves a birth that she dated before the arrival', async () => {
    const fields = { birthAt: iso('08:30') };
    await ward.sari.save(caseId, { entity: 'birth', id: birthId(caseId, 1), fields });

    expect(clockOf((await ward.seenByDewi(caseId)).births[0].birthAt)).toBe('08:30');
  });
});
