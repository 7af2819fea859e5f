import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';

const waitingForLock = sql`select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

/** Blocks a push inside its transaction, calls `interrupt`, and returns the push's result. */
export async function whileAPushWaits({ db }, startPush, interrupt) {
  const holder = await db.startTransaction().execute();
  await sql`lock table commits in share mode`.execute(holder);
  const push = startPush();

  let waiting;
  while (!waiting) {
    await sleep(10);
    [waiting] = (await waitingForLock.execute(db)).rows;
  }
  await interrupt(waiting.pid);
  await holder.rollback().execute();
  return push;
}
