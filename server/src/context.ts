import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Mailer } from './auth/mailer';
import type { Database } from './db/tables';

/** The server's dependencies. Tests pass in their own. */
export interface Context {
  db: Database;
  /** The address of `db`, for the one connection outside its pool that listens for commits. */
  databaseUrl: string;
  mailer: Mailer;
  /** Epoch milliseconds. */
  now(): number;
  /** Signs access tokens and keys the hashes of sign-in codes. */
  secret: string;
}

export type Routes = FastifyPluginAsyncZod<Context>;
