import {
  DRUGS,
  isInfusion,
  runningDripOf,
  type DripChange,
  type Drug,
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

/** A drug's dose. For the drip in labour, `10 U/L, 12 drops/min` or `stopped`. */
export function describeAmountGiven(
  medication: MedicationFields,
  { words, format }: Locale,
): string {
  const { dose = '', doseUnitsPerL, dropsPerMin } = medication;
  if (!isInfusion(medication)) {
    return dose;
  }
  if (!dropsPerMin) {
    return words.readings.stopped;
  }
  return joinParts(
    [
      doseUnitsPerL !== undefined && `${format.number(doseUnitsPerL)} U/L`,
      `${dropsPerMin} ${words.units.drops}`,
    ],
    ', ',
  );
}

export function describeMedication(medication: MedicationFields, locale: Locale): string {
  const { kind, name } = medication;
  const { words } = locale;
  const drug = kind === 'oxytocin' ? words.types.oxytocin : describeDrugName(name, words);
  return joinParts([drug, describeAmountGiven(medication, locale)], ' ');
}

/** The drip as the last of these changes left it, or empty if it was not running. */
export function describeRunningDrip(dripChanges: DripChange[], locale: Locale): string {
  const { words, format } = locale;
  const drip = runningDripOf(dripChanges);
  if (!drip) {
    return '';
  }
  return joinParts([
    describeMedication(drip.medication, locale),
    words.readings.since(format.dateTime(drip.at)),
  ]);
}
