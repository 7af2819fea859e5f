import {
  handedOverReplySchema,
  handOverResultSchema,
  type HandedOverEntry,
  type HandOverDecision,
  type HandOverResult,
} from '@lahira/domain';
import { parseReply, type ApiClient } from '../client';

export function fetchHandedOver(client: ApiClient): Promise<HandedOverEntry[]> {
  return parseReply(handedOverReplySchema, client.get('/facility/handed-over'));
}

export function decideOnHandedOver(
  client: ApiClient,
  decision: HandOverDecision['decision'],
  entries: HandedOverEntry[],
): Promise<HandOverResult> {
  const writeIds = entries.map(({ writeId }) => writeId);
  return parseReply(
    handOverResultSchema,
    client.post('/facility/handed-over', { decision, writeIds }),
  );
}
