import { verifyReplySchema, type VerifyReply } from '@lahira/domain';
import { expectNoContent, parseReply, type ApiClient } from '../client';

export function requestCode(client: ApiClient, email: string): Promise<void> {
  return expectNoContent(client.post('/auth/code', { email }));
}

export function verifyCode(
  client: ApiClient,
  email: string,
  code: string,
  addsMembership?: boolean,
): Promise<VerifyReply> {
  return parseReply(
    verifyReplySchema,
    client.post('/auth/verify', { email, code, addsMembership }),
  );
}

export function revokeSession(client: ApiClient, refreshToken: string): Promise<void> {
  return expectNoContent(client.post('/auth/sign-out', { refreshToken }));
}
