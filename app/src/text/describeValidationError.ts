import {
  RANGES,
  TEXT_LIMITS,
  type RangeName,
  type SimpleValidationCode,
  type TextSize,
} from '@lahira/domain';
import type { Locale } from '@i18n/locale';

/** The words for a schema's `ValidationCode`. */
export function describeValidationError(code: string, { words, format }: Locale): string {
  const [kind, subject] = code.split(':');
  if (kind === 'range') {
    const { min, max } = RANGES[subject as RangeName];
    return words.validation.range(format.number(min), format.number(max));
  }
  if (kind === 'unreadable') {
    const examples: Partial<Record<string, string>> = words.figures.examples;
    return examples[subject ?? ''] ?? words.figures.oneNumber;
  }
  if (kind === 'step') {
    const { step } = RANGES[subject as RangeName];
    return step === 1 ? words.validation.whole : words.validation.step(format.number(step));
  }
  if (kind === 'long') {
    return words.validation.long(format.number(TEXT_LIMITS[subject as TextSize]));
  }
  return words.validation[code as SimpleValidationCode] ?? words.validation.invalid;
}
