import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { promisify } from 'node:util';
import { MINUTE, toIso } from '@lahira/domain';
import { apiForTests } from '../../test/apiForTests';
import { NEW_FACILITY, newColleague, newCoordinator, signIn } from '../../test/callers';
import { admit, close, observe } from '../../test/writes';
import { markRestore } from './restoreMark';

const api = apiForTests();
let sari;
let caseId;
let reading;
let heldAt;

async function offer(member, entity, record) {
  const { body } = await member.call('POST /sync/put-back', {
    copies: [{ entity, heldAt, record }],
  });
  return body.results[0].status;
}

const lostReading = (fields?) => ({ ...reading, id: randomUUID(), ...fields });

beforeEach(async () => {
  sari = await newCoordinator(api);
  const admission = admit();
  caseId = admission.id;
  await sari.push(admission, observe(caseId));
  const page = await sari.pull();
  [reading] = page.observations;
  heldAt = page.serverTime;
});

it("takes a copy only once the operator's command has run", async () => {
  const before = await offer(sari, 'observation', lostReading());

  await promisify(execFile)(
    'npm',
    ['run', '--silent', '--no-update-notifier', 'mark-restore', '--', '--nobody-removed'],
    {
      cwd: path.join(__dirname, '../..'),
      env: { PATH: process.env.PATH, DATABASE_URL: api.database.url },
    },
  );

  expect([before, await offer(sari, 'observation', lostReading())]).toEqual(['waiting', 'done']);
});

describe('after a restore is marked', () => {
  beforeEach(() => markRestore(api.db, api.clock.now()));

  it('does not take a copy that was given out since', async () => {
    heldAt = toIso(Date.now() + MINUTE);

    expect(await offer(sari, 'observation', lostReading())).toBe('waiting');
  });

  it('does not take an impossible value', async () => {
    expect(await offer(sari, 'observation', lostReading({ valueNum: 999 }))).toBe('waiting');
  });

  it("does not take another facility's case", async () => {
    const outsider = await newCoordinator(api);
    const [caseRecord] = (await sari.pull()).cases;

    expect(await offer(outsider, 'case', { ...caseRecord, createdBy: outsider.user.id })).toBe(
      'waiting',
    );
  });

  it("does not name another facility's member as an author", async () => {
    const { user } = await newCoordinator(api);

    expect(await offer(sari, 'observation', lostReading({ recordedBy: user.id }))).toBe('waiting');
  });

  it('logs a copy once when it is offered twice', async () => {
    const corrected = { ...reading, valueNum: 90, version: 2 };

    await offer(sari, 'observation', corrected);
    await offer(sari, 'observation', corrected);

    const { body: audit } = await sari.call(`GET /cases/${caseId}/audit`);
    expect(audit.filter(({ putBackBy }) => putBackBy)).toHaveLength(1);
  });

  it('reopens a case whose reopening was lost', async () => {
    await sari.push(close(caseId));

    await offer(sari, 'reopening', lostReading({ reason: 'Wrong woman', careGoesOn: true }));

    expect((await sari.pull()).cases).toMatchObject([{ status: 'active' }]);
  });

  it('keeps the last coordinator', async () => {
    expect(await offer(sari, 'member', { ...sari.user, role: 'midwife', removed: false })).toBe(
      'waiting',
    );
  });

  it('keeps a role that was given since the restore', async () => {
    const { user } = await newColleague(api, {
      facility: (await sari.call('GET /facility/members')).body,
    });
    await sari.call(`PATCH /facility/members/${user.id}`, { role: 'coordinator' });

    await offer(sari, 'member', { ...user, removed: false });

    expect((await sari.pull()).members).toMatchObject([
      { role: 'coordinator' },
      { role: 'coordinator' },
    ]);
  });

  it('does not set up a facility again that exists', async () => {
    const ani = await signIn(api);

    const { body } = await ani.call('POST /facility', {
      ...NEW_FACILITY,
      formerId: sari.facility.id,
    });

    expect(body.code).toBe('facility_exists');
  });

  it.each([
    ['sendAgain', 'putBack'],
    ['putBack', 'sendAgain'],
  ])(
    'keeps the correction of a reading that a version 1 phone sends again: %s, then %s',
    async (first, second) => {
      const write = observe(caseId, { takenAt: reading.takenAt }, { editedAt: reading.createdAt });
      const steps = {
        sendAgain: async () => expect(await sari.push(write)).toMatchObject([{ status: 'ok' }]),
        putBack: () =>
          offer(sari, 'observation', lostReading({ id: write.id, valueNum: 90, version: 2 })),
      };

      await steps[first]();
      await steps[second]();

      expect((await sari.pull()).observations).toMatchObject([{ valueNum: 140 }, { valueNum: 90 }]);
    },
  );
});
