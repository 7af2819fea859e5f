import { randomUUID } from 'node:crypto';
import {
  toIso,
  type MembershipReply,
  type PullReply,
  type PushReply,
  type VerifyReply,
  type Write,
} from '@lahira/domain';

export interface ApiWithInbox {
  url: string;
  inbox: { codeFor(email: string): string | undefined };
}

type Headers = Record<string, string>;

/** `request` is a method and a path, such as `GET /health`. */
export async function call<Reply>(
  { url }: Pick<ApiWithInbox, 'url'>,
  request: string,
  body?: object,
  headers?: Headers,
) {
  const [method, path] = request.split(' ');
  const response = await fetch(url + path, {
    method,
    headers: body ? { 'content-type': 'application/json', ...headers } : headers,
    body: body ? JSON.stringify(body) : undefined,
  });
  const { status } = response;
  return {
    status,
    headers: response.headers,
    body: (status === 204 ? undefined : await response.json()) as Reply,
  };
}

export const newEmail = () => `${randomUUID()}@clinic.test`;

export async function signIn(
  api: ApiWithInbox,
  email = newEmail(),
  options?: { addsMembership: boolean },
) {
  await call(api, 'POST /auth/code', { email });
  const { body: session } = await call<VerifyReply>(api, 'POST /auth/verify', {
    email,
    code: api.inbox.codeFor(email),
    ...options,
  });

  const callWithToken = <Reply>(
    request: string,
    body?: object,
    headers?: Headers,
  ): ReturnType<typeof call<Reply>> =>
    call<Reply>(api, request, body, { authorization: `Bearer ${caller.accessToken}`, ...headers });
  const caller = {
    ...session,
    email,
    call: callWithToken,
    push: async (...writes: Write[]) =>
      (await callWithToken<PushReply>('POST /sync', { sentAt: toIso(Date.now()), writes })).body
        .results,
    pull: async (since = '') => (await callWithToken<PullReply>(`GET /sync?since=${since}`)).body,
    /** Every page of a pull from the start, with each list's records joined. */
    async pullAll(): Promise<Record<string, unknown[]>> {
      const lists: Record<string, unknown[]> = {};
      let page: PullReply | undefined;
      do {
        page = await caller.pull(page?.cursor);
        for (const [name, records] of Object.entries(page)) {
          if (Array.isArray(records)) {
            lists[name] = [...(lists[name] ?? []), ...records];
          }
        }
      } while (page.hasMore);
      return lists;
    },
  };
  return caller;
}

export const NEW_FACILITY = {
  name: 'Sari',
  facility: { name: 'Puskesmas Melati', type: 'health_centre', timeZone: 'Asia/Jakarta' },
} as const;

export async function newMember(
  api: ApiWithInbox,
  request: string,
  enrolment: object,
  email?: string,
) {
  const caller = await signIn(api, email);
  return Object.assign(caller, (await caller.call<MembershipReply>(request, enrolment)).body);
}

export type ApiMember = Awaited<ReturnType<typeof newMember>>;

export const newCoordinator = (api: ApiWithInbox) => newMember(api, 'POST /facility', NEW_FACILITY);

export const newColleague = (api: ApiWithInbox, { facility }: MembershipReply, name = 'Dewi') =>
  newMember(api, 'POST /facility/join', { name, joinCode: facility.joinCode });

/** The server's copy of the record that this write made, from one of a pull's lists. */
export async function storedCopy(member: ApiMember, list: string, { id }: Write) {
  const records = (await member.pullAll())[list] as { id: string }[];
  return records.find((record) => record.id === id);
}
