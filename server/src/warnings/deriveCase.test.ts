import { acknowledgedFindings, assembleLabour, assessLabour, toIso } from '@lahira/domain';
import { apiForTests } from '../../test/apiForTests';
import { newCoordinator } from '../../test/callers';
import { admit, create, edit, observe } from '../../test/writes';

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
