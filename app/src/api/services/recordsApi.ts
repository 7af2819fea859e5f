import {
  auditReplySchema,
  BYTES_PER_CALL,
  caseRecordsSchema,
  pullReplySchema,
  pushReplySchema,
  toIso,
  waitReplySchema,
  type AuditEntry,
  type CaseRecords,
  type Profile,
  type PullReply,
  type PushReply,
  type WaitReply,
  type Write,
} from '@lahira/domain';
import { parseReply, TIME_OUT, type ApiClient } from '../client';

interface PushRequest {
  sentAt: string;
  authorId?: string;
  authorProfile?: Profile;
  cursor?: string;
  maxBytes?: number;
  writes: Write[];
}

export function pushWrites(client: ApiClient, push: PushRequest): Promise<PushReply> {
  const answersEach = pushReplySchema.refine(({ results }) =>
    push.writes.every(({ writeId }, index) => results[index]?.writeId === writeId),
  );
  return parseReply(answersEach, client.post('/sync', push));
}

/** An empty push. It pulls nothing, and is refused if her session or membership has ended. */
export async function checkMembership(client: ApiClient, now: number): Promise<void> {
  await pushWrites(client, { sentAt: toIso(now), writes: [] });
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

export function fetchCaseRecords(client: ApiClient, caseId: string): Promise<CaseRecords> {
  return parseReply(caseRecordsSchema, client.get(`/cases/${caseId}/records`));
}

/** Page by page, so that no call times out on a weak signal. */
export async function fetchAudit(client: ApiClient, caseId: string): Promise<AuditEntry[]> {
  const entries: AuditEntry[] = [];
  let page: AuditEntry[];
  do {
    const params = { maxBytes: BYTES_PER_CALL, after: entries.at(-1)?.writeId };
    page = await parseReply(auditReplySchema, client.get(`/cases/${caseId}/audit`, { params }));
    entries.push(...page);
  } while (page.length > 0);
  return entries;
}
