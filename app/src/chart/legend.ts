import type { Words } from '@i18n/locale';
import { guideLine } from './guideLines';
import { heartRateMarks } from './heartRateLine';
import { box, cornerFold } from './marks';
import { OFF_SCALE_SYMBOLS } from './offScale';
import { descentMarks, dilationMarks } from './panels/cervix';
import { HATCHED_SECONDS, shade, shadingOf } from './panels/contractions';
import { pressureMarks } from './panels/vitals';
import { label, path, type Shape } from './shapes';
import { undecidedMarks, unsentMarks } from './withSyncMarks';

export const LEGEND_MARK_SIZE = { width: 44, height: 26 };

interface LegendRow {
  shapes: Shape[];
  meaning: string;
}

const MIDDLE = { x: 22, y: 13 };
const RISING = [
  { x: 8, y: 19 },
  { x: 36, y: 7 },
];
const FALLING = [
  { x: 8, y: 7 },
  { x: 36, y: 19 },
];
const CELL = { corner: { x: 11, y: 5 }, width: 22, height: 16 };

function contraction(seconds: number): Shape[] {
  return shade([{ ...CELL, shading: shadingOf(seconds) }], 'primary');
}

function cell(text: string): Shape[] {
  const outline = box(CELL.corner, CELL.width, CELL.height);
  return [...path([outline], { stroke: 'borderStrong', width: 0.8 }), label(text, MIDDLE)];
}

/** Each mark, drawn by the code that draws it on the chart, and what it means. */
export function legendOf({ legend, types, liquor, liquorLetters }: Words): LegendRow[] {
  const { from, to } = HATCHED_SECONDS;
  const dot = heartRateMarks([MIDDLE]);
  const fold = cornerFold({ x: CELL.corner.x + CELL.width, y: CELL.corner.y });
  const liquorCodes = Object.keys(liquorLetters) as (keyof typeof liquorLetters)[];
  const letters = liquorCodes.map((code) => `${liquorLetters[code]} = ${liquor[code]}`);

  return [
    { shapes: heartRateMarks(RISING), meaning: legend.heartRate },
    { shapes: heartRateMarks(RISING, true), meaning: legend.secondTwin },
    { shapes: cell(liquorLetters.C), meaning: [types.liquor, ...letters].join('\n') },
    { shapes: dilationMarks(RISING), meaning: legend.dilation },
    { shapes: descentMarks(FALLING), meaning: legend.descent },
    { shapes: guideLine('alert', RISING), meaning: legend.alertLine },
    { shapes: guideLine('action', RISING), meaning: legend.actionLine },
    { shapes: contraction(from - 1), meaning: legend.shortContraction(from) },
    { shapes: contraction(from), meaning: legend.mediumContraction(from, to) },
    { shapes: contraction(to + 1), meaning: legend.longContraction(to) },
    { shapes: pressureMarks([{ x: MIDDLE.x, y: 2, bottom: 24 }]), meaning: legend.bloodPressure },
    {
      shapes: [
        ...heartRateMarks([{ ...MIDDLE, x: 7, isAbnormal: true }]),
        ...dilationMarks([{ ...MIDDLE, isAbnormal: true }]),
        ...pressureMarks([{ x: 37, y: 3, bottom: 23, isAbnormal: true }]),
      ],
      meaning: legend.abnormal,
    },
    {
      shapes: [label(Object.values(OFF_SCALE_SYMBOLS).join(' '), MIDDLE)],
      meaning: legend.offScale,
    },
    {
      shapes: [...cell(liquorLetters.C), ...path([fold], { fill: 'textSecondary' })],
      meaning: legend.moreEntries,
    },
    { shapes: [...dot, ...unsentMarks([MIDDLE])], meaning: legend.unsent },
    { shapes: [...dot, ...undecidedMarks([MIDDLE])], meaning: legend.undecided },
  ];
}
