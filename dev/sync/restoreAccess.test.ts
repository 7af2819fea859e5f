import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';
import { repeatLostAccess } from '@lahira/server/src/restore/repeatLostAccess';
import { apiForTests } from '@lahira/server/test/apiForTests';
import { NEW_FACILITY, newColleague, newCoordinator, signIn } from '@lahira/server/test/callers';
import { startApiProcess } from '@lahira/server/test/startApiProcess';
import { admit } from '@lahira/server/test/writes';
import { backUp } from './backUp';

let logLines = [];
const api = apiForTests({ log: { write: (line) => logLines.push(line) } });
const serverFolder = path.join(__dirname, '../../server');
let folder;
let sari;
let dewi;

const remove = (coordinator, { user }) => coordinator.call(`DELETE /facility/members/${user.id}`);
const appoint = (coordinator, { user }, role) =>
  coordinator.call(`PATCH /facility/members/${user.id}`, { role });
const refusalOf = async (member, request = 'GET /sync') => (await member.call(request)).body.code;

async function saveLog(lines = logLines, name = 'api.log') {
  await writeFile(path.join(folder, name), lines.join(''));
  return path.join(folder, name);
}

async function loseToARestore(change) {
  const restore = await backUp(api);
  await change();
  await restore();
}

const repeatFrom = (logFiles, removed?) =>
  repeatLostAccess(api.db, { logFiles, removed }, api.clock.now());
const replay = async () => repeatFrom([await saveLog()]);
const startAndStopApi = async () => (await startApiProcess(api)).stop();

function runCommand(...args) {
  return promisify(execFile)(
    'npm',
    ['--no-update-notifier', '--prefix', serverFolder, 'run', 'mark-restore', '--', ...args],
    { cwd: folder, env: { PATH: process.env.PATH, DATABASE_URL: api.database.url } },
  );
}

async function addWorkplace({ email }, request, enrolment) {
  const caller = await signIn(api, email, { addsMembership: true });
  return Object.assign(caller, (await caller.call(request, enrolment)).body);
}

beforeEach(async () => {
  logLines = [];
  folder = await mkdtemp(path.join(tmpdir(), 'lahira-log-'));
  sari = await newCoordinator(api);
  dewi = await newColleague(api, sari);
});
afterEach(() => rm(folder, { recursive: true }));

it("shuts a removed member out as soon as the operator's command has read the log", async () => {
  await loseToARestore(() => remove(sari, dewi));
  await saveLog();

  await runCommand('api.log');

  expect(await refusalOf(dewi)).toBe('member_removed');
});

it('shuts out a member who left', async () => {
  await loseToARestore(() => dewi.call('POST /facility/leave'));

  await replay();

  expect(await refusalOf(dewi)).toBe('member_removed');
});

it("shuts out the backup's only coordinator, whom her successor removed", async () => {
  await loseToARestore(async () => {
    await appoint(sari, dewi, 'coordinator');
    await remove(dewi, sari);
  });

  await replay();

  expect(await refusalOf(sari)).toBe('member_removed');
});

describe('when the backup lacks the successor of its only coordinator', () => {
  let ani;

  function loseSuccession() {
    return loseToARestore(async () => {
      const { body: facility } = await sari.call('POST /facility/join-code');
      ani = await newColleague(api, { facility }, 'Ani');
      await appoint(sari, ani, 'coordinator');
      await remove(ani, sari);
    });
  }

  async function joinWithPrintedCode(member) {
    const { stdout } = await runCommand(await saveLog());
    const [, joinCode] = new RegExp(`${sari.facility.id}.* joins with (\\w+)`).exec(stdout);
    return addWorkplace(member, 'POST /facility/join', { name: member.user.name, joinCode });
  }

  it('shuts out the former coordinator', async () => {
    await loseSuccession();

    await replay();

    expect(await refusalOf(sari)).toBe('member_removed');
  });

  it('prints a join code that makes the successor a coordinator again', async () => {
    await loseSuccession();

    expect((await joinWithPrintedCode(ani)).user.role).toBe('coordinator');
  });

  it('lets a midwife of the facility use that code instead', async () => {
    await loseSuccession();

    expect((await joinWithPrintedCode(dewi)).user).toMatchObject({
      id: dewi.user.id,
      role: 'coordinator',
    });
  });

  it('does not let a coordinator who had left come back by a push', async () => {
    await appoint(sari, dewi, 'coordinator');
    await dewi.call('POST /facility/leave');
    await loseSuccession();
    await replay();

    await dewi.push(admit());

    expect(await refusalOf(dewi)).toBe('member_removed');
  });
});

