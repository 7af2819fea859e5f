import { timeReplySchema } from '@lahira/domain';
import { parseReply, type ApiClient } from '../client';

export async function fetchServerTime(client: ApiClient): Promise<number> {
  const { serverTime } = await parseReply(timeReplySchema, client.get('/time'));
  return Date.parse(serverTime);
}
