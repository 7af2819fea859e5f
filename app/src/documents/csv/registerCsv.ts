import { localClock, localDay, type RegisterRow, type TimeZone } from '@lahira/domain';
import type { Column, ColumnContext } from '../register/column';
import { registerColumns } from '../register/registerColumns';
import { toCsv, type CsvCell } from './toCsv';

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
    const date = localDay(Date.parse(value), zone);
    const clock = localClock(Date.parse(value), zone);
    return { date, clock, dateTime: `${date} ${clock}` }[shows];
  }
  return csvPrefix && !value.startsWith(csvPrefix) ? `${csvPrefix} ${value}` : value;
}

/** It has one form in every language: commas, decimal points and ISO dates. */
export function registerCsv(register: RegisterRow[], context: ColumnContext): string {
  const columns = registerColumns(context);
  const rows = register.map((row) =>
    columns.map((column) => toCell(column, row, context.locale.timeZone)),
  );
  return toCsv([columns.map(({ title }) => title), ...rows], ',');
}
