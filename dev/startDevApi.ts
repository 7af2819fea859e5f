import { settableClock } from '@lahira/domain/test/settableClock';
import { buildServer, connectDatabase, migrate, type Mail } from '@lahira/server';
import {
  createScratchDatabase,
  runAdminSql,
  urlOfDatabase,
} from '@lahira/server/test/scratchDatabase';
import { codeIn } from '@lahira/server/test/startInbox';
import { DEMO_LOGINS } from './demo/logins';
import { seedDemo } from './demo/seedDemo';
import type { PreviewBackend } from './preview/controlRoutes';

const DATABASE = 'lahira_dev';
const PORT = 4000;

async function databaseId(): Promise<string | undefined> {
  const { rows } = await runAdminSql(
    `select oid::text from pg_database where datname = '${DATABASE}'`,
  );
  return rows[0]?.oid;
}

/** The real server, handed a mailer that shows the code and a clock that can be set. */
export async function startDevApi(isFresh: boolean): Promise<PreviewBackend> {
  if (isFresh || !(await databaseId())) {
    await createScratchDatabase(DATABASE);
  }
  const db = connectDatabase(urlOfDatabase(DATABASE), console.error);
  await migrate(db);

  const codes = new Map<string, string | undefined>();
  const clock = settableClock();
  let isSeeding = true;
  async function send({ to, text }: Mail): Promise<void> {
    codes.set(to, codeIn(text));
    if (!isSeeding) {
      console.log(`  Code for ${to}: ${codes.get(to)}`);
    }
  }

  const server = await buildServer({
    db,
    databaseUrl: urlOfDatabase(DATABASE),
    mailer: { send },
    now: clock.now,
    secret: 'for development only, and no secret',
  });
  await server.listen({ host: process.env.HOST ?? '127.0.0.1', port: PORT });
  const url = `http://127.0.0.1:${PORT}`;
  if (!(await db.selectFrom('facilities').select('id').executeTakeFirst())) {
    const inbox = { codeFor: (email: string) => codes.get(email) };
    await seedDemo({ url, inbox }, DEMO_LOGINS, Date.now());
    codes.clear();
  }
  isSeeding = false;
  return { url, clock, codes, databaseId: String(await databaseId()) };
}
