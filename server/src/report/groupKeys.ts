import type { CaseSummary } from './caseSummary';

const VILLAGE_PREFIX = /^(desa|ds|kelurahan|kel)[.\s]+/i;

function lettersOf(typed: string): string {
  return typed.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

/** The same for `Desa Suka Maju` and `sukamaju`. Empty where no village is recorded. */
export function villageKeyOf({ details: { village = '' } }: CaseSummary): string {
  return lettersOf(village.replace(VILLAGE_PREFIX, ''));
}

export function reasonKeyOf({ details: { referralReason } }: CaseSummary): string {
  return referralReason?.ruleCode ?? lettersOf(referralReason?.text ?? '');
}
