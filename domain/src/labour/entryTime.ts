import { isAhead, startOfMinute } from '../time';

export type EntryTimeVerdict = 'fine' | 'ahead' | 'before_admission' | 'clock_gone_back';

/** The form's rule on when an entry may be dated. The server never applies it. */
export function checkEntryTime(time: number, admittedAt: number, now: number): EntryTimeVerdict {
  // She cannot have been admitted in the future, so then it is the phone that is wrong.
  const hasClockGoneBack = isAhead(admittedAt, now);
  if (startOfMinute(time) < startOfMinute(admittedAt)) {
    return hasClockGoneBack ? 'clock_gone_back' : 'before_admission';
  }
  return isAhead(time, now) && !hasClockGoneBack ? 'ahead' : 'fine';
}
