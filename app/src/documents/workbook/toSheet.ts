import { clamp, DAY, minuteOf, ZONES, type TimeZone } from '@lahira/domain';
import type { Cell, FileContent, Sheet } from 'write-excel-file/universal-single-thread';
import { lightColors } from '@theme/colors';
import type { Column, TimePart } from '../register/column';

const TIME_FORMATS = { date: 'yyyy-mm-dd', clock: 'hh:mm', dateTime: 'yyyy-mm-dd hh:mm' };

/** Under this format, an identifier stays text also when she edits it. */
const TEXT_FORMAT = '@';

const TITLE_STYLE = {
  fontWeight: 'bold',
  wrap: true,
  alignVertical: 'top',
  backgroundColor: lightColors.primaryLight,
} as const;

function timeCell(time: string, shows: TimePart, zone: TimeZone): Cell {
  // A workbook has no time zones, and the library writes a date as it stands in UTC.
  const local = minuteOf(time) + ZONES[zone].offset;
  const sinceMidnight = local % DAY;
  const format = TIME_FORMATS[shows];
  switch (shows) {
    case 'date':
      return { value: new Date(local - sinceMidnight), format };
    case 'clock':
      return { value: sinceMidnight / DAY, format };
    case 'dateTime':
      return { value: new Date(local), format };
  }
}

function toCell<Row>({ cellOf, shows }: Column<Row>, row: Row, zone: TimeZone): Cell {
  const value = cellOf(row);
  // With a format, the library would write out an empty cell too.
  if (typeof value !== 'string' || value === '') {
    return value;
  }
  return shows ? timeCell(value, shows, zone) : { value, type: String, format: TEXT_FORMAT };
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
