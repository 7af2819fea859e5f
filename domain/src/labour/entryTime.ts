import { isAhead, startOfMinute } from '../time';

export type EntryTimeVerdict = 'fine' | 'ahead' | 'before_admission';

/** The form's rule on when an entry may be dated. The server never applies it. */
export function checkEntryTime(time: number, admittedAt: number, now: number): EntryTimeVerdict {
  if (startOfMinute(time) < startOfMinute(admittedAt)) {
    return 'before_admission';
  }
  return isAhead(time, now) ? 'ahead' : 'fine';
}
