import { putBackReplySchema, type HeldCopy, type PutBackResult } from '@lahira/domain';
import { parseReply, type ApiClient } from '../client';

export async function offerCopies(client: ApiClient, held: HeldCopy[]): Promise<PutBackResult[]> {
  const copies = held.map(({ entity, heldAt, record }) => ({
    entity,
    heldAt,
    // A closed case's warnings can outgrow a call, and the server derives them again.
    record: { ...record, closedWarnings: undefined },
  }));
  const answersEach = putBackReplySchema.refine(({ results }) => results.length === copies.length);
  return (await parseReply(answersEach, client.post('/sync/put-back', { copies }))).results;
}
