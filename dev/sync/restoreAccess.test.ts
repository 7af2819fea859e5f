import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { replayAccessLog } from '@lahira/server/src/restore/replayAccessLog';
import { apiForTests } from '@lahira/server/test/apiForTests';
import { newColleague, newCoordinator } from '@lahira/server/test/callers';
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

const replay = async () => replayAccessLog(api.db, [await saveLog()]);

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

  await promisify(execFile)(
    'npm',
    ['--no-update-notifier', '--prefix', serverFolder, 'run', 'mark-restore', '--', 'api.log'],
    {
      cwd: folder,
      env: { PATH: process.env.PATH, DATABASE_URL: api.database.url },
    },
  );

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

it('keeps a coordinator whose successor is not in the backup, and says so', async () => {
  await loseToARestore(async () => {
    const ani = await newColleague(api, sari, 'Ani');
    await appoint(sari, ani, 'coordinator');
    await remove(ani, sari);
  });

  expect(await replay()).toMatchObject({ repeated: [], skipped: [{ userId: sari.user.id }] });
});

it('takes the latest role from logs that are given in any order', async () => {
  await appoint(sari, dewi, 'coordinator');
  const earlier = await saveLog(logLines.splice(0), 'earlier.log');
  await loseToARestore(() => appoint(sari, dewi, 'midwife'));

  await replayAccessLog(api.db, [await saveLog(), earlier]);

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

  expect((await replayAccessLog(api.db, [oldLog])).repeated).toEqual([]);
});

it('does not repeat a leaving that was undone', async () => {
  const alone = await newCoordinator(api);
  await alone.call('POST /facility/leave');
  await alone.push(admit());

  expect(await replay()).toEqual({ repeated: [], skipped: [] });
});
