import { createHmac, randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LIFETIME } from '@lahira/domain';
import type { Context } from '../context';
import { ApiError } from '../http/ApiError';
import {
  clearAttempts,
  countAttempt,
  requireAttemptsLeft,
  restartWindow,
  undoAttempt,
} from './attempts';
import { SlowMailError, type Mail } from './mailer';

/** An HMAC, because a plain hash of six digits can be reversed by trying every code. */
function hashCode(secret: string, email: string, code: string): string {
  return createHmac('sha256', secret).update(`sign-in ${email} ${code}`).digest('hex');
}

function codeMail(to: string, code: string): Mail {
  return {
    to,
    subject: 'Kode masuk Lahira / Your Lahira sign-in code',
    text: [
      code,
      'Masukkan kode ini di Lahira dalam 10 menit. Jangan berikan kepada siapa pun.',
      'Enter this code in Lahira within 10 minutes. Do not give it to anyone.',
    ].join('\n\n'),
  };
}

/** Earlier codes stay valid, since mail can arrive late and out of order. */
export async function sendCode(context: Context, email: string, ip: string): Promise<void> {
  const { db, mailer, now, secret } = context;
  await requireAttemptsLeft(context, 'wrongCodesByEmail', email);
  await countAttempt(context, 'unusedCodesByNetwork', ip);
  await countAttempt(context, 'unusedCodesByEmail', email);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const expiresAt = new Date(now() + SIGN_IN_CODE_LIFETIME);
  await db
    .insertInto('signInCodes')
    .values({ email, codeHash: hashCode(secret, email, code), expiresAt })
    .onConflict((conflict) => conflict.columns(['email', 'codeHash']).doUpdateSet({ expiresAt }))
    .execute();

  try {
    await mailer.send(codeMail(email, code));
  } catch (cause) {
    if (cause instanceof SlowMailError) {
      throw new ApiError('mail_slow', { cause });
    }
    // A mail outage must not use up the address's limit, nor leave uncounted codes to guess at.
    await spendCode(context, email, code);
    await undoAttempt(context, 'unusedCodesByEmail', email);
    throw new ApiError('mail_failed', { cause });
  }
}

/** Deletes the code, and returns whether it was live. */
async function spendCode(
  { db, now, secret }: Context,
  email: string,
  code: string,
): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('signInCodes')
    .where('email', '=', email)
    .where('codeHash', '=', hashCode(secret, email, code))
    .where('expiresAt', '>', new Date(now()))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

async function hasLiveCode({ db, now }: Context, email: string): Promise<boolean> {
  const live = await db
    .selectFrom('signInCodes')
    .select('email')
    .where('email', '=', email)
    .where('expiresAt', '>', new Date(now()))
    .executeTakeFirst();
  return live !== undefined;
}

export async function redeemCode(
  context: Context,
  email: string,
  code: string,
  ip: string,
): Promise<void> {
  if (!(await hasLiveCode(context, email))) {
    // There is nothing to guess, so this try does not count towards a lock.
    await requireAttemptsLeft(context, 'wrongCodesByEmail', email);
    throw new ApiError('wrong_code');
  }

  const { isLast } = await countAttempt(context, 'wrongCodesByEmail', email);
  if (await spendCode(context, email, code)) {
    await clearAttempts(context, 'wrongCodesByEmail', email);
    await undoAttempt(context, 'unusedCodesByEmail', email);
    await undoAttempt(context, 'unusedCodesByNetwork', ip);
    return;
  }
  if (isLast) {
    await restartWindow(context, 'wrongCodesByEmail', email);
    throw new ApiError('locked');
  }
  throw new ApiError('wrong_code');
}
