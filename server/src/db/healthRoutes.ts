import { sql } from 'kysely';
import { z } from 'zod';
import type { Routes } from '../context';
import { ApiError } from '../http/ApiError';

export const healthRoutes: Routes = async (server, { db }) => {
  server.get(
    '/health',
    { schema: { security: [], response: { 200: z.object({ status: z.string() }) } } },
    async () => {
      await sql`select 1`.execute(db).catch((cause: unknown) => {
        throw new ApiError('unavailable', { cause });
      });
      return { status: 'ok' };
    },
  );
};
