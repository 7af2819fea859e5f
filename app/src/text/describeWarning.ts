import {
  isSevereBp,
  lagOfFinding,
  LIMITS,
  splitByBaby,
  twinNumberOf,
  type Case,
  type Finding,
  type RuleCode,
  type Warning,
} from '@lahira/domain';
import type { Locale, Words } from '@i18n/locale';
import { joinParts } from '@utils/joinParts';
import { nameOfTwin } from './describeBirth';
import { describeCode } from './describeCode';
import { describeReading } from './describeReading';

/** These warnings are about several different things at once, and name each. */
export function namesEachFinding({ ruleCode }: Warning): boolean {
  return ruleCode === 'admission_risk' || ruleCode === 'danger_sign';
}

function nameOfFinding(finding: Finding, words: Words): string | undefined {
  if (finding.type === 'risk') {
    return describeCode(words.codes, finding.code, words);
  }
  return finding.type === 'sign' ? words.signs[finding.code] : undefined;
}

function alertLineTitle(lag: number, { rules }: Words): string {
  const { nearingActionLine, actionLine } = LIMITS.lag;
  if (lag === actionLine) {
    return rules.on_action_line;
  }
  return lag >= nearingActionLine && lag < actionLine
    ? rules.nearing_action_line
    : rules.alert_line;
}

/** The rule's name, or a more exact one where the finding has it, such as `No pulse felt`. */
export function titleOfFinding(ruleCode: RuleCode, finding: Finding, words: Words): string {
  if (ruleCode === 'alert_line') {
    return alertLineTitle(lagOfFinding(finding) ?? 0, words);
  }
  if (ruleCode === 'bp_high' && isSevereBp(finding)) {
    return words.rules.bp_severe;
  }
  if ('offScale' in finding && finding.offScale === 'absent' && finding.type !== 'contraction') {
    return words.rules[`${finding.type}_absent`];
  }
  return words.rules[ruleCode];
}

export function titleOfWarning(warning: Warning, words: Words): string {
  const { ruleCode, worst, findings } = warning;
  if (namesEachFinding(warning)) {
    const names = [worst, ...findings].map((finding) => nameOfFinding(finding, words));
    return joinParts([...new Set(names)], ', ');
  }
  const titles = splitByBaby(warning).map((own) => titleOfFinding(ruleCode, own.worst, words));
  return joinParts([...new Set(titles)], ', ');
}

export function describeFinding(finding: Finding, caseRecord: Case, locale: Locale): string {
  const { words, format } = locale;
  const { readings } = words;
  const ofBaby = (fetus: number, value: string) =>
    joinParts([value, nameOfTwin(caseRecord, fetus, words)]);

  switch (finding.type) {
    case 'blood_total':
      return readings.inAll(format.millilitres(finding.ml));
    case 'urine_total':
      return readings.amountIn(
        format.millilitres(finding.ml),
        format.duration(LIMITS.urine.within),
      );
    case 'waiting':
      return readings.since(format.moment(finding.since, finding.at));
    case 'apgar':
      return ofBaby(finding.fetus, readings.apgarAt(finding.score, finding.minute ?? 5));
    case 'baby_weight':
      return ofBaby(finding.fetus, `${format.number(finding.grams)} g`);
    case 'gestation':
      return ofBaby(finding.fetus, `${finding.weeks} ${words.units.weeks}`);
    case 'tear':
      return readings.degree(finding.degree);
    case 'incomplete_placenta':
      return readings.notComplete;
    case 'risk':
    case 'sign':
      return nameOfFinding(finding, words) ?? '';
    default:
      return describeReading(finding, locale, twinNumberOf(caseRecord, finding.fetus));
  }
}

/** What goes under the title: `FHR 96 · 10:05`, or `650 mL in all · since 10:00`. */
export function summaryOfWarning(
  warning: Warning,
  caseRecord: Case,
  now: number,
  locale: Locale,
): string {
  const { words, format } = locale;
  const { ruleCode, first, worst, findings } = warning;
  const describe = (finding: Finding) => describeFinding(finding, caseRecord, locale);
  if (ruleCode === 'haemorrhage') {
    const heavyBleeding = findings.filter(({ type }) => type === 'sign');
    const amounts = new Set([...heavyBleeding, worst].map(describe));
    return joinParts([...amounts, words.readings.since(format.moment(first.at, now))]);
  }
  const summaries = splitByBaby(warning).map((own) =>
    joinParts([
      namesEachFinding(own) ? words.rules[ruleCode] : describe(own.worst),
      own.worst.type !== 'waiting' && format.moment(own.worst.at, now),
    ]),
  );
  return summaries.join('; ');
}

/** The rule with its worst finding, or with each twin's: `Abnormal FHR: FHR 96`. */
export function describeWarning(warning: Warning, caseRecord: Case, locale: Locale): string {
  const title = titleOfWarning(warning, locale.words);
  if (namesEachFinding(warning)) {
    return `${locale.words.rules[warning.ruleCode]}: ${title}`;
  }
  const worst = splitByBaby(warning).map((own) => describeFinding(own.worst, caseRecord, locale));
  return `${title}: ${worst.join('; ')}`;
}

/** The limit that was crossed, and for an urgent warning also the one that made it so. */
export function describeLimit({ ruleCode, urgent }: Warning, { words, format }: Locale): string {
  const limit = words.limits(format)[ruleCode];
  const opens = `${words.warnings.limit}: ${limit.opens}.`;
  return urgent && limit.urgent ? `${opens} ${words.warnings.urgent}: ${limit.urgent}.` : opens;
}
