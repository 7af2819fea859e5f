import { describeField } from '@text/describeField';
import type { DocumentData } from '../documentData';
import { fact, type Fact } from '../html/blocks';

const RESULT_FIELDS = ['motherResult', 'resultBirthMode', 'babyResult', 'resultNote'] as const;

/** How her referral ended, as the midwife heard later. */
export function resultFacts({ labour: { referral }, locale }: DocumentData): Fact[] {
  return RESULT_FIELDS.map((name) =>
    fact(locale.words.fields[name], describeField('referral', name, referral?.[name], locale)),
  );
}
