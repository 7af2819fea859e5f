import type { pullQuerySchema, PullReply } from '@lahira/domain';
import type { z } from 'zod';
import type { Context } from '../context';
import { readLatestCommit } from './commits';
import { readCursor, START } from './cursor';
import { readChanges } from './readChanges';

export function pull(
  { db, now }: Context,
  facilityId: string,
  { since, maxBytes }: z.output<typeof pullQuerySchema>,
): Promise<PullReply> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (snapshot) => {
      const latest = await readLatestCommit(snapshot, facilityId);
      const cursor = since ? await readCursor(snapshot, facilityId, latest, since) : START;
      return readChanges(snapshot, { facilityId, latest, cursor, maxBytes, now: now() });
    });
}
