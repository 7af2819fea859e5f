import { webcrypto } from 'node:crypto';
import { MINUTE } from '@lahira/domain';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Context } from '../context';
import { ApiError } from '../http/ApiError';

const TOKEN_LIFETIME = 15 * MINUTE;

/** By secret. Given raw bytes, jose would import the key again for every request. */
const keys = new Map<string, Promise<webcrypto.CryptoKey>>();

function keyOf(secret: string): Promise<webcrypto.CryptoKey> {
  let key = keys.get(secret);
  if (!key) {
    const algorithm = { name: 'HMAC', hash: 'SHA-256' };
    key = webcrypto.subtle.importKey('raw', Buffer.from(secret), algorithm, false, [
      'sign',
      'verify',
    ]);
    keys.set(secret, key);
  }
  return key;
}

/** The role is only a hint for the phone: the server reads it from the database on each call. */
export async function signAccessToken(
  { now, secret }: Context,
  sessionId: string,
  role?: string,
): Promise<string> {
  return new SignJWT({ role })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(sessionId)
    .setExpirationTime(new Date(now() + TOKEN_LIFETIME))
    .sign(await keyOf(secret));
}

/** Returns the id of the token's session. */
export async function verifyAccessToken({ now, secret }: Context, token: string): Promise<string> {
  try {
    const { payload } = await jwtVerify<{ sub: string }>(token, await keyOf(secret), {
      algorithms: ['HS256'],
      requiredClaims: ['sub', 'exp'],
      currentDate: new Date(now()),
    });
    return payload.sub;
  } catch (error) {
    throw new ApiError(error instanceof errors.JWTExpired ? 'token_expired' : 'unauthorized');
  }
}
