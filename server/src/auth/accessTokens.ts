import { MINUTE } from '@lahira/domain';
import { errors, jwtVerify, SignJWT, type CryptoKey } from 'jose';
import type { Context } from '../context';
import { ApiError } from '../http/ApiError';

const TOKEN_LIFE = 15 * MINUTE;

const keys = new Map<string, Promise<CryptoKey>>();

/** Imported once, since importing it costs more than checking a token with it. */
function keyFor(secret: string): Promise<CryptoKey> {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const key =
    keys.get(secret) ??
    crypto.subtle.importKey('raw', Buffer.from(secret), algorithm, false, ['sign', 'verify']);
  keys.set(secret, key);
  return key;
}

/** The role is only a hint for the phone: the server reads it afresh on every call. */
export async function signAccessToken(
  { now, secret }: Context,
  sessionId: string,
  role?: string,
): Promise<string> {
  return new SignJWT({ role })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(sessionId)
    .setExpirationTime(new Date(now() + TOKEN_LIFE))
    .sign(await keyFor(secret));
}

export async function sessionIdOf({ now, secret }: Context, token: string): Promise<string> {
  try {
    const { payload } = await jwtVerify<{ sub: string }>(token, await keyFor(secret), {
      algorithms: ['HS256'],
      requiredClaims: ['sub', 'exp'],
      currentDate: new Date(now()),
    });
    return payload.sub;
  } catch (error) {
    throw new ApiError(error instanceof errors.JWTExpired ? 'token_expired' : 'unauthorized');
  }
}
