import type { Entity } from '@lahira/domain';
import type { Locale, Words } from '@i18n/locale';
import { describeAttendant } from './describeBirth';
import { describeField } from './describeField';

/** Each holds a member's id, or a code for somebody else. */
const PERSON_FIELDS = ['attendedBy', 'referredBy', 'suggestedReferredBy'];

export function describePerson(
  field: string,
  person: string,
  nameOf: (userId: string) => string,
  words: Words,
  typedName?: string,
): string {
  // A birth can be unattended. Somebody always refers, so there the code only leaves her unnamed.
  if (person === 'nobody' && field !== 'attendedBy') {
    return words.referralForm.notNamed;
  }
  return describeAttendant({ attendedBy: person, attendantName: typedName }, nameOf, words);
}

/** Like `describeField`, with a member's name in place of her id. */
export function describeFieldWithNames(
  entity: Entity,
  name: string,
  value: unknown,
  locale: Locale,
  nameOf: (userId: string) => string,
): string {
  return PERSON_FIELDS.includes(name) && typeof value === 'string'
    ? describePerson(name, value, nameOf, locale.words)
    : describeField(entity, name, value, locale);
}
