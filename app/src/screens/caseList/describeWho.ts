import { groupBy, type Case } from '@lahira/domain';
import type { Locale } from '@i18n/locale';
import { describeBed } from '@text/describeCase';
import { joinParts } from '@utils/joinParts';
import { initialsOf, wordsOfName } from './initialsOf';

/** Her initials and her bed. A woman with no name yet goes by when she arrived. */
export function describeWho(caseRecord: Case, { words, format }: Locale, hint?: string): string {
  const { patientName, admittedAt } = caseRecord;
  const who = patientName
    ? initialsOf(patientName)
    : words.arrival.arrivedAt(format.clock(admittedAt));
  return joinParts([hint ? `${who} (${hint})` : who, describeBed(caseRecord, words)]);
}

/** The word of her name that the fewest of these women share, unless all of them do. */
function rarestWord({ patientName = '' }: Case, women: Case[]): string | undefined {
  const names = women.map((woman) => wordsOfName(woman.patientName?.toLowerCase() ?? ''));
  const countOf = (word: string) =>
    names.filter((name) => name.includes(word.toLowerCase())).length;
  return wordsOfName(patientName)
    .filter((word) => countOf(word) < women.length)
    .sort((a, b) => countOf(a) - countOf(b))[0];
}

/**
 * Gives each case a different title. Women with the same initials get a word of their names.
 * Any who still read alike are numbered in order of arrival.
 */
export function distinctTitles(cases: Case[], locale: Locale): (woman: Case) => string {
  const byArrival = [...cases].sort(
    (a, b) => Date.parse(a.admittedAt) - Date.parse(b.admittedAt) || a.id.localeCompare(b.id),
  );
  const hints = new Map<string, string | undefined>();
  const titleOf = (woman: Case) => describeWho(woman, locale, hints.get(woman.id));

  const byInitials = groupBy(byArrival, ({ patientName = '' }) => initialsOf(patientName));
  for (const women of byInitials.values()) {
    women.forEach((woman) => hints.set(woman.id, rarestWord(woman, women)));
  }
  const byTitle = groupBy(byArrival, (woman) => titleOf(woman).toLowerCase());
  for (const women of byTitle.values()) {
    if (women.length > 1) {
      women.forEach(({ id }, index) =>
        hints.set(id, joinParts([hints.get(id), String(index + 1)], ' ')),
      );
    }
  }
  return titleOf;
}
