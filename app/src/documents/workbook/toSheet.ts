import { clamp, DAY, minuteOf, ZONES, type TimeZone } from '@lahira/domain';
import type { Cell, FileContent, Sheet } from 'write-excel-file/universal-single-thread';
import { lightColors } from '@theme/colors';
import type { Column } from '../register/column';

const TIME_FORMATS = { date: 'yyyy-mm-dd', clock: 'hh:mm', dateTime: 'yyyy-mm-dd hh:mm' };

/** Under this format, an identifier stays text also when she edits it. */
const TEXT_FORMAT = '@';

const TITLE_STYLE = {
  fontWeight: 'bold',
  wrap: true,
  alignVertical: 'top',
  backgroundColor: lightColors.primaryLight,
} as const;

function toCell<Row>({ cellOf, shows }: Column<Row>, row: Row, zone: TimeZone): Cell {
  const value = cellOf(row);
  if (typeof value !== 'string') {
    return value;
  }
  if (!shows) {
    return { value, type: String, format: TEXT_FORMAT };
  }
  // A workbook has no time zones, and the library writes a date as it stands in UTC.
  const local = minuteOf(value) + ZONES[zone].offset;
  const sinceMidnight = local % DAY;
  const values = {
    date: new Date(local - sinceMidnight),
    clock: sinceMidnight / DAY,
    dateTime: new Date(local),
  };
  return { value: values[shows], format: TIME_FORMATS[shows] } as Cell;
}

/** In letters. A title wraps, so only its longest word needs to fit. */
function widthOf<Row>({ title, shows, cellOf }: Column<Row>, rows: Row[]): number {
  const cells = shows ? [TIME_FORMATS[shows]] : rows.map((row) => String(cellOf(row) ?? ''));
  const longest = Math.max(...[...title.split(' '), ...cells].map(({ length }) => length));
  return clamp(longest + 3, 10, 45);
}

export function toSheet<Row>(
  name: string,
  columns: Column<Row>[],
  rows: Row[],
  zone: TimeZone,
): Sheet<FileContent> {
  return {
    sheet: name,
    orientation: 'landscape',
    stickyRowsCount: 1,
    columns: columns.map((column) => ({ width: widthOf(column, rows) })),
    data: [
      columns.map(({ title }) => ({ value: title, ...TITLE_STYLE })),
      ...rows.map((row) => columns.map((column) => toCell(column, row, zone))),
    ],
  };
}
