import {
  compact,
  fromStoredFinding,
  RULE_CODES,
  storedFindingSchema,
  type AcknowledgementFields,
  type CaseFields,
} from '@lahira/domain';
import type { Words } from '@i18n/locale';
import { joinParts } from '@utils/joinParts';
import { describeCode } from './describeCode';
import { titleOfFinding } from './describeWarning';
import { namesOfTwins } from './namesOfTwins';

/** The warning's title by the last finding that she saw. Another release's may not be readable. */
export function titleOfAcknowledged(
  { ruleCode, seen }: AcknowledgementFields,
  words: Words,
  caseRecord?: CaseFields,
): string {
  const readable = compact(seen.map((finding) => storedFindingSchema.safeParse(finding).data));
  const findings = readable.map(fromStoredFinding);
  const last = findings.at(-1);
  if (!last || !RULE_CODES.includes(ruleCode)) {
    return describeCode(words.rules, ruleCode, words);
  }
  return joinParts([
    titleOfFinding(ruleCode, last, words),
    caseRecord && namesOfTwins(ruleCode, findings, caseRecord, words),
  ]);
}
