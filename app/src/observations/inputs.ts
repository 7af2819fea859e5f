import { series, type RangeName } from '@lahira/domain';

/** What she has entered so far, as text, under the record's field names. */
export type InputValues = Partial<Record<string, string>>;

/** How she changed a value. A first key, such as 140, still needs its last digit. */
export type InputGesture = 'first key' | 'last key' | 'typed or stepped';

export interface NumberInput {
  control: 'number';
  name: string;
  label: string;
  /** Shown under the value. */
  caption: string;
  range: RangeName;
  /** Where an empty stepper starts. Never her last value, which she could save without measuring. */
  midpoint: number;
  /** What a stepper button adds, where that is more than the range's own step. */
  increment?: number;
  /** The values that have a key of their own. */
  keys: number[];
  /** What a key says, where that is more than its number. */
  keyLabel?(key: number): string;
  /** How many keys stand in a row, where their labels need more room than a number. */
  columns?: number;
  /** Set where a second key adds the last digit: 1 after tens, 0.1 after whole degrees. */
  lastDigit?: number;
  /** Its box also takes the whole pair, as in `160/100`. */
  isHalfOfPair?: boolean;
}

export interface CodeInput {
  control: 'code';
  name: string;
  label: string;
  options: { code: string; label: string }[];
  columns: number;
}

export interface TextInput {
  control: 'text';
  name: string;
  label: string;
  multiline?: boolean;
}

export type EntryInput = NumberInput | CodeInput | TextInput;

export function numberInput(
  name: string,
  range: RangeName,
  label: string,
  options: Pick<NumberInput, 'midpoint' | 'keys'> & Partial<NumberInput>,
): NumberInput {
  return { control: 'number', name, range, label, caption: label, ...options };
}

export function codeInput<Code extends string>(
  name: string,
  label: string,
  codes: readonly Code[],
  labelOf: (code: Code) => string,
  columns = codes.length,
): CodeInput {
  const options = codes.map((code) => ({ code, label: labelOf(code) }));
  return { control: 'code', name, label, options, columns };
}

/** Twelve keys for the tens, and a second pad for the last digit. */
export function tensFrom(first: number): Pick<NumberInput, 'keys' | 'lastDigit'> {
  return { keys: series(12, first, 10), lastDigit: 1 };
}
