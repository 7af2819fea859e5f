import { DRUGS, type Drug } from '@lahira/domain';
import { english } from '@i18n/en';
import { indonesian } from '@i18n/id';
import type { Words } from '@i18n/locale';

/** The drug whose name this is on the list, in either language. */
export function listedDrugOf(name: string): Drug | undefined {
  return DRUGS.find((drug) => english.drugs[drug] === name || indonesian.drugs[drug] === name);
}

/** A picked name in the reader's language. A typed one may say more, such as a strength, so it is kept. */
export function describeDrugName(name: string, words: Words): string {
  const drug = listedDrugOf(name);
  return drug ? words.drugs[drug] : name;
}
