import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Database } from './tables';

/** Connects on first use. A query on a dropped connection fails, and the next one gets a new one. */
export function connectDatabase(url: string, onDropped: (error: Error) => void): Database {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: url,
    types,
    connectionTimeoutMillis: 10_000,
    // A facility that stays locked must not keep connections that the others need.
    lock_timeout: 5_000,
    // A process that dies during a push must not keep its facility locked.
    idle_in_transaction_session_timeout: 30_000,
  });
  // Node exits on an error event with no listener, and the pool listens only to idle clients.
  pool.on('error', onDropped);
  pool.on('acquire', (client) => client.on('error', onDropped));
  pool.on('release', (_, client) => client.off('error', onDropped));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}
