import { verifyReplySchema, type VerifyReply } from '@lahira/domain';
import { expectNoContent, parseReply, type ApiClient } from '../client';

export function requestCode(client: ApiClient, email: string): Promise<void> {
  return expectNoContent(client.post('/auth/code', { email }));
}

export function verifyCode(client: ApiClient, email: string, code: string): Promise<VerifyReply> {
  return parseReply(verifyReplySchema, client.post('/auth/verify', { email, code }));
}

export function revokeSession(client: ApiClient, refreshToken: string): Promise<void> {
  return expectNoContent(client.post('/auth/sign-out', { refreshToken }));
}
