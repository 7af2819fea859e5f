import { runAdminSql } from '@lahira/server/test/scratchDatabase';
import { ratesOn, syncInTurn, twoPhones } from './twoPhones';

const clinic = twoPhones();

/** Copies the server's database, and gives the way to put that copy back in its place. */
async function backUp({ database: { name } }) {
  await runAdminSql(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
  );
  await runAdminSql(`create database ${name}_dump template ${name}`);
  return async () => {
    await runAdminSql(`drop database ${name} with (force)`);
    await runAdminSql(`alter database ${name}_dump rename to ${name}`);
  };
}

/** On a phone that starts from nothing, and so holds only what the server does. */
async function ratesOnServer(caseId) {
  const { sari } = clinic;
  sari.services.databases.files.clear();
  await sari.restart();
  await sari.sync();
  return ratesOn(sari, caseId);
}

it("puts back a lost case, and a colleague's reading that was sent again before it", async () => {
  const { api, sari, dewi } = clinic;
  const restore = await backUp(api);
  const { id } = await sari.admit();
  await sari.observe(id, 130);
  await syncInTurn(sari, dewi);
  await dewi.observe(id, 150);
  await dewi.sync();
  await restore();

  await syncInTurn(dewi, sari, dewi);

  expect(await ratesOnServer(id)).toEqual([130, 150]);
});

it("puts back a correction of a colleague's lost reading", async () => {
  const { api, sari, dewi, caseId } = clinic;
  const restore = await backUp(api);
  await sari.observe(caseId, 130);
  await syncInTurn(sari, dewi);
  await dewi.change('observation', (await dewi.labour(caseId)).observations[0], { valueNum: 135 });
  await dewi.sync();
  await restore();

  await syncInTurn(dewi, sari, dewi);

  expect(await ratesOnServer(caseId)).toEqual([135]);
});

it('notices a restore even after the server has given out the same numbers again', async () => {
  const { api, sari, dewi, caseId } = clinic;
  const restore = await backUp(api);
  await sari.observe(caseId, 130);
  await sari.sync();
  await restore();
  await dewi.observe(caseId, 150);

  await syncInTurn(dewi, sari, dewi);

  expect(await ratesOn(sari, caseId)).toEqual([130, 150]);
  expect(await ratesOn(dewi, caseId)).toEqual([130, 150]);
});
