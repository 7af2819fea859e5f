const GROUPED_THOUSANDS = /^[1-9]\d{0,2}([., ]\d{3})+$/;
const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const ROUGHLY = /^(±|\+\/?-|~) ?/;
/** Units that leave the number as it is. Litres are not among them. */
const UNIT =
  / ?(ml|cc|cm|g|gr|gram|mmhg|°c?|c|bpm|x|x?\/(m|mnt|menit|min)|s|dtk|detik|th|thn|tahun|tpm|i?u)\.?$/i;

/**
 * Reads a number as people type it: `36,8` and `36.8` agree, and `3.100` is 3100, since nothing
 * here is measured to three decimals. `±150 cc` is 150. Blank is undefined. Anything else is NaN.
 */
export function parseNumber(typed: string): number | undefined {
  const trimmed = typed.normalize('NFKC').trim();
  if (trimmed === '') {
    return undefined;
  }
  const figure = trimmed.replace(ROUGHLY, '').replace(UNIT, '');
  if (GROUPED_THOUSANDS.test(figure)) {
    return Number(figure.replace(/\D/g, ''));
  }
  return DECIMAL.test(figure) ? Number(figure.replace(',', '.')) : NaN;
}
