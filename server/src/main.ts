import { DAY } from '@lahira/domain';
import { smtpMailer } from './auth/mailer';
import { buildServer } from './buildServer';
import { connectDatabase } from './db/connectDatabase';
import { migrate } from './db/migrate';
import { prune } from './db/prune';
import { hasUnmarkedRestore } from './restore/restoreMark';
import { readSettings } from './settings';

async function start(): Promise<void> {
  const settings = readSettings(process.env);
  const db = connectDatabase(settings.DATABASE_URL, (error) =>
    server.log.warn({ err: error }, 'A database connection dropped'),
  );
  const server = await buildServer(
    {
      db,
      databaseUrl: settings.DATABASE_URL,
      mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
      now: Date.now,
      secret: settings.JWT_SECRET,
    },
    { log: process.stdout, trustProxy: settings.TRUST_PROXY },
  );
  server.addHook('onClose', () => db.destroy());

  await migrate(db);
  if (await hasUnmarkedRestore(db)) {
    throw new Error(
      'mark-restore has not succeeded, so former members may have access. Run it again',
    );
  }

  for (const signal of ['SIGINT', 'SIGTERM']) {
    // Not `once`: a signal to the whole process group comes a second time through npm.
    process.on(signal, () => server.close());
  }
  // After a restart every waiting phone connects at once, which overflows the default backlog.
  await server.listen({ host: settings.HOST, port: settings.PORT, backlog: 4096 });
  const pruneNow = () =>
    prune(db, Date.now()).catch((error) => server.log.error({ err: error }, 'Pruning failed'));
  pruneNow();
  setInterval(pruneNow, DAY).unref();
}

start().catch((error: NodeJS.ErrnoException) => {
  console.error(`Lahira cannot start: ${error.message || error.code}`);
  process.exit(1);
});
