import { HOUR } from '@lahira/domain';
import { describeDipstick } from '@text/describeReading';
import type { Axis } from '../axis';
import { written, writtenRow, type Written } from '../cells';
import { grid, HALF_HOUR, marginLabel, ROW_HEIGHT } from '../grid';
import type { ChartModel } from '../chartModel';
import { backdrop, combine, type Panel } from '../shapes';

const GAP = 2;

function writtenPanel(
  name: string,
  axis: Axis,
  cellLength: number,
  rows: [title: string, entries: Written[]][],
): Panel {
  const topOf = (row: number) => GAP + row * ROW_HEIGHT;
  return {
    name,
    height: topOf(rows.length) + GAP,
    labels: rows.map(([title], row) => marginLabel(title, topOf(row + 0.5))),
    ...combine(
      backdrop(grid(axis, GAP, rows.length, ROW_HEIGHT, cellLength)),
      ...rows.map(([, entries], row) => writtenRow(axis, topOf(row), entries, cellLength)),
    ),
  };
}

export function liquorPanel(model: ChartModel): Panel {
  const { shortTypes, liquorLetters } = model.locale.words;
  return writtenPanel('liquor', model.axis, HALF_HOUR, [
    [shortTypes.liquor, written(model, 'liquor', ({ code }) => ({ text: liquorLetters[code] }))],
    [
      shortTypes.moulding,
      written(model, 'moulding', ({ grade }) => ({ text: String(grade), concern: grade })),
    ],
  ]);
}

export function oxytocinPanel({ axis, infusions, locale: { words, format } }: ChartModel): Panel {
  const strengths = infusions.map(({ id, at, unitsPerL }) => ({
    id,
    at,
    text: unitsPerL === undefined ? '' : format.number(unitsPerL),
  }));
  const rates = infusions.map(({ id, at, dropsPerMin }) => ({ id, at, text: String(dropsPerMin) }));
  return writtenPanel('oxytocin', axis, HALF_HOUR, [
    [words.chart.oxytocin, strengths],
    [words.chart.drops, rates],
  ]);
}

export function temperaturePanel(model: ChartModel): Panel {
  const { words, format } = model.locale;
  const temperatures = written(model, 'temp', ({ celsius }) => ({
    text: format.number(celsius),
    concern: Math.abs(celsius - 36.5),
  }));
  return writtenPanel('temp', model.axis, HOUR, [[`${words.shortTypes.temp} °C`, temperatures]]);
}

export function urinePanel(model: ChartModel): Panel {
  const { readings } = model.locale.words;
  const dipsticks = (test: 'protein' | 'acetone') =>
    written(model, 'urine', ({ id, [test]: grade }) =>
      grade === undefined
        ? undefined
        : {
            text: describeDipstick(grade),
            concern: grade,
            isAbnormal: grade > 0 && model.abnormalIds.has(id),
          },
    );
  const volumes = written(model, 'urine', ({ ml }) =>
    ml === undefined ? undefined : { text: String(ml), isAbnormal: false },
  );
  return writtenPanel('urine', model.axis, HOUR, [
    [readings.protein, dipsticks('protein')],
    [readings.acetone, dipsticks('acetone')],
    [readings.volume, volumes],
  ]);
}
