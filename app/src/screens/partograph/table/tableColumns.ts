import {
  clamp,
  groupBy,
  OBSERVATION_TYPES,
  typesInOrder,
  type ObservationType,
} from '@lahira/domain';
import { textWidth } from '@chart/shapes';
import type { Phase } from '@observations/ObservationView';
import { typesIn, viewOf } from '@observations/observationViews';
import { flagged } from '@text/describeReading';
import { size } from '@theme/metrics';
import { textStyles } from '@theme/typography';
import type { Cell, Row } from './tableRows';

export interface Column {
  title: string;
  width: number;
}

const PADDING = 6;

/** A longer value takes a second line. */
const WIDEST = 130;

function widthFor(title: string, cells: Cell[], textScale: number): number {
  const widest = Math.max(
    textWidth(title, textStyles.caption.fontSize),
    ...cells.map(({ text, isAbnormal }) =>
      textWidth(flagged(text, isAbnormal), textStyles.label.fontSize),
    ),
  );
  return clamp(Math.ceil(widest * textScale) + PADDING, size.touch, WIDEST);
}

/** A column for each kind of reading that was taken. Those that matter most in this phase come first. */
export function tableColumns(rows: Row[], phase: Phase, textScale: number): Column[] {
  const order: ObservationType[] = [
    ...typesInOrder((type) => viewOf(type).latestValues[phase]),
    ...typesIn(phase),
    ...OBSERVATION_TYPES,
  ];
  const cells = rows.flatMap((row) => ('cells' in row ? row.cells : []));
  return [...groupBy(cells, ({ column }) => column).values()]
    .sort(
      ([a], [b]) =>
        order.indexOf(a.type) - order.indexOf(b.type) || a.column.localeCompare(b.column),
    )
    .map((inColumn) => {
      const title = inColumn[0].column;
      return { title, width: widthFor(title, inColumn, textScale) };
    });
}
