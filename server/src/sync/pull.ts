import type { PullReply } from '@lahira/domain';
import type { Context } from '../context';
import { readLatestCommit } from './commits';
import { readCursor } from './cursor';
import { readChanges } from './readChanges';

export function pull({ db, now }: Context, facilityId: string, since?: string): Promise<PullReply> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (snapshot) => {
      const latest = await readLatestCommit(snapshot, facilityId);
      const cursor = since ? await readCursor(snapshot, facilityId, latest, since) : undefined;
      return readChanges(snapshot, facilityId, latest, cursor, now());
    });
}
