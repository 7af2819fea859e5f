import {
  ACTION_LINE_LAG,
  NEARING_ACTION_LAG,
  twinOf,
  type Case,
  type Finding,
  type Warning,
} from '@lahira/domain';
import { describeReading } from './describeReading';
import { joinParts } from './joinParts';
import type { Locale, Words } from './locale';

export function titleOfWarning({ ruleCode, worst }: Warning, { rules }: Words): string {
  const lag = ruleCode === 'alert_line' && 'lag' in worst ? worst.lag : 0;
  if (lag === ACTION_LINE_LAG) {
    return rules.on_action_line;
  }
  return lag >= NEARING_ACTION_LAG && lag < ACTION_LINE_LAG
    ? rules.nearing_action_line
    : rules[ruleCode];
}

export function describeFinding(finding: Finding, patient: Case, locale: Locale): string {
  const { words, format } = locale;
  switch (finding.type) {
    case 'blood_total':
      return words.readings.inAll(format.millilitres(finding.ml));
    case 'waiting':
      return words.readings.since(format.moment(finding.since, finding.at));
    case 'apgar':
      return joinParts([
        `Apgar ${finding.score}`,
        twinOf(patient, finding.fetus) !== undefined && words.readings.baby(finding.fetus),
      ]);
    default:
      return describeReading(finding, locale, twinOf(patient, finding.fetus));
  }
}

/** The rule with its worst finding: `Abnormal FHR: FHR 96`. */
export function describeWarning(warning: Warning, patient: Case, locale: Locale): string {
  return `${titleOfWarning(warning, locale.words)}: ${describeFinding(warning.worst, patient, locale)}`;
}
