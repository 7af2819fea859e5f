import {
  BLADDER_CODES,
  DIPSTICK_CODES,
  LIQUOR_CODES,
  MOULDING_CODES,
  series,
  UTERUS_CODES,
  type ObservationType,
  type RangeName,
} from '@lahira/domain';
import { describeDipstick } from '@text/describeReading';
import type { Words } from '@i18n/locale';

export type EntryKind = ObservationType | 'oxytocin' | 'drug' | 'note';

/** What she has entered so far, as text, under the record's field names. */
export type InputValues = Partial<Record<string, string>>;

export interface NumberInput {
  control: 'number';
  name: string;
  label: string;
  caption: string;
  range: RangeName;
  /** Where an empty stepper starts. Never her last value, which would be copied unmeasured. */
  midpoint: number;
  /** What a stepper button adds, where that is more than the range's own step. */
  stride?: number;
  /** One key a value. */
  keys: number[];
  /** Set where a second key adds the last digit: 1 after tens, 0.1 after whole degrees. */
  lastDigit?: number;
}

export interface CodeInput {
  control: 'code';
  name: string;
  label: string;
  options: [code: string, label: string][];
}

export interface TextInput {
  control: 'text';
  name: string;
  label: string;
  isOptional?: boolean;
  isLong?: boolean;
}

export type EntryInput = NumberInput | CodeInput | TextInput;

const tensFrom = (first: number) => ({ keys: series(12, first, 10), lastDigit: 1 });

function number(
  name: string,
  range: RangeName,
  label: string,
  input: Pick<NumberInput, 'midpoint' | 'keys'> & Partial<NumberInput>,
): NumberInput {
  return { control: 'number', name, range, label, caption: label, ...input };
}

function code<Code extends string>(
  name: string,
  label: string,
  codes: readonly Code[],
  labelOf: (code: Code) => string,
): CodeInput {
  return { control: 'code', name, label, options: codes.map((each) => [each, labelOf(each)]) };
}

export function inputsOf(kind: EntryKind, words: Words): EntryInput[] {
  const { readings, entry, units, codes } = words;
  const title = words.types[kind];
  const dipstick = (grade: string) => describeDipstick(Number(grade));
  switch (kind) {
    case 'fhr':
      return [
        number('valueNum', 'fhr', title, { caption: units.bpm, midpoint: 135, ...tensFrom(70) }),
      ];
    case 'pulse':
      return [
        number('valueNum', 'pulse', title, { caption: units.bpm, midpoint: 80, ...tensFrom(40) }),
      ];
    case 'bp':
      return [
        number('valueNum', 'systolic', readings.systolic, { midpoint: 120, ...tensFrom(80) }),
        number('valueNum2', 'diastolic', readings.diastolic, { midpoint: 80, ...tensFrom(30) }),
      ];
    case 'temp':
      return [
        number('valueNum', 'temp', title, {
          caption: '°C',
          midpoint: 37,
          keys: series(6, 35),
          lastDigit: 0.1,
        }),
      ];
    case 'contraction':
      return [
        number('valueNum', 'contractionCount', readings.count, {
          caption: units.perTenMinutes,
          midpoint: 3,
          keys: series(7),
        }),
        number('valueNum2', 'contractionSeconds', readings.duration, {
          caption: words.chart.seconds,
          midpoint: 40,
          keys: [...series(13, 10, 5), 90],
        }),
      ];
    case 'dilation':
      return [
        number('valueNum', 'dilation', title, { caption: 'cm', midpoint: 5, keys: series(11) }),
      ];
    case 'descent':
      return [
        number('valueNum', 'descent', title, {
          caption: entry.fifths,
          midpoint: 3,
          keys: series(6),
        }),
      ];
    case 'liquor':
      return [
        code(
          'code',
          title,
          LIQUOR_CODES,
          (each) => `${words.liquorLetters[each]} · ${words.liquor[each]}`,
        ),
      ];
    case 'moulding':
      return [code('code', title, MOULDING_CODES, String)];
    case 'urine':
      return [
        code('code', readings.protein, DIPSTICK_CODES, dipstick),
        code('code2', readings.acetone, DIPSTICK_CODES, dipstick),
        number('valueNum', 'urineVolume', readings.volume, {
          caption: `${readings.volume}, mL`,
          midpoint: 200,
          stride: 10,
          keys: [50, 100, 150, 200, 300, 400],
        }),
      ];
    case 'uterus':
      return [
        code('code', title, UTERUS_CODES, (each) => codes[each]),
        number('valueNum', 'fundalHeight', readings.fundalHeight, {
          caption: entry.fingersFromNavel,
          midpoint: 0,
          keys: series(6, -3),
        }),
      ];
    case 'bladder':
      return [code('code', title, BLADDER_CODES, (each) => codes[each])];
    case 'blood_loss':
      return [
        number('valueNum', 'bloodLoss', title, {
          caption: entry.lossSinceLast,
          midpoint: 50,
          stride: 10,
          keys: [0, 10, 20, 30, 50, 100, 150, 200, 250, 300, 400, 500],
        }),
      ];
    case 'oxytocin':
      return [
        number('doseUnitsPerL', 'oxytocinUnitsPerL', entry.units, {
          midpoint: 10,
          stride: 0.5,
          keys: [2.5, 5, 10, 20],
        }),
        number('dropsPerMin', 'oxytocinDrops', entry.drops, {
          caption: units.drops,
          midpoint: 30,
          keys: [4, 8, 10, 12, 15, 16, 20, 24, 28, 30, 32, 40, 45, 60],
        }),
        code('bagMl', entry.bag, ['', '500', '250'], (ml) => (ml ? `${ml} mL` : entry.perLitre)),
      ];
    case 'drug':
      return [
        { control: 'text', name: 'name', label: entry.drugName },
        { control: 'text', name: 'dose', label: entry.dose, isOptional: true },
      ];
    case 'note':
      return [{ control: 'text', name: 'text', label: entry.noteText, isLong: true }];
  }
}
