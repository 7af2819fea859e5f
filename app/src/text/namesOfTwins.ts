import {
  babyOfFinding,
  fetusNumbers,
  type CaseFields,
  type Finding,
  type RuleCode,
} from '@lahira/domain';
import type { Words } from '@i18n/locale';
import { joinParts } from '@utils/joinParts';
import { nameOfTwin } from './describeBirth';

/** The twins whom a warning's findings are about. Empty for the mother's and a single baby's. */
export function namesOfTwins(
  ruleCode: RuleCode,
  findings: Finding[],
  caseRecord: CaseFields,
  words: Words,
): string {
  const names = fetusNumbers(caseRecord)
    .filter((fetus) => findings.some((finding) => babyOfFinding(ruleCode, finding) === fetus))
    .map((fetus) => nameOfTwin(caseRecord, fetus, words));
  return joinParts(names, ', ');
}
