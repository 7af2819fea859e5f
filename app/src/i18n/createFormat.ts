import { DAY, HOUR, localClock, localDay, MINUTE, ZONES, type TimeZone } from '@lahira/domain';

interface Conventions {
  tag: string;
  decimalMark: string;
  thousandsMark: string;
  clockMark: string;
  units: {
    minutes: string;
    hours: string;
    hoursAndMinutes(hours: number, minutes: number): string;
    days: string;
  };
}

/** Epoch milliseconds, or a stored ISO time. */
type Time = number | string;

export type Format = ReturnType<typeof createFormat>;

const toMilliseconds = (time: Time) => new Date(time).getTime();

export function createFormat(
  { tag, decimalMark, thousandsMark, clockMark, units }: Conventions,
  zone: TimeZone,
) {
  const clock = (time: Time) => localClock(toMilliseconds(time), zone).replace(':', clockMark);
  const date = (time: Time) => localDay(toMilliseconds(time), zone).split('-').reverse().join('/');
  const dateTime = (time: Time) => `${date(time)}, ${clock(time)}`;
  /** Without a thousands mark, as it is typed. */
  const plainNumber = (value: number) =>
    String(Math.round(value * 100) / 100).replace('.', decimalMark);
  const number = (value: number) =>
    plainNumber(value).replace(/\B(?=(\d{3})+(?!\d))/g, thousandsMark);

  return {
    clock,
    date,
    decimalMark,
    plainNumber,
    number,
    millilitres: (volume: number) => `${number(volume)} mL`,
    dateTime,
    dateTimeWithZone: (time: Time) => `${dateTime(time)} ${ZONES[zone].label}`,
    /** The clock alone on the same day as `now`, and with the date on any other. */
    moment: (time: Time, now: number) => (date(time) === date(now) ? clock(time) : dateTime(time)),
    month: (
      month: string,
      options: Intl.DateTimeFormatOptions = { month: 'long', year: 'numeric' },
    ) => new Date(`${month}-15T00:00:00Z`).toLocaleDateString(tag, options),
    duration(length: number): string {
      if (length >= 3 * DAY) {
        return `${Math.floor(length / DAY)} ${units.days}`;
      }
      const hours = Math.floor(length / HOUR);
      const minutes = Math.max(0, Math.floor((length % HOUR) / MINUTE));
      if (hours <= 0) {
        return `${minutes} ${units.minutes}`;
      }
      return minutes === 0 ? `${hours} ${units.hours}` : units.hoursAndMinutes(hours, minutes);
    },
  };
}