describe('without the whole log', () => {
  it('the command refuses, and the API then does not start', async () => {
    await expect(runCommand()).rejects.toThrow('would have access again');

    await expect(startAndStopApi()).rejects.toThrow('The API exited with 1');
  });

  it('the API starts once the operator has said that nobody was removed', async () => {
    await expect(runCommand()).rejects.toThrow('would have access again');

    await runCommand('--nobody-removed');

    expect(await startAndStopApi()).toBe(0);
  });

  it('the command shuts out a member whom the operator names', async () => {
    await loseToARestore(() => remove(sari, dewi));

    await runCommand('--removed', dewi.email.toUpperCase());

    expect(await refusalOf(dewi)).toBe('member_removed');
  });

  it('refuses a log that begins after the backup', async () => {
    await loseToARestore(async () => {
      await remove(sari, dewi);
      logLines = [];
      await sari.pull();
    });

    await expect(replay()).rejects.toThrow('would have access again');
  });

  it('refuses a log that ends before the backup', async () => {
    const oldLog = await saveLog();
    const rina = await newColleague(api, sari, 'Rina');
    await loseToARestore(() => remove(sari, rina));

    await expect(repeatFrom([oldLog])).rejects.toThrow('would have access again');
  });

  it('refuses a compressed log beside a readable one', async () => {
    const compressed = path.join(folder, 'api.log.gz');
    await writeFile(compressed, gzipSync(logLines.join('')));

    await expect(repeatFrom([await saveLog(), compressed])).rejects.toThrow(
      'api.log.gz holds no line',
    );
  });

  it('refuses a misspelt address', async () => {
    await expect(repeatFrom([], ['dewl@clinic.test'])).rejects.toThrow(
      'no member dewl@clinic.test',
    );
  });

  describe('a member of two facilities', () => {
    let atHerPractice;

    beforeEach(async () => {
      const facility = { ...NEW_FACILITY.facility, name: 'PMB Dewi' };
      atHerPractice = await addWorkplace(dewi, 'POST /facility', { name: 'Dewi', facility });
    });

    it('cannot be named by her address', async () => {
      await expect(repeatFrom([], [dewi.email])).rejects.toThrow(
        `${dewi.user.id} at Puskesmas Melati`,
      );
    });

    it('loses only the membership whose id is named', async () => {
      await repeatFrom([], [dewi.user.id]);

      expect([await refusalOf(dewi), await refusalOf(atHerPractice)]).toEqual([
        'member_removed',
        undefined,
      ]);
    });
  });
});

it('takes the latest role from logs that are given in any order', async () => {
  await appoint(sari, dewi, 'coordinator');
  const earlier = await saveLog(logLines.splice(0), 'earlier.log');
  await loseToARestore(() => appoint(sari, dewi, 'midwife'));

  await repeatFrom([await saveLog(), earlier]);

  expect(await refusalOf(dewi, 'GET /facility/members')).toBe('coordinator_only');
});

it("reads lines to which the log's collector has added its own text", async () => {
  await loseToARestore(() => remove(sari, dewi));
  logLines = logLines.map((line) => `Jan 08 10:00:00 host lahira[7]: ${line}`);

  await replay();

  expect(await refusalOf(dewi)).toBe('member_removed');
});

it('keeps a role that is newer than the log', async () => {
  await appoint(sari, dewi, 'coordinator');
  const oldLog = await saveLog();
  await appoint(sari, dewi, 'midwife');

  expect(await repeatFrom([oldLog])).toEqual([]);
});

it('does not repeat a leaving that was undone', async () => {
  const alone = await newCoordinator(api);
  await alone.call('POST /facility/leave');
  await alone.push(admit());

  expect(await replay()).toEqual([]);
});
