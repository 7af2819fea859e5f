import { parseNumber } from './parseNumber';

// A space joins only `000` to a figure, since "3x1 500 mg" holds no 1,500.
const TYPED_WEIGHT = /(\d[\d.,]*(?: 000)?)\s*(mg|g|gr|gram)\b/;

/** The weight that a dose names, such as 4,000 in "4 g IV". */
export function milligramsIn(dose: string): number | undefined {
  const [, figure = '', unit] = dose.toLowerCase().match(TYPED_WEIGHT) ?? [];
  const amount = parseNumber(figure);
  if (amount === undefined || Number.isNaN(amount)) {
    return undefined;
  }
  return unit === 'mg' ? amount : amount * 1000;
}
