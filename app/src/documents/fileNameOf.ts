import { localClock, localDay } from '@lahira/domain';
import type { DocumentData } from './documentData';

/**
 * The title, the time of her admission and the end of the case's id. It does not say who she is,
 * because a file's name shows in notifications and download folders.
 */
export function fileNameOf(title: string, { labour, locale: { timeZone } }: DocumentData): string {
  const admittedAt = Date.parse(labour.case.admittedAt);
  const clock = localClock(admittedAt, timeZone).replace(':', '');
  return `${title} ${localDay(admittedAt, timeZone)} ${clock} ${labour.case.id.slice(-6)}`;
}
