import { HOUR, toIso } from './time';

export const TIME_ZONES = ['Asia/Jakarta', 'Asia/Makassar', 'Asia/Jayapura'] as const;
export type TimeZone = (typeof TIME_ZONES)[number];

/** Indonesia has no daylight saving, so each zone is one fixed offset. */
export const ZONES: Record<TimeZone, { label: string; offset: number }> = {
  'Asia/Jakarta': { label: 'WIB', offset: 7 * HOUR },
  'Asia/Makassar': { label: 'WITA', offset: 8 * HOUR },
  'Asia/Jayapura': { label: 'WIT', offset: 9 * HOUR },
};

/** The calendar day in the zone, as YYYY-MM-DD. */
export function localDay(time: number, zone: TimeZone): string {
  return toIso(time + ZONES[zone].offset).slice(0, 10);
}

/** The calendar month in the zone, as YYYY-MM. */
export function localMonth(time: number, zone: TimeZone): string {
  return localDay(time, zone).slice(0, 7);
}

/** The wall clock in the zone, as HH:mm. */
export function localClock(time: number, zone: TimeZone): string {
  return toIso(time + ZONES[zone].offset).slice(11, 16);
}

export function startOfLocalDay(day: string, zone: TimeZone): number {
  return Date.parse(`${day}T00:00:00Z`) - ZONES[zone].offset;
}

export function addMonths(month: string, count: number): string {
  const first = new Date(`${month}-01T00:00:00Z`);
  first.setUTCMonth(first.getUTCMonth() + count);
  return first.toISOString().slice(0, 7);
}
