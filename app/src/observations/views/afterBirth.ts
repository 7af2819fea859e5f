import { BLADDER_CODES, series, UTERUS_CODES } from '@lahira/domain';
import type { Words } from '@i18n/locale';
import { joinParts } from '@utils/joinParts';
import { codeInput, numberInput } from '../inputs';
import type { ObservationViews } from '../ObservationView';

function describeFundalHeight(fingers: number | undefined, { readings }: Words): string {
  if (fingers === undefined) {
    return '';
  }
  if (fingers === 0) {
    return readings.atNavel;
  }
  return fingers < 0 ? readings.belowNavel(-fingers) : readings.aboveNavel(fingers);
}

export const afterBirthViews = {
  uterus: {
    inputs: (words) => [
      codeInput('code', words.types.uterus, UTERUS_CODES, (code) => words.codes[code]),
      numberInput('valueNum', 'fundalHeight', words.readings.fundalHeight, {
        caption: words.entry.fingersFromNavel,
        midpoint: 0,
        keys: series(6, -3),
        keyLabel: (fingers) => describeFundalHeight(fingers, words),
        columns: 3,
      }),
    ],
    describe: ({ tone, fingersFromNavel }, { words }) =>
      joinParts([words.codes[tone], describeFundalHeight(fingersFromNavel, words)], ', '),
    chart: 'table only',
    checkColumns: [
      {
        position: 4,
        part: {
          title: ({ readings }) => readings.fundalHeight,
          text: ({ fingersFromNavel }, words) => describeFundalHeight(fingersFromNavel, words),
          canBeAbnormal: false,
        },
      },
      {
        position: 5,
        part: {
          title: ({ shortTypes }) => shortTypes.uterus,
          text: ({ tone }, { codes }) => codes[tone],
          canBeAbnormal: true,
        },
      },
    ],
    round: 'when due',
    inFullExam: false,
    group: 'afterBirth',
    latestValues: { labour: null, afterBirth: null },
  },
  bladder: {
    inputs: ({ types, codes }) => [
      codeInput('code', types.bladder, BLADDER_CODES, (code) => codes[code]),
    ],
    describe: ({ state }, { words }) => words.codes[state],
    chart: 'table only',
    checkColumns: [{ position: 6 }],
    round: 'when due',
    inFullExam: false,
    group: 'afterBirth',
    latestValues: { labour: null, afterBirth: null },
  },
  blood_loss: {
    inputs: ({ types, entry }) => [
      numberInput('valueNum', 'bloodLoss', types.blood_loss, {
        caption: entry.lossSinceLast,
        midpoint: 50,
        increment: 10,
        keys: [0, 10, 20, 30, 50, 100, 150, 200, 250, 300, 400, 500],
      }),
    ],
    describe: ({ ml }, { format }) => format.millilitres(ml),
    chart: 'table only',
    checkColumns: [{ position: 7 }],
    round: 'when due',
    inFullExam: false,
    group: 'afterBirth',
    latestValues: { labour: null, afterBirth: null },
  },
} satisfies Partial<ObservationViews>;
