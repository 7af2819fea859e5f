import { groupBy } from '@lahira/domain';
import { xOf, type Axis } from './axis';
import { HALF_HOUR, ROW_HEIGHT } from './grid';
import { cornerFold, line } from './marks';
import { label, path, type Drawing } from './shapes';

interface CellEntry {
  id: string;
  at: number;
  isAbnormal?: boolean;
  /** Decides between two that are both abnormal, or both normal. */
  priority?: number;
}

interface Cell<Shown> {
  x: number;
  width: number;
  shown: Shown;
  ids: string[];
}

function entryToShow<Entry extends CellEntry>(earlier: Entry, later: Entry): Entry {
  if (Boolean(earlier.isAbnormal) !== Boolean(later.isAbnormal)) {
    return earlier.isAbnormal ? earlier : later;
  }
  return (earlier.priority ?? 0) > (later.priority ?? 0) ? earlier : later;
}

/** Sorts entries into columns. A cell with several shows the most abnormal, or else the latest. */
export function cellsOf<Shown extends CellEntry>(
  axis: Axis,
  entries: Shown[],
  length = HALF_HOUR,
): Cell<Shown>[] {
  const columnOf = ({ at }: Shown) => Math.floor((at - axis.start) / length);
  return [...groupBy(entries, columnOf)].map(([column, inCell]) => {
    const x = xOf(axis, axis.start + column * length);
    return {
      x,
      width: xOf(axis, axis.start + (column + 1) * length) - x,
      shown: inCell.reduce(entryToShow),
      ids: inCell.map(({ id }) => id),
    };
  });
}

export function foldsOf(cells: Cell<unknown>[], top: number): string[] {
  return cells
    .filter(({ ids }) => ids.length > 1)
    .map(({ x, width }) => cornerFold({ x: x + width, y: top }));
}

export type TextCell = CellEntry & { text: string };

/** A row of cells with a letter or a number in each. An abnormal one is red and underlined. */
export function textRow(axis: Axis, top: number, entries: TextCell[], length: number): Drawing {
  const cells = cellsOf(axis, entries, length);
  const middleOf = ({ x, width }: Cell<TextCell>) => ({
    x: x + width / 2,
    y: top + ROW_HEIGHT / 2,
  });
  const underlineY = top + ROW_HEIGHT - 1.5;
  const underlines = cells
    .filter(({ shown }) => shown.isAbnormal)
    .map(({ x, width }) =>
      line([
        { x: x + 3, y: underlineY },
        { x: x + width - 3, y: underlineY },
      ]),
    );
  return {
    shapes: [
      ...cells.map((cell) =>
        label(cell.shown.text, middleOf(cell), {
          color: cell.shown.isAbnormal ? 'danger' : 'text',
        }),
      ),
      ...path(underlines, { stroke: 'danger', width: 1.5 }),
      ...path(foldsOf(cells, top), { fill: 'textSecondary' }),
    ],
    targets: cells.map((cell) => ({ ...middleOf(cell), ids: cell.ids })),
  };
}
