import { createHmac, randomInt } from 'node:crypto';
import { MINUTE } from '@lahira/domain';
import type { Context } from '../context';
import { ApiError } from '../http/ApiError';
import { countAttempt, undoAttempt } from './attempts';
import type { Mail } from './mailer';

const CODE_LIFETIME = 10 * MINUTE;
const LOCK_TIME = 15 * MINUTE;
const WRONG_CODES_TO_LOCK = 5;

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

function isLocked(lockedUntil: Date | null, now: number): boolean {
  return lockedUntil !== null && lockedUntil.getTime() > now;
}

export async function sendCode(context: Context, email: string, ip: string): Promise<void> {
  const { db, mailer, now, secret } = context;
  const last = await db
    .selectFrom('signInCodes')
    .select('lockedUntil')
    .where('email', '=', email)
    .executeTakeFirst();
  if (last && isLocked(last.lockedUntil, now())) {
    throw new ApiError('locked');
  }
  await countAttempt(context, 'unusedCodesByNetwork', ip);
  await countAttempt(context, 'unusedCodesByEmail', email);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const issued = {
    codeHash: hashCode(secret, email, code),
    expiresAt: new Date(now() + CODE_LIFETIME),
  };
  await db
    .insertInto('signInCodes')
    .values({ email, ...issued })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(issued))
    .execute();
  try {
    await mailer.send(codeMail(email, code));
  } catch (cause) {
    // A mail outage must not use up the address's daily limit.
    await undoAttempt(context, 'unusedCodesByEmail', email);
    throw new ApiError('mail_failed', { cause });
  }
}

/** Returns the error code, because throwing it would roll back the count of wrong codes. */
function tryCode({ db, now, secret }: Context, email: string, code: string) {
  return db.transaction().execute(async (transaction) => {
    const issued = await transaction
      .selectFrom('signInCodes')
      .selectAll()
      .where('email', '=', email)
      .forUpdate()
      .executeTakeFirst();
    if (!issued) {
      return 'wrong_code';
    }
    if (isLocked(issued.lockedUntil, now())) {
      return 'locked';
    }

    const update = transaction.updateTable('signInCodes').where('email', '=', email);
    const voided = { codeHash: null, wrongCount: 0 };
    if (issued.codeHash === hashCode(secret, email, code) && issued.expiresAt.getTime() > now()) {
      await update.set(voided).execute();
      return 'accepted';
    }
    const wrongCount = issued.wrongCount + 1;
    const locked = { ...voided, lockedUntil: new Date(now() + LOCK_TIME) };
    await update.set(wrongCount < WRONG_CODES_TO_LOCK ? { wrongCount } : locked).execute();
    return 'wrong_code';
  });
}

export async function redeemCode(
  context: Context,
  email: string,
  code: string,
  ip: string,
): Promise<void> {
  const result = await tryCode(context, email, code);
  if (result !== 'accepted') {
    throw new ApiError(result);
  }
  await undoAttempt(context, 'unusedCodesByEmail', email);
  await undoAttempt(context, 'unusedCodesByNetwork', ip);
}
