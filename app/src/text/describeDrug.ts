import {
  DRUGS,
  isDripRunning,
  isInfusion,
  type Drug,
  type Infusion,
  type MedicationFields,
} from '@lahira/domain';
import { english } from '@i18n/en';
import { indonesian } from '@i18n/id';
import type { Locale, Words } from '@i18n/locale';
import { joinParts } from '@utils/joinParts';

/** The drug whose name this is on the list, in either language. */
export function listedDrugOf(name: string): Drug | undefined {
  return DRUGS.find((drug) => english.drugs[drug] === name || indonesian.drugs[drug] === name);
}

/** A picked name in the reader's language. A typed one may say more, such as a strength, so it is kept. */
function describeDrugName(name: string, words: Words): string {
  const drug = listedDrugOf(name);
  return drug ? words.drugs[drug] : name;
}

/** `10 U/L, 12 drops/min`, or `stopped`. */
export function describeDripRate(
  { unitsPerL, dropsPerMin }: Pick<Infusion, 'unitsPerL' | 'dropsPerMin'>,
  { words, format }: Locale,
): string {
  if (dropsPerMin === 0) {
    return words.readings.stopped;
  }
  return joinParts(
    [
      unitsPerL !== undefined && `${format.number(unitsPerL)} U/L`,
      `${dropsPerMin} ${words.units.drops}`,
    ],
    ', ',
  );
}

/** The drip as the last of these entries left it, or empty if it was not running. */
export function describeRunningDrip(infusions: Infusion[], locale: Locale): string {
  const { words, format } = locale;
  const last = infusions.at(-1);
  if (!last || !isDripRunning(infusions)) {
    return '';
  }
  return joinParts([
    `${words.types.oxytocin} ${describeDripRate(last, locale)}`,
    words.readings.since(format.dateTime(last.at)),
  ]);
}

export function describeMedication(medication: MedicationFields, locale: Locale): string {
  const { kind, name, dose, doseUnitsPerL: unitsPerL, dropsPerMin = 0 } = medication;
  const { words } = locale;
  const drug = kind === 'oxytocin' ? words.types.oxytocin : describeDrugName(name, words);
  const amount = isInfusion(medication)
    ? describeDripRate({ unitsPerL, dropsPerMin }, locale)
    : dose;
  return joinParts([drug, amount], ' ');
}
