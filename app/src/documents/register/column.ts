import type { Locale } from '@i18n/locale';

export type TimePart = 'date' | 'clock' | 'dateTime';

/** A column of a table that is written both as CSV and as a sheet of the workbook. */
export interface Column<Row> {
  title: string;
  /** Which part of a stored time it shows. Without it, the value is text or a number. */
  shows?: TimePart;
  /** For an identifier: what CSV puts before it, so that no program reads it as a number. */
  csvPrefix?: string;
  cellOf(row: Row): string | number | undefined;
}

export interface ColumnContext {
  locale: Locale;
  nameOf(userId: string): string;
}
