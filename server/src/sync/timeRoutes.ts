import { timeReplySchema, toIso } from '@lahira/domain';
import type { Routes } from '../context';

/** It needs no token: a removed member's phone asks too, before it sends its writes. */
export const timeRoutes: Routes = async (server, { now }) => {
  server.get(
    '/time',
    { schema: { security: [], response: { 200: timeReplySchema } } },
    async () => ({ serverTime: toIso(now()) }),
  );
};
