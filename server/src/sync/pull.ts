import type { PullReply } from '@lahira/domain';
import type { Context } from '../context';
import { headOf } from './counter';
import { readCursor } from './cursor';
import { readChanges } from './readChanges';

export function pull({ db, now }: Context, facilityId: string, since?: string): Promise<PullReply> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (snapshot) => {
      const head = await headOf(snapshot, facilityId).executeTakeFirstOrThrow();
      const cursor = since ? await readCursor(snapshot, facilityId, head, since) : undefined;
      return readChanges(snapshot, facilityId, head, cursor, now());
    });
}
