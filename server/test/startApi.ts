import { settableClock } from '@lahira/domain/test/settableClock';
import { buildServer, connectDatabase, migrate, smtpMailer } from '../src';
import { createScratchDatabase, type ScratchDatabase } from './scratchDatabase';
import { startInbox } from './startInbox';

export const TEST_SECRET = 'a secret that only the tests know of';

export type TestApi = Awaited<ReturnType<typeof startApi>>;

/** The real server on a free local port, with its own database, an inbox and a clock to set. */
export async function startApi(
  options?: Parameters<typeof buildServer>[1],
  existing?: ScratchDatabase,
) {
  const database = existing ?? (await createScratchDatabase());
  const inbox = await startInbox();
  const droppedConnections: Error[] = [];
  const db = connectDatabase(database.url, (error) => droppedConnections.push(error));
  const clock = settableClock();
  const mailer = smtpMailer(inbox.url, 'lahira@clinic.test');
  const server = await buildServer(
    { db, databaseUrl: database.url, mailer, now: clock.now, secret: TEST_SECRET },
    options,
  );
  await migrate(db);

  return {
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    server,
    db,
    database,
    inbox,
    clock,
    droppedConnections,
    async stop() {
      await server.close();
      await db.destroy();
      await Promise.all([inbox.close(), database.drop()]);
    },
  };
}

/** Another server with its own pool on the same database. Unlike a process, it shares the clock. */
export async function startSecondServer({ database, inbox, clock, droppedConnections }: TestApi) {
  const db = connectDatabase(database.url, (error) => droppedConnections.push(error));
  const server = await buildServer({
    db,
    databaseUrl: database.url,
    mailer: smtpMailer(inbox.url, 'lahira@clinic.test'),
    now: clock.now,
    secret: TEST_SECRET,
  });
  server.addHook('onClose', () => db.destroy());
  return { url: await server.listen({ host: '127.0.0.1', port: 0 }), stop: () => server.close() };
}
