import {
  decisionResultSchema,
  formerMemberEntriesSchema,
  type DecisionResult,
  type EntriesDecision,
  type FormerMemberEntry,
} from '@lahira/domain';
import { parseReply, type ApiClient } from '../client';

export function fetchFormerMemberEntries(client: ApiClient): Promise<FormerMemberEntry[]> {
  return parseReply(formerMemberEntriesSchema, client.get('/facility/former-member-entries'));
}

export function decideOnFormerMemberEntries(
  client: ApiClient,
  decision: EntriesDecision['decision'],
  entries: FormerMemberEntry[],
): Promise<DecisionResult> {
  const writeIds = entries.map(({ writeId }) => writeId);
  return parseReply(
    decisionResultSchema,
    client.post('/facility/former-member-entries', { decision, writeIds }),
  );
}
