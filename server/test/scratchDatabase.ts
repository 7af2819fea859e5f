import { randomBytes } from 'node:crypto';
import pg from 'pg';

const SERVER_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/postgres';

export interface ScratchDatabase {
  name: string;
  url: string;
  drop(): Promise<unknown>;
}

/** Runs one statement outside any scratch database. */
export async function runAdminSql(statement: string): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: SERVER_URL, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `PostgreSQL at ${client.host}:${client.port} refused the connection (${error.message || error.code}): ` +
        'start it, or set DATABASE_URL to a user who may create databases.',
    );
  });
  return client.query(statement).finally(() => client.end());
}

export function urlOfDatabase(name: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return url.href;
}

/** An empty database on the server that DATABASE_URL names. One of the same name is replaced. */
export async function createScratchDatabase(
  name = `lahira_test_${randomBytes(6).toString('hex')}`,
): Promise<ScratchDatabase> {
  const drop = () => runAdminSql(`drop database if exists ${name} with (force)`);
  await drop();
  await runAdminSql(`create database ${name}`);
  return { name, url: urlOfDatabase(name), drop };
}
