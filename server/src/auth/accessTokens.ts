import { MINUTE } from '@lahira/domain';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Context } from '../context';
import { ApiError } from '../http/ApiError';

const TOKEN_LIFETIME = 15 * MINUTE;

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
    .sign(Buffer.from(secret));
}

/** Returns the id of the token's session. */
export async function verifyAccessToken({ now, secret }: Context, token: string): Promise<string> {
  try {
    const { payload } = await jwtVerify<{ sub: string }>(token, Buffer.from(secret), {
      algorithms: ['HS256'],
      requiredClaims: ['sub', 'exp'],
      currentDate: new Date(now()),
    });
    return payload.sub;
  } catch (error) {
    throw new ApiError(error instanceof errors.JWTExpired ? 'token_expired' : 'unauthorized');
  }
}
