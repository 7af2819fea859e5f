import Papa from 'papaparse';

export type CsvCell = string | number | undefined;

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

/** Papa Parse's own pattern misses a formula that runs over several lines. */
const STARTS_A_FORMULA = /^[=+\-@\t\r]/;

/** A program may split at either of these, whichever the file uses. */
const HAS_DELIMITER = /[,;]/;

export function toCsv(rows: CsvCell[][], delimiter: ',' | ';'): string {
  return (
    BYTE_ORDER_MARK +
    Papa.unparse(rows, {
      delimiter,
      escapeFormulae: STARTS_A_FORMULA,
      quotes: (cell: CsvCell) => HAS_DELIMITER.test(String(cell)),
    })
  );
}
