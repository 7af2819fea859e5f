import { DAY, FUTURE_ALLOWANCE, MINUTE } from '@lahira/domain';
import type { Locale } from '@i18n/locale';

export function describeAge(age: number, { words, format }: Locale): string {
  if (age < -FUTURE_ALLOWANCE) {
    return words.common.wrongTime;
  }
  return age < MINUTE ? words.common.justNow : words.common.ago(format.duration(age));
}

export function describeLastSync(
  syncedAt: number | string | undefined,
  now: number,
  { words, format }: Locale,
): string {
  return syncedAt === undefined
    ? words.sync.never
    : words.sync.lastSynced(format.moment(syncedAt, now));
}

/** How long until something is due. Nothing is due a day from now, unless a clock is wrong. */
export function describeWait(wait: number, { words, format }: Locale): string {
  if (wait > 0) {
    return wait > DAY ? words.common.wrongTime : words.due.in(format.duration(wait));
  }
  return wait === 0 ? words.due.now : words.due.late(format.duration(-wait));
}
