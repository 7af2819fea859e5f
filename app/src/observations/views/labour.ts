import { LIQUOR_CODES, MOULDING_CODES, series } from '@lahira/domain';
import { codeInput, numberInput, tensFrom } from '../inputs';
import type { ObservationViews } from '../ObservationView';

export const labourViews = {
  fhr: {
    inputs: ({ types, units }) => [
      numberInput('valueNum', 'fhr', types.fhr, {
        caption: units.bpm,
        midpoint: 135,
        ...tensFrom(70),
      }),
    ],
    describe: ({ bpm }) => String(bpm),
    chart: 'graph',
    checkColumns: [],
    round: 'always',
    inFullExam: true,
    group: 'labour',
    latestValues: { labour: 1, afterBirth: null },
  },
  contraction: {
    inputs: ({ readings, units, chart }) => [
      numberInput('valueNum', 'contractionCount', readings.count, {
        caption: units.perTenMinutes,
        midpoint: 3,
        keys: series(7),
      }),
      numberInput('valueNum2', 'contractionSeconds', readings.duration, {
        caption: chart.seconds,
        midpoint: 40,
        keys: [...series(13, 10, 5), 90],
      }),
    ],
    describe: ({ count, seconds }, { words }) =>
      count === 0 ? '0' : words.units.contractions(count, seconds),
    chart: 'graph',
    checkColumns: [],
    round: 'always',
    inFullExam: true,
    group: 'labour',
    latestValues: { labour: 3, afterBirth: null },
  },
  dilation: {
    inputs: ({ types }) => [
      numberInput('valueNum', 'dilation', types.dilation, {
        caption: 'cm',
        midpoint: 5,
        keys: series(11),
      }),
    ],
    describe: ({ cm }, { format }) => `${format.number(cm)} cm`,
    chart: 'graph',
    checkColumns: [],
    round: 'when due',
    inFullExam: true,
    group: 'labour',
    latestValues: { labour: 2, afterBirth: null },
  },
  descent: {
    inputs: ({ types, entry }) => [
      numberInput('valueNum', 'descent', types.descent, {
        caption: entry.fifths,
        midpoint: 3,
        // In fifths, so that nobody taps 4 for Hodge IV.
        keys: [5, 4, 3, 2, 1, 0],
        keyLabel: (fifths) => `${fifths}/5`,
      }),
    ],
    describe: ({ fifths }) => `${fifths}/5`,
    chart: 'graph',
    checkColumns: [],
    round: 'with dilation',
    inFullExam: true,
    group: 'labour',
    latestValues: { labour: 8, afterBirth: null },
  },
  liquor: {
    inputs: ({ types, liquor, liquorLetters }) => [
      codeInput(
        'code',
        types.liquor,
        LIQUOR_CODES,
        (code) => `${liquorLetters[code]} · ${liquor[code]}`,
        2,
      ),
    ],
    describe: ({ code }, { words }) => words.liquor[code],
    chart: [
      {
        panel: 'liquor',
        title: ({ shortTypes }) => shortTypes.liquor,
        cell: ({ code }, { words }) => ({ text: words.liquorLetters[code] }),
      },
    ],
    checkColumns: [],
    round: 'with dilation',
    inFullExam: true,
    group: 'labour',
    latestValues: { labour: 7, afterBirth: null },
  },
  moulding: {
    inputs: ({ types }) => [codeInput('code', types.moulding, MOULDING_CODES, String)],
    describe: ({ grade }) => String(grade),
    chart: [
      {
        panel: 'liquor',
        title: ({ shortTypes }) => shortTypes.moulding,
        cell: ({ grade }) => ({ text: String(grade), priority: grade }),
      },
    ],
    checkColumns: [],
    round: 'with dilation',
    inFullExam: true,
    group: 'labour',
    latestValues: { labour: null, afterBirth: null },
  },
} satisfies Partial<ObservationViews>;
