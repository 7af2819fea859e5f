import {
  fromStoredFinding,
  RULE_CODES,
  storedFindingSchema,
  type AcknowledgementFields,
} from '@lahira/domain';
import type { Words } from '@i18n/locale';
import { describeCode } from './describeCode';
import { titleOfFinding } from './describeWarning';

/** The warning's title by the last finding that she saw. Another release's may not be readable. */
export function titleOfAcknowledged(
  { ruleCode, seen }: AcknowledgementFields,
  words: Words,
): string {
  const finding = storedFindingSchema.safeParse(seen.at(-1)).data;
  if (!finding || !RULE_CODES.includes(ruleCode)) {
    return describeCode(words.rules, ruleCode, words);
  }
  return titleOfFinding(ruleCode, fromStoredFinding(finding), words);
}
