import { FUTURE_ALLOWANCE, MINUTE } from '@lahira/domain';
import type { Locale } from './locale';

export function describeAge(age: number, { words, format }: Locale): string {
  if (age < -FUTURE_ALLOWANCE) {
    return words.common.datedAhead;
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
