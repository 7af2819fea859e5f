import {
  auditReplySchema,
  pullReplySchema,
  pushReplySchema,
  waitReplySchema,
  type AuditEntry,
  type PullReply,
  type PushReply,
  type WaitReply,
  type Write,
} from '@lahira/domain';
import { parseReply, TIME_OUT, type ApiClient } from '../client';

export function pushWrites(
  client: ApiClient,
  push: { sentAt: string; authorId?: string; cursor?: string; maxBytes?: number; writes: Write[] },
): Promise<PushReply> {
  const answersEach = pushReplySchema.refine(({ results }) =>
    push.writes.every(({ writeId }, index) => results[index]?.writeId === writeId),
  );
  return parseReply(answersEach, client.post('/sync', push));
}

export function pullChanges(
  client: ApiClient,
  params: { since?: string; maxBytes: number },
): Promise<PullReply> {
  return parseReply(pullReplySchema, client.get('/sync', { params }));
}

/** Answered when the facility changes, or after `seconds`. The one call that may outlast the time-out. */
export function waitForChange(
  client: ApiClient,
  params: { since: string; seconds: number },
  signal: AbortSignal,
): Promise<WaitReply> {
  const timeout = params.seconds * 1000 + TIME_OUT;
  return parseReply(waitReplySchema, client.get('/sync/wait', { params, timeout, signal }));
}

export function fetchAudit(client: ApiClient, caseId: string): Promise<AuditEntry[]> {
  return parseReply(auditReplySchema, client.get(`/cases/${caseId}/audit`));
}
