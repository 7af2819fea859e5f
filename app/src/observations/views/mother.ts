import { DIPSTICK_CODES, LIMITS, series } from '@lahira/domain';
import { joinParts } from '@utils/joinParts';
import { codeInput, numberInput, tensFrom } from '../inputs';
import type { ChartCell, ObservationViews } from '../ObservationView';

function describeDipstick(grade: number): string {
  return grade === 0 ? '−' : '+'.repeat(grade);
}

function dipstickCell(grade?: number): ChartCell | undefined {
  if (grade === undefined) {
    return undefined;
  }
  return {
    text: describeDipstick(grade),
    priority: grade,
    canBeAbnormal: grade >= LIMITS.dipstick.plusesFrom,
  };
}

export const motherViews = {
  pulse: {
    inputs: ({ types, units }) => [
      numberInput('valueNum', 'pulse', types.pulse, {
        caption: units.bpm,
        midpoint: 80,
        ...tensFrom(40),
      }),
    ],
    describe: ({ bpm }) => String(bpm),
    chart: 'graph',
    checkColumns: [{ position: 2 }],
    round: 'always',
    inFullExam: true,
    group: 'mother',
    latestValues: { labour: 5, afterBirth: 2 },
  },
  bp: {
    inputs: ({ readings }) => [
      numberInput('valueNum', 'systolic', readings.systolic, {
        midpoint: 120,
        isHalfOfPair: true,
        ...tensFrom(80),
      }),
      numberInput('valueNum2', 'diastolic', readings.diastolic, {
        midpoint: 80,
        isHalfOfPair: true,
        ...tensFrom(30),
      }),
    ],
    describe: ({ systolic, diastolic }) => `${systolic}/${diastolic}`,
    chart: 'graph',
    checkColumns: [{ position: 1 }],
    round: 'when due',
    inFullExam: true,
    group: 'mother',
    latestValues: { labour: 4, afterBirth: 1 },
  },
  temp: {
    inputs: ({ types }) => [
      numberInput('valueNum', 'temp', types.temp, {
        caption: '°C',
        midpoint: 37,
        keys: series(6, 35),
        lastDigit: 0.1,
      }),
    ],
    describe: ({ celsius }, { format }) => `${format.number(celsius)} °C`,
    chart: [
      {
        panel: 'temp',
        title: ({ shortTypes }) => `${shortTypes.temp} °C`,
        cell: ({ celsius }, { format }) => ({
          text: format.number(celsius),
          priority: Math.abs(celsius - 36.5),
        }),
      },
    ],
    checkColumns: [{ position: 3 }],
    round: 'when due',
    inFullExam: true,
    group: 'mother',
    latestValues: { labour: 6, afterBirth: 3 },
  },
  urine: {
    inputs: ({ readings }) => [
      codeInput('code', readings.protein, DIPSTICK_CODES, (code) => describeDipstick(Number(code))),
      codeInput('code2', readings.acetone, DIPSTICK_CODES, (code) =>
        describeDipstick(Number(code)),
      ),
      numberInput('valueNum', 'urineVolume', readings.volume, {
        caption: `${readings.volume}, mL`,
        midpoint: 200,
        increment: 10,
        keys: [50, 100, 150, 200, 300, 400],
      }),
    ],
    describe: ({ protein, acetone, ml }, { words, format }) =>
      joinParts(
        [
          protein !== undefined && `${words.readings.protein} ${describeDipstick(protein)}`,
          acetone !== undefined && `${words.readings.acetone} ${describeDipstick(acetone)}`,
          ml !== undefined && format.millilitres(ml),
        ],
        ', ',
      ),
    chart: [
      {
        panel: 'urine',
        title: ({ readings }) => readings.protein,
        cell: ({ protein }) => dipstickCell(protein),
      },
      {
        panel: 'urine',
        title: ({ readings }) => readings.acetone,
        cell: ({ acetone }) => dipstickCell(acetone),
      },
      {
        panel: 'urine',
        title: ({ readings }) => readings.volume,
        cell: ({ ml }) =>
          ml === undefined ? undefined : { text: String(ml), canBeAbnormal: false },
      },
    ],
    checkColumns: [],
    round: 'when due',
    inFullExam: true,
    group: 'mother',
    latestValues: { labour: null, afterBirth: null },
  },
} satisfies Partial<ObservationViews>;
