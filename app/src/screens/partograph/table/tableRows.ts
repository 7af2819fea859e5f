import {
  entriesOf,
  MINUTE,
  readingValueOf,
  twinNumberOf,
  type Assessment,
  type Entry,
  type Labour,
  type ObservationType,
} from '@lahira/domain';
import type { Locale } from '@i18n/locale';
import { describeValue, nameOfType } from '@text/describeReading';
import { eventRowOf, withMilestones, type EventRow } from './eventRows';

export interface Cell {
  entry: Entry;
  type: ObservationType;
  /** The title of its column. Each twin has columns of its own. */
  column: string;
  text: string;
  isAbnormal: boolean;
}

export interface RoundRow {
  key: string;
  at: number;
  cells: Cell[];
}

export type Row = RoundRow | EventRow;

/** A round's readings are saved one by one, and counting contractions takes this long. */
const LONGEST_ROUND = 10 * MINUTE;

function belongsTo(round: RoundRow, { at, cells }: RoundRow): boolean {
  const isRepeat = cells.some(({ column }) => round.cells.some((cell) => cell.column === column));
  return !isRepeat && at - round.at <= LONGEST_ROUND;
}

function joinRounds(rows: Row[]): Row[] {
  const joined: Row[] = [];
  for (const row of rows) {
    const last = joined.at(-1);
    if (last && 'cells' in last && 'cells' in row && belongsTo(last, row)) {
      last.cells.push(...row.cells);
    } else {
      joined.push(row);
    }
  }
  return joined;
}

/** A row for each round, and the events between them, the newest first. */
export function tableRows(labour: Labour, { abnormalIds }: Assessment, locale: Locale): Row[] {
  const { words } = locale;

  function rowOf(entry: Entry): Row {
    const {
      at,
      record: { id: key },
    } = entry;
    const isAbnormal = abnormalIds.has(key);
    if (entry.entity !== 'observation' || entry.record.type === 'sign') {
      return eventRowOf(entry, isAbnormal, labour, locale);
    }
    const { type, fetus = 1 } = entry.record;
    const column = nameOfType(type, words, twinNumberOf(labour.case, fetus));
    const text = describeValue(readingValueOf(type, entry.record), locale);
    return { key, at, cells: [{ entry, type, column, text, isAbnormal }] };
  }

  return joinRounds(withMilestones(entriesOf(labour).map(rowOf), labour, words)).reverse();
}
