const GROUPED_THOUSANDS = /^[1-9]\d{0,2}([., ]\d{3})+$/;
const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;

/**
 * Reads a number as people type it: `36,8` and `36.8` agree, and `3.100` is 3100, since nothing
 * here is measured to three decimals. Blank is undefined. Anything else is NaN, which no range takes.
 */
export function parseNumber(typed: string): number | undefined {
  const trimmed = typed.normalize('NFKC').trim();
  if (trimmed === '') {
    return undefined;
  }
  if (GROUPED_THOUSANDS.test(trimmed)) {
    return Number(trimmed.replace(/\D/g, ''));
  }
  return DECIMAL.test(trimmed) ? Number(trimmed.replace(',', '.')) : NaN;
}
