import { parseNumber } from './parseNumber';
import { RANGES } from './ranges';

const WEEKS_AND_DAYS =
  /^(\d\d)(?:w|mg|mgg|minggu|weeks)?(?:[+ ]?[0-6](?:d|h|hr|hari|days?|\/7)|\+[0-6])?$/;
const WEEK_SPAN = /^(\d\d)[-–/](\d\d)(?:w|mg|mgg|minggu|weeks)?$/;

/** Completed weeks: `39+5` and `39-40` are both 39. */
function parseWeeks(text: string): number | undefined {
  const span = WEEK_SPAN.exec(text);
  if (span && Number(span[2]) === Number(span[1]) + 1) {
    return Number(span[1]);
  }
  return parseNumber(WEEKS_AND_DAYS.exec(text)?.[1] ?? text);
}

/** No baby weighs a few grams, so `2,9` is in kilograms. */
function parseGrams(text: string): number | undefined {
  const number = parseNumber(text.replace(/(\d)kg$/, '$1'));
  const isKilograms = number !== undefined && number * 1000 <= RANGES.weightGrams.max;
  return isKilograms ? Math.round(number * 1000) : number;
}

/** Term births, preterm births, losses in one or two digits, and living children. */
const PARITY_CODE = /^(\d)(\d)(\d\d?)\d$/;

/** A code with a loss is not read, since schools differ on whether it counts as a birth. */
function parsePara(text: string): number | undefined {
  const figure = text.replace(/^p(?=\d)/, '');
  const code = PARITY_CODE.exec(figure.replace(/-/g, ''));
  if (!code) {
    return parseNumber(figure);
  }
  return Number(code[3]) === 0 ? Number(code[1]) + Number(code[2]) : NaN;
}

const PARSERS: Partial<Record<string, typeof parseNumber>> = {
  gestationWeeks: parseWeeks,
  weightGrams: parseGrams,
  para: parsePara,
};

/** Like `parseNumber`, and also reads what midwives write in this field of a record. */
export function parseFieldNumber(field: string, typed: string): number | undefined {
  const parse = PARSERS[field];
  if (!parse) {
    return parseNumber(typed);
  }
  // A space between two digits stays, or `3 9` would become 39.
  return parse(
    typed
      .normalize('NFKC')
      .toLowerCase()
      .trim()
      .replace(/\s*([^\d\s])\s*/g, '$1'),
  );
}
