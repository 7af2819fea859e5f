import { splitByBaby, type Finding, type Warning } from '@lahira/domain';
import {
  describeFinding,
  namesEachFinding,
  summaryOfWarning,
  titleOfWarning,
} from '@text/describeWarning';
import { joinParts } from '@utils/joinParts';
import type { DocumentData } from '../documentData';
import { fact, type Fact } from '../html/blocks';

/** Where the worst finding is not the latest, both are given and named. */
function describeCourse(warning: Warning, { labour, locale, now }: DocumentData): string {
  const { latest, worst, ruleCode } = warning;
  if (latest.id === worst.id || ruleCode === 'haemorrhage' || namesEachFinding(warning)) {
    return summaryOfWarning(warning, labour.case, now, locale);
  }
  const describe = (finding: Finding) =>
    joinParts([
      describeFinding(finding, labour.case, locale),
      locale.format.moment(finding.at, now),
    ]);
  const { letter } = locale.words;
  return `${letter.worst(describe(worst))}; ${letter.latest(describe(latest))}`;
}

export function warningFact(warning: Warning, documentData: DocumentData): Fact {
  const { words, format } = documentData.locale;
  const { urgent, resolvedAt, acknowledgement } = warning;
  const courses = splitByBaby(warning).map((own) => describeCourse(own, documentData));
  return fact(
    titleOfWarning(warning, words),
    joinParts([
      courses.join('; '),
      resolvedAt === undefined && urgent && words.warnings.urgent,
      resolvedAt !== undefined &&
        `${words.warnings.resolved} ${format.moment(resolvedAt, documentData.now)}`,
      acknowledgement?.note,
    ]),
  );
}
