import Papa from 'papaparse';
import type { Locale } from '@i18n/locale';

export type CsvCell = string | number | undefined;

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

/** Papa Parse's own pattern misses a formula that runs over several lines. */
const STARTS_A_FORMULA = /^[=+\-@\t\r]/;

/** Where the decimal mark is a comma, Excel expects semicolons between the columns. */
export function toCsv(rows: CsvCell[][], { format }: Locale): string {
  const cells = rows.map((row) =>
    row.map((cell) => (typeof cell === 'number' ? format.plainNumber(cell) : cell)),
  );
  const delimiter = format.decimalMark === ',' ? ';' : ',';
  return BYTE_ORDER_MARK + Papa.unparse(cells, { delimiter, escapeFormulae: STARTS_A_FORMULA });
}
