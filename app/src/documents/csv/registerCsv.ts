import { localClock, localDay, type RegisterRow, type TimeZone } from '@lahira/domain';
import type { Column, ColumnContext, TimePart } from '../register/column';
import { registerColumns } from '../register/registerColumns';
import { toCsv, type CsvCell } from './toCsv';

function timeCell(time: number, shows: TimePart, zone: TimeZone): string {
  switch (shows) {
    case 'date':
      return localDay(time, zone);
    case 'clock':
      return localClock(time, zone);
    case 'dateTime':
      return `${localDay(time, zone)} ${localClock(time, zone)}`;
  }
}

function toCell(
  { cellOf, shows, csvPrefix }: Column<RegisterRow>,
  row: RegisterRow,
  zone: TimeZone,
): CsvCell {
  const value = cellOf(row);
  if (typeof value !== 'string' || value === '') {
    return value;
  }
  if (shows) {
    return timeCell(Date.parse(value), shows, zone);
  }
  return csvPrefix && !value.startsWith(csvPrefix) ? `${csvPrefix} ${value}` : value;
}

/** Programs import it, so it has one form in every language: commas, decimal points and ISO dates. */
export function registerCsv(register: RegisterRow[], context: ColumnContext): string {
  const columns = registerColumns(context);
  const rows = register.map((row) =>
    columns.map((column) => toCell(column, row, context.locale.timeZone)),
  );
  return toCsv([columns.map(({ title }) => title), ...rows], ',');
}
