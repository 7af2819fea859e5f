import { BABY_CHECK_CODES, series } from '@lahira/domain';
import { codeInput, numberInput, tensFrom } from '../inputs';
import type { ObservationViews } from '../ObservationView';

export const babyViews = {
  baby_check: {
    inputs: ({ types, babyCheck, readings }) => [
      codeInput(
        'code',
        types.baby_check,
        BABY_CHECK_CODES,
        (code) => (code === 'well' ? readings.wellBaby : babyCheck[code]),
        2,
      ),
    ],
    describe: ({ code }, { words }) => words.babyCheck[code],
    chart: 'table only',
    checkColumns: [],
    round: 'when due',
    inFullExam: false,
    group: 'baby',
    latestValues: { labour: null, afterBirth: null },
  },

  baby_breathing: {
    inputs: ({ types, readings }) => [
      numberInput('valueNum', 'babyBreathing', types.baby_breathing, {
        caption: readings.breathsPerMinute,
        midpoint: 45,
        ...tensFrom(10),
      }),
    ],
    describe: ({ perMinute }, { words }) => words.readings.perMinute(perMinute),
    chart: 'table only',
    checkColumns: [],
    round: 'when due',
    inFullExam: false,
    group: 'baby',
    latestValues: { labour: null, afterBirth: null },
  },

  baby_temp: {
    inputs: ({ types }) => [
      numberInput('valueNum', 'babyTemp', types.baby_temp, {
        caption: '°C',
        midpoint: 37,
        keys: series(7, 33),
        lastDigit: 0.1,
      }),
    ],
    describe: ({ celsius }, { format }) => `${format.number(celsius)} °C`,
    chart: 'table only',
    checkColumns: [],
    round: 'when due',
    inFullExam: false,
    group: 'baby',
    latestValues: { labour: null, afterBirth: null },
  },
} satisfies Partial<ObservationViews>;
