const TYPED_WEIGHT = /(\d+(?:[.,]\d+)?) ?(mg|g|gr|gram)\b/;

/** The weight that a dose names, such as 4,000 in "4 g IV". */
export function milligramsIn(dose: string): number | undefined {
  const [, number, unit] = dose.toLowerCase().match(TYPED_WEIGHT) ?? [];
  if (number === undefined) {
    return undefined;
  }
  const amount = Number(number.replace(',', '.'));
  return unit === 'mg' ? amount : amount * 1000;
}
