import { clamp, groupBy, measuredOf, type Measured, type ObservationType } from '@lahira/domain';
import { endOf, xOf, type Axis } from './axis';
import { HALF_HOUR, ROW_HEIGHT } from './grid';
import { cornerFold, line } from './marks';
import type { ChartModel } from './chartModel';
import { label, path, type Drawing } from './shapes';

interface CellEntry {
  id: string;
  at: number;
  isAbnormal?: boolean;
  /** Decides between two that are both abnormal, or both normal. */
  concern?: number;
}

interface Cell<Shown> {
  x: number;
  width: number;
  shown: Shown;
  ids: string[];
}

function leastAbnormalFirst(a: CellEntry, b: CellEntry): number {
  return (
    Number(a.isAbnormal ?? false) - Number(b.isAbnormal ?? false) ||
    (a.concern ?? 0) - (b.concern ?? 0)
  );
}

/** Sorts entries into columns. A cell with several shows the most abnormal, or else the latest. */
export function cellsOf<Shown extends CellEntry>(
  axis: Axis,
  entries: Shown[],
  length = HALF_HOUR,
): Cell<Shown>[] {
  const columnOf = ({ at }: Shown) =>
    Math.floor((clamp(at, axis.start, endOf(axis) - 1) - axis.start) / length);
  return [...groupBy(entries, columnOf)].map(([column, held]) => {
    const x = xOf(axis, axis.start + column * length);
    return {
      x,
      width: xOf(axis, axis.start + (column + 1) * length) - x,
      shown: held.reduce((shown, entry) => (leastAbnormalFirst(shown, entry) > 0 ? shown : entry)),
      ids: held.map(({ id }) => id),
    };
  });
}

export function foldsOf(cells: Cell<unknown>[], top: number): string[] {
  return cells
    .filter(({ ids }) => ids.length > 1)
    .map(({ x, width }) => cornerFold({ x: x + width, y: top }));
}

export type Written = CellEntry & { text: string };

/** A row of cells with a letter or a number in each. An abnormal one is red and underlined. */
export function writtenRow(axis: Axis, top: number, entries: Written[], length: number): Drawing {
  const cells = cellsOf(axis, entries, length);
  const middleOf = ({ x, width }: Cell<Written>) => ({ x: x + width / 2, y: top + ROW_HEIGHT / 2 });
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

/** What a row writes for each reading of a type. A reading that `write` skips takes no cell. */
export function written<Type extends ObservationType>(
  { readings, abnormalIds }: ChartModel,
  type: Type,
  write: (reading: Measured<Type>) => Omit<Written, 'id' | 'at'> | undefined,
): Written[] {
  return measuredOf(readings, type).flatMap((reading) => {
    const { id, at } = reading;
    const cell = write(reading);
    return cell ? { id, at, isAbnormal: abnormalIds.has(id), ...cell } : [];
  });
}
