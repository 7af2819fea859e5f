import { withUrgentTimes, type Warning } from '@lahira/domain';
import { describeFinding, namesEachFinding, titleOfFinding } from '@text/describeWarning';
import { namesOfTwins } from '@text/namesOfTwins';
import { joinParts } from '@utils/joinParts';
import type { DocumentData } from '../documentData';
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
    ...shown.map((finding) => describeFinding(finding, labour.case, locale)),
  ]);
}

/** When it opened, turned urgent and was resolved. */
function courseOf(warning: Warning, documentData: DocumentData): TimedEvent[] {
  const { words } = documentData.locale;
  const { timedAccount } = words;
  const { ruleCode, findings, first, worst, urgentSince, resolvedAt } = warning;
  const describeAt = (time: number) => describeWarningAt(time, warning, documentData);

  const opened = urgentSince === first.at ? timedAccount.urgentWarning : timedAccount.warning;
  const events = [{ at: first.at, text: opened(describeAt(first.at)) }];
  // A risk that was found later has no entry of its own to tell it.
  if (ruleCode === 'admission_risk') {
    const foundTimes = new Set(findings.map(({ at }) => at));
    const untold = [...foundTimes].filter((at) => at !== first.at && at !== urgentSince);
    events.push(...untold.map((at) => ({ at, text: timedAccount.warning(describeAt(at)) })));
  }
  if (urgentSince !== undefined && urgentSince > first.at) {
    events.push({ at: urgentSince, text: timedAccount.turnedUrgent(describeAt(urgentSince)) });
  }
  if (resolvedAt !== undefined) {
    const title = joinParts([
      titleOfFinding(ruleCode, worst, words),
      namesOfTwins(ruleCode, [worst], documentData.labour.case, words),
    ]);
    events.push({ at: resolvedAt, text: `${words.warnings.resolved}: ${title}` });
  }
  return events;
}

export function warningEvents(documentData: DocumentData): TimedEvent[] {
  const { labour, assessment, now } = documentData;
  return withUrgentTimes(labour, assessment, now).flatMap((warning) =>
    courseOf(warning, documentData),
  );
}
