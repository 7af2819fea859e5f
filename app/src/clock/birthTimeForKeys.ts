import { isOnServer, minuteOf, type Labour } from '@lahira/domain';

/**
 * The time that keys count from. Until the birth is sent they keep its seconds, so that a
 * correction of the clock moves their times together with it: see `isFromClock`.
 */
export function birthTimeForKeys(birthAt: string, { births }: Labour): number {
  const isSent = births.some((birth) => birth.birthAt === birthAt && isOnServer(birth));
  return isSent ? minuteOf(birthAt) : Date.parse(birthAt);
}
