import { HOUR, measuredOf, OBSERVATION_TYPES, type ObservationType } from '@lahira/domain';
import type { ChartRow, TextPanel } from '@observations/ObservationView';
import { viewOf } from '@observations/observationViews';
import type { Axis } from '../axis';
import { textRow, type TextCell } from '../cells';
import type { ChartModel } from '../chartModel';
import { grid, HALF_HOUR, marginLabel, ROW_HEIGHT } from '../grid';
import { combine, staticShapes, type Panel } from '../shapes';

const GAP = 2;

interface Row {
  title: string;
  cells: TextCell[];
}

function textPanel(name: string, axis: Axis, cellLength: number, rows: Row[]): Panel {
  const topOf = (row: number) => GAP + row * ROW_HEIGHT;
  return {
    name,
    height: topOf(rows.length) + GAP,
    labels: rows.map(({ title }, row) => marginLabel(title, topOf(row + 0.5))),
    ...combine(
      staticShapes(grid(axis, GAP, rows.length, ROW_HEIGHT, cellLength)),
      ...rows.map(({ cells }, row) => textRow(axis, topOf(row), cells, cellLength)),
    ),
  };
}

function fillRow(
  { readings, abnormalIds, locale }: ChartModel,
  type: ObservationType,
  row: ChartRow<object>,
): Row {
  const cells: TextCell[] = [];
  for (const reading of measuredOf(readings, type)) {
    const cell = row.cell(reading, locale);
    if (cell) {
      const { id, at } = reading;
      const { text, priority, canBeAbnormal = true } = cell;
      cells.push({ id, at, text, priority, isAbnormal: canBeAbnormal && abnormalIds.has(id) });
    }
  }
  return { title: row.title(locale.words), cells };
}

/** A panel with every row that an observation type puts in it. */
function observationPanel(model: ChartModel, name: TextPanel, cellLength: number): Panel {
  const rows = OBSERVATION_TYPES.flatMap((type) => {
    const { chart } = viewOf(type);
    if (chart === 'graph' || chart === 'table only') {
      return [];
    }
    return chart.filter(({ panel }) => panel === name).map((row) => fillRow(model, type, row));
  });
  return textPanel(name, model.axis, cellLength, rows);
}

export const liquorPanel = (model: ChartModel) => observationPanel(model, 'liquor', HALF_HOUR);
export const temperaturePanel = (model: ChartModel) => observationPanel(model, 'temp', HOUR);
export const urinePanel = (model: ChartModel) => observationPanel(model, 'urine', HOUR);

export function oxytocinPanel({ axis, infusions, locale: { words, format } }: ChartModel): Panel {
  const strengths = infusions.map(({ id, at, unitsPerL }) => ({
    id,
    at,
    text: unitsPerL === undefined ? '' : format.number(unitsPerL),
  }));
  const rates = infusions.map(({ id, at, dropsPerMin }) => ({ id, at, text: String(dropsPerMin) }));
  return textPanel('oxytocin', axis, HALF_HOUR, [
    { title: words.chart.oxytocin, cells: strengths },
    { title: words.chart.drops, cells: rates },
  ]);
}
