import {
  groupBy,
  isSevereBp,
  lagOfFinding,
  LIMITS,
  severityOf,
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

function kindOf(finding: Finding): string {
  return 'code' in finding ? `${finding.type} ${finding.code}` : finding.type;
}

/** The worst finding, then the worst of each other kind: fast breathing must not hide a fit. */
export function mainFindingsOf({ ruleCode, worst, findings }: Warning): Finding[] {
  const worseOf = (earlier: Finding, later: Finding) =>
    severityOf(ruleCode, earlier) > severityOf(ruleCode, later) ? earlier : later;
  const byKind = groupBy(findings, kindOf);
  byKind.delete(kindOf(worst));
  return [worst, ...[...byKind.values()].map((ofKind) => ofKind.reduce(worseOf))];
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
  const { ruleCode } = warning;
  if (namesEachFinding(warning)) {
    const names = mainFindingsOf(warning).map((finding) => nameOfFinding(finding, words));
    return joinParts(names, ', ');
  }
  const titles = splitByBaby(warning).map((own) => titleOfFinding(ruleCode, own.worst, words));
  return joinParts([...new Set(titles)], ', ');
}

function valueOfFinding(finding: Finding, caseRecord: Case, now: number, locale: Locale): string {
  const { words, format } = locale;
  const { readings } = words;
  switch (finding.type) {
    case 'blood_total':
      return readings.inAll(format.millilitres(finding.ml));
    case 'urine_total':
      return readings.amountIn(
        format.millilitres(finding.ml),
        format.duration(LIMITS.urine.within),
      );
    case 'waiting':
      return readings.since(format.moment(finding.since, now));
    case 'apgar':
      return readings.apgarAt(finding.score, finding.minute ?? 5);
    case 'baby_weight':
      return `${format.number(finding.grams)} g`;
    case 'gestation':
      return `${finding.weeks} ${words.units.weeks}`;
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

/** Unlike a reading, its value does not name the twin. */
function isFromBabyCard(finding: Finding) {
  return finding.type === 'apgar' || finding.type === 'baby_weight' || finding.type === 'gestation';
}

/** What was found of one patient: `31 weeks · 1,400 g · Baby 2`. */
export function describeFindings(
  findings: Finding[],
  caseRecord: Case,
  now: number,
  locale: Locale,
): string {
  const values = findings.map((finding) => valueOfFinding(finding, caseRecord, now, locale));
  const fromCard = findings.find(isFromBabyCard);
  const twin = fromCard && nameOfTwin(caseRecord, fromCard.fetus, locale.words);
  return joinParts([...new Set(values), twin]);
}

/** `Reflex Absent · 10:05; Breathing 14/min · 10:20`. A wait has only the time of its start. */
export function describeWithTimes(
  findings: Finding[],
  caseRecord: Case,
  now: number,
  locale: Locale,
): string {
  const parts = [...groupBy(findings, ({ at }) => at)].map(([at, found]) =>
    joinParts([
      describeFindings(found, caseRecord, now, locale),
      found.some(({ type }) => type !== 'waiting') && locale.format.moment(at, now),
    ]),
  );
  return parts.join('; ');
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
  if (ruleCode === 'haemorrhage') {
    const heavyBleeding = findings.filter(({ type }) => type === 'sign');
    return joinParts([
      describeFindings([...heavyBleeding, worst], caseRecord, now, locale),
      words.readings.since(format.moment(first.at, now)),
    ]);
  }
  if (namesEachFinding(warning)) {
    // A time for each name in the title, unless they all have the same.
    const times = mainFindingsOf(warning).map(({ at }) => format.moment(at, now));
    const haveOneTime = new Set(times).size === 1;
    return joinParts([words.rules[ruleCode], haveOneTime ? times[0] : times.join(', ')]);
  }
  return splitByBaby(warning)
    .map((own) => describeWithTimes(mainFindingsOf(own), caseRecord, now, locale))
    .join('; ');
}

/** The rule with its main findings, or with each twin's: `Abnormal FHR: FHR 96`. */
export function describeWarning(
  warning: Warning,
  caseRecord: Case,
  now: number,
  locale: Locale,
): string {
  const title = titleOfWarning(warning, locale.words);
  if (namesEachFinding(warning)) {
    return `${locale.words.rules[warning.ruleCode]}: ${title}`;
  }
  const found = splitByBaby(warning).map((own) =>
    describeFindings(mainFindingsOf(own), caseRecord, now, locale),
  );
  return `${title}: ${found.join('; ')}`;
}

/** The limit that was crossed, and for an urgent warning also the one that made it so. */
export function describeLimit({ ruleCode, urgent }: Warning, { words, format }: Locale): string {
  const limit = words.limits(format)[ruleCode];
  const opens = `${words.warnings.limit}: ${limit.opens}.`;
  return urgent && limit.urgent ? `${opens} ${words.warnings.urgent}: ${limit.urgent}.` : opens;
}
