import { PUSH_LIMITS, type Write } from '@lahira/domain';
import type { ApiMember } from '@lahira/server/test/callers';

/** Sends any number of writes through the API, and throws unless every one is accepted. */
export async function pushAll(member: ApiMember, writes: Write[]): Promise<void> {
  for (let sent = 0; sent < writes.length; sent += PUSH_LIMITS.writes) {
    const results = await member.push(...writes.slice(sent, sent + PUSH_LIMITS.writes));
    const failed = results.find(({ status }) => status !== 'ok');
    if (failed) {
      throw new Error(`The API did not accept a write: ${JSON.stringify(failed)}`);
    }
  }
}
