import { clamp, RANGES } from '@lahira/domain';
import type { InputValues, NumberInput } from '@observations/inputs';

const toTenths = (value: number) => Math.round(value * 10) / 10;

/** The value after a press of + or −. An empty or unreadable one goes to the midpoint. */
export function stepped(value: number | undefined, input: NumberInput, direction: 1 | -1): number {
  const { min, max, step } = RANGES[input.range];
  if (value === undefined || Number.isNaN(value)) {
    return input.midpoint;
  }
  const onStep = Math.round(value / step) * step;
  return clamp(toTenths(onStep + direction * (input.increment ?? step)), min, max);
}

/** The two keys that make a value: 140 and 4 for 144, or 36 and 8 for 36.8. */
export function splitIntoKeys(value: number, lastDigit: number): { first: number; digit: number } {
  const digit = Math.round(value / lastDigit) % 10;
  return { first: toTenths(value - digit * lastDigit), digit };
}

export function withLastDigit(value: number, digit: number, lastDigit: number): number {
  return toTenths(splitIntoKeys(value, lastDigit).first + digit * lastDigit);
}

/** `160/100` typed in one box, as the values of both. Undefined for text without a stroke. */
export function splitPair(typed: string): InputValues | undefined {
  const pair = /^([^/\\]+)[/\\](.*)$/.exec(typed.normalize('NFKC'));
  return pair ? { valueNum: pair[1]?.trim(), valueNum2: pair[2]?.trim() } : undefined;
}
