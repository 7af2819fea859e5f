import { toIso, waitQuerySchema, waitReplySchema } from '@lahira/domain';
import { requireMember } from '../auth/callers';
import { guardRoutes } from '../auth/guardRoutes';
import type { Routes } from '../context';
import { ApiError } from '../http/ApiError';
import { CommitListener } from './CommitListener';
import { readLatestCommit } from './commits';
import { formatCursor } from './cursor';
import { updateLastSyncAt } from './updateLastSyncAt';

/** The reply holds no record, so a member who is removed while she waits learns nothing from it. */
export const waitRoutes: Routes = async (server, context) => {
  const callerOf = guardRoutes(server, (request) => requireMember(context, request));
  const listener = new CommitListener(context.databaseUrl, (error) =>
    server.log.warn({ err: error }, 'The connection that listens for commits dropped'),
  );
  let isClosing = false;

  server.addHook('preClose', async () => {
    isClosing = true;
    await listener.close();
  });

  async function latestCursor(facilityId: string): Promise<string> {
    const { counter, commitId } = await readLatestCommit(context.db, facilityId);
    return formatCursor({ since: counter, commitId });
  }

  server.get(
    '/sync/wait',
    {
      config: { skipsFacilityLimit: true },
      schema: { querystring: waitQuerySchema, response: { 200: waitReplySchema } },
    },
    async (request, reply) => {
      if (isClosing) {
        throw new ApiError('unavailable');
      }
      const member = callerOf(request);
      const { since, seconds } = request.query;
      let wake = () => {};
      const woken = new Promise<void>((resolve) => {
        wake = resolve;
      });
      const timer = setTimeout(wake, seconds * 1000);
      const unsubscribe = listener.subscribe(member.facilityId, wake);
      reply.raw.once('close', wake);

      try {
        // Listen before reading, so that no commit can fall between the two.
        await listener.listen();
        if ((await latestCursor(member.facilityId)) === since) {
          await updateLastSyncAt(context, member);
          await woken;
        }
      } finally {
        clearTimeout(timer);
        unsubscribe();
      }
      return { cursor: await latestCursor(member.facilityId), serverTime: toIso(context.now()) };
    },
  );
};
