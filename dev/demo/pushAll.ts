import { PUSH_LIMITS, type Write } from '@lahira/domain';
import type { ApiMember } from '@lahira/server/test/callers';
import { chunksOf } from '@utils/chunksOf';

/** Sends any number of writes through the API, and throws unless every one is accepted. */
export async function pushAll(member: ApiMember, writes: Write[]): Promise<void> {
  for (const chunk of chunksOf(writes, PUSH_LIMITS.writes)) {
    const results = await member.push(...chunk);
    const failed = results.find(({ status }) => status !== 'ok');
    if (failed) {
      throw new Error(`The API did not accept a write: ${JSON.stringify(failed)}`);
    }
  }
}
