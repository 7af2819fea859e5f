import { isLastingRisk, withUrgentTimes, type Warning } from '@lahira/domain';
import {
  describeFindings,
  namesEachFinding,
  titleOfFinding,
  titleOfWarning,
} from '@text/describeWarning';
import { namesOfTwins } from '@text/namesOfTwins';
import { joinParts } from '@utils/joinParts';
import type { DocumentData } from '../documentData';
import { openingTimeOf } from '../openingTimeOf';
import type { TimedEvent } from './timedEvent';

/** The warning as it stood then, which may not be its worst. */
function describeWarningAt(
  time: number,
  warning: Warning,
  { labour, locale }: DocumentData,
): string {
  const known = warning.findings.filter(({ at }) => at <= time);
  const latest = known.at(-1) ?? warning.first;
  const shown = namesEachFinding(warning) ? known : known.filter(({ at }) => at === latest.at);
  return joinParts([
    titleOfFinding(warning.ruleCode, latest, locale.words),
    describeFindings(shown, labour.case, time, locale),
  ]);
}

/** When it opened, turned urgent and was resolved. */
function courseOf(warning: Warning, documentData: DocumentData): TimedEvent[] {
  const { words } = documentData.locale;
  const { timedAccount } = words;
  const { ruleCode, findings, worst, urgentSince, resolvedAt } = warning;
  const describeAt = (time: number) => describeWarningAt(time, warning, documentData);

  const openedAt = openingTimeOf(warning, documentData);
  const opensUrgent = urgentSince !== undefined && urgentSince <= openedAt;
  const opened = opensUrgent ? timedAccount.urgentWarning : timedAccount.warning;
  const events = [{ at: openedAt, text: opened(describeAt(openedAt)) }];
  // A risk that was found later has no entry of its own to tell it.
  if (ruleCode === 'admission_risk') {
    const foundTimes = new Set(findings.map(({ at }) => at));
    const untold = [...foundTimes].filter((at) => at !== openedAt && at !== urgentSince);
    events.push(...untold.map((at) => ({ at, text: timedAccount.warning(describeAt(at)) })));
  }
  if (urgentSince !== undefined && urgentSince > openedAt) {
    events.push({ at: urgentSince, text: timedAccount.turnedUrgent(describeAt(urgentSince)) });
  }
  if (resolvedAt !== undefined && !isLastingRisk(warning)) {
    const title = joinParts([
      titleOfFinding(ruleCode, worst, words),
      ruleCode === 'danger_sign' && titleOfWarning(warning, words),
      namesOfTwins(ruleCode, [worst], documentData.labour.case, words),
    ]);
    events.push({
      at: Math.max(resolvedAt, openedAt),
      text: `${words.warnings.resolved}: ${title}`,
    });
  }
  return events;
}

export function warningEvents(documentData: DocumentData): TimedEvent[] {
  const { labour, assessment, now } = documentData;
  return withUrgentTimes(labour, assessment, now).flatMap((warning) =>
    courseOf(warning, documentData),
  );
}
