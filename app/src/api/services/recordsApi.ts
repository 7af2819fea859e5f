import {
  auditReplySchema,
  pullReplySchema,
  pushReplySchema,
  type AuditEntry,
  type PullReply,
  type PushReply,
  type Write,
} from '@lahira/domain';
import { parseReply, type ApiClient } from '../client';

export function pushWrites(
  client: ApiClient,
  push: { sentAt: string; cursor?: string; writes: Write[] },
): Promise<PushReply> {
  const answersEach = pushReplySchema.refine(({ results }) =>
    push.writes.every(({ writeId }, index) => results[index]?.writeId === writeId),
  );
  return parseReply(answersEach, client.post('/sync', push));
}

export function pullChanges(client: ApiClient, since?: string): Promise<PullReply> {
  return parseReply(pullReplySchema, client.get('/sync', { params: { since } }));
}

export function fetchAudit(client: ApiClient, caseId: string): Promise<AuditEntry[]> {
  return parseReply(auditReplySchema, client.get(`/cases/${caseId}/audit`));
}
