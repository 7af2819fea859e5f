import { REFLEX_CODES, series, SIGN_CODES } from '@lahira/domain';
import { codeInput, numberInput } from '../inputs';
import type { ObservationViews } from '../ObservationView';

export const dangerViews = {
  breathing: {
    inputs: ({ types, readings }) => [
      numberInput('valueNum', 'breathing', types.breathing, {
        caption: readings.breathsPerMinute,
        midpoint: 18,
        keys: [...series(12, 8, 2), 35, 40],
      }),
    ],
    describe: ({ perMinute }, { words }) => words.readings.perMinute(perMinute),
    chart: 'table only',
    checkColumns: [],
    round: 'when due',
    inFullExam: false,
    group: 'mother',
    latestValues: { labour: 9, afterBirth: 4 },
  },

  reflex: {
    inputs: ({ types, reflex }) => [
      codeInput('code', types.reflex, REFLEX_CODES, (code) => reflex[code]),
    ],
    describe: ({ code }, { words }) => words.reflex[code],
    chart: 'table only',
    checkColumns: [],
    round: 'when due',
    inFullExam: false,
    group: 'mother',
    latestValues: { labour: 10, afterBirth: 5 },
  },

  sign: {
    inputs: ({ types, signs }) => [
      codeInput('code', types.sign, SIGN_CODES, (code) => signs[code], 2),
    ],
    describe: ({ code }, { words }) => words.signs[code],
    chart: 'table only',
    checkColumns: [],
    round: 'when due',
    inFullExam: false,
    group: 'mother',
    latestValues: { labour: null, afterBirth: null },
  },
} satisfies Partial<ObservationViews>;
