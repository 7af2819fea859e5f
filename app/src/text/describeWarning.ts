import {
  ACTION_LINE_LAG,
  lagOfFinding,
  NEARING_ACTION_LAG,
  twinNumberOf,
  type Case,
  type Finding,
  type Warning,
} from '@lahira/domain';
import { describeReading } from './describeReading';
import { joinParts } from '@utils/joinParts';
import type { Locale, Words } from '@i18n/locale';

export function titleOfWarning({ ruleCode, worst }: Warning, { rules }: Words): string {
  const lag = lagOfFinding(worst);
  if (ruleCode !== 'alert_line' || lag === undefined) {
    return rules[ruleCode];
  }
  if (lag === ACTION_LINE_LAG) {
    return rules.on_action_line;
  }
  return lag >= NEARING_ACTION_LAG && lag < ACTION_LINE_LAG
    ? rules.nearing_action_line
    : rules[ruleCode];
}

export function describeFinding(finding: Finding, caseRecord: Case, locale: Locale): string {
  const { words, format } = locale;
  switch (finding.type) {
    case 'blood_total':
      return words.readings.inAll(format.millilitres(finding.ml));
    case 'waiting':
      return words.readings.since(format.moment(finding.since, finding.at));
    case 'apgar':
      return joinParts([
        `Apgar ${finding.score}`,
        twinNumberOf(caseRecord, finding.fetus) !== undefined && words.readings.baby(finding.fetus),
      ]);
    default:
      return describeReading(finding, locale, twinNumberOf(caseRecord, finding.fetus));
  }
}

/** The rule with its worst finding: `Abnormal FHR: FHR 96`. */
export function describeWarning(warning: Warning, caseRecord: Case, locale: Locale): string {
  return `${titleOfWarning(warning, locale.words)}: ${describeFinding(warning.worst, caseRecord, locale)}`;
}
