import { smtpMailer } from './auth/mailer';
import { buildServer } from './buildServer';
import { connectDatabase } from './db/connectDatabase';
import { migrate } from './db/migrate';
import { readSettings } from './settings';

async function start(): Promise<void> {
  const settings = readSettings(process.env);
  const db = connectDatabase(settings.DATABASE_URL, (error) =>
    server.log.warn({ err: error }, 'A database connection dropped'),
  );
  const server = await buildServer(
    {
      db,
      mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
      now: Date.now,
      secret: settings.JWT_SECRET,
    },
    { log: process.stdout, trustProxy: settings.TRUST_PROXY },
  );
  server.addHook('onClose', () => db.destroy());

  await migrate(db);
  await server.listen({ host: settings.HOST, port: settings.PORT });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => server.close());
  }
}

start().catch((error: NodeJS.ErrnoException) => {
  console.error(`Lahira cannot start: ${error.message || error.code}`);
  process.exit(1);
});
