import { HOUR } from '@lahira/domain';
import { describeDipstick } from '@i18n/describeReading';
import type { Axis } from '../axis';
import { written, writtenRow, type Written } from '../cells';
import { grid, HALF_HOUR, marginLabel, ROW_HEIGHT } from '../grid';
import type { Scene } from '../scene';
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

export function liquorPanel(scene: Scene): Panel {
  const { shortTypes, liquorLetters } = scene.locale.words;
  return writtenPanel('liquor', scene.axis, HALF_HOUR, [
    [shortTypes.liquor, written(scene, 'liquor', ({ code }) => ({ text: liquorLetters[code] }))],
    [
      shortTypes.moulding,
      written(scene, 'moulding', ({ grade }) => ({ text: String(grade), concern: grade })),
    ],
  ]);
}

export function oxytocinPanel({ axis, infusions, locale: { words, format } }: Scene): Panel {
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

export function temperaturePanel(scene: Scene): Panel {
  const { words, format } = scene.locale;
  const temperatures = written(scene, 'temp', ({ celsius }) => ({
    text: format.number(celsius),
    concern: Math.abs(celsius - 36.5),
  }));
  return writtenPanel('temp', scene.axis, HOUR, [[`${words.shortTypes.temp} °C`, temperatures]]);
}

export function urinePanel(scene: Scene): Panel {
  const { readings } = scene.locale.words;
  const dipsticks = (test: 'protein' | 'acetone') =>
    written(scene, 'urine', ({ id, [test]: grade }) =>
      grade === undefined
        ? undefined
        : {
            text: describeDipstick(grade),
            concern: grade,
            isAbnormal: grade > 0 && scene.abnormalIds.has(id),
          },
    );
  const volumes = written(scene, 'urine', ({ ml }) =>
    ml === undefined ? undefined : { text: String(ml), isAbnormal: false },
  );
  return writtenPanel('urine', scene.axis, HOUR, [
    [readings.protein, dipsticks('protein')],
    [readings.acetone, dipsticks('acetone')],
    [readings.volume, volumes],
  ]);
}
