import { acknowledgedFindings, assembleLabour, assessLabour, toIso } from '@lahira/domain';
import { sql } from 'kysely';
import { apiForTests } from '../../test/apiForTests';
import { newColleague, newCoordinator } from '../../test/callers';
import { admit, close, create, edit, observe } from '../../test/writes';

const api = apiForTests();
const newCase = admit({ admittedAt: '2026-01-07T01:00:00Z' });
const slow = observe(newCase.id, { valueNum: 95, takenAt: '2026-01-07T03:00:00Z' });
let sari;

beforeEach(async () => {
  sari = await newCoordinator(api);
  await sari.push(newCase, slow);
});

it('stores the warning that a push opens', async () => {
  expect((await sari.pull()).warnings).toMatchObject([
    {
      caseId: newCase.id,
      ruleCode: 'fhr_abnormal',
      sourceId: slow.id,
      triggeredAt: '2026-01-07T03:00:00.000Z',
      state: 'open',
      urgent: true,
    },
  ]);
});

it('resolves that same warning', async () => {
  await sari.push(observe(newCase.id, { takenAt: '2026-01-07T03:15:00Z' }));

  expect((await sari.pull()).warnings).toMatchObject([{ state: 'resolved', version: 2 }]);
});

it('marks a warning deleted when a correction removes it', async () => {
  await sari.push(edit(slow, { valueNum: 135 }));

  expect((await sari.pull()).warnings).toMatchObject([{ deleted: true }]);
});

it('does not send an unchanged warning again', async () => {
  const { cursor } = await sari.pull();
  await sari.push(observe(newCase.id, { type: 'pulse', valueNum: 80 }));

  expect((await sari.pull(cursor)).warnings).toBeUndefined();
});

it('says who acknowledged a warning, and her note', async () => {
  const { cases, observations } = await sari.pull();
  const labour = assembleLabour([
    { entity: 'case', record: cases[0] },
    { entity: 'observation', record: observations[0] },
  ]);
  const seen = acknowledgedFindings(assessLabour(labour, Date.now()).warnings[0], []);

  await sari.push(
    create('acknowledgement', {
      ...seen,
      caseId: newCase.id,
      note: 'Miring kiri',
      acknowledgedAt: toIso(Date.now()),
    }),
  );

  expect((await sari.pull()).warnings).toMatchObject([
    { state: 'acknowledged', ackBy: sari.user.id, ackNote: 'Miring kiri' },
  ]);
});

it('sets the start of the active phase on the case', async () => {
  await sari.push(
    observe(newCase.id, { type: 'dilation', valueNum: 5, takenAt: '2026-01-07T04:00:00Z' }),
  );

  expect((await sari.pull()).cases).toMatchObject([
    { activePhaseStart: '2026-01-07T04:00:00.000Z', alertStartDilation: 5 },
  ]);
});

it('gives the warning a sentence as its message', async () => {
  expect((await sari.pull()).warnings[0].message).toBe('The fetal heart rate was abnormal (95).');
});

describe('a closed case', () => {
  /** As if it had been closed under rules that did not call this reading urgent. */
  async function closeUnderMilderRules() {
    await sari.push(close(newCase.id));
    await sql`update records set record = jsonb_set(record, '{closedWarnings,0,urgent}', 'false')
      where entity = 'case' and "facilityId" = ${sari.facility.id}`.execute(api.db);
  }

  it('holds the warnings that it had at closing', async () => {
    await sari.push(close(newCase.id));

    expect((await sari.pull()).cases[0].closedWarnings).toMatchObject([
      { ruleCode: 'fhr_abnormal', urgent: true },
    ]);
  });

  it('is not judged by newer rules when a note is added', async () => {
    await closeUnderMilderRules();

    await sari.push(
      create('note', { caseId: newCase.id, text: 'Pulang', notedAt: toIso(Date.now()) }),
    );

    expect((await sari.pull()).warnings).toMatchObject([{ urgent: false }]);
  });

  it('gets the warning that a late reading opens', async () => {
    const dewi = await newColleague(api, sari);
    await sari.push(close(newCase.id));

    await dewi.push(observe(newCase.id, { type: 'pulse', valueNum: 130 }));

    expect((await sari.pull()).cases[0].closedWarnings.map(({ ruleCode }) => ruleCode)).toEqual([
      'fhr_abnormal',
      'pulse_high',
    ]);
  });
});
