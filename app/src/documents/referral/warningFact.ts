import { splitByBaby, type Warning } from '@lahira/domain';
import { describeResponseNotes } from '@text/describeResponseNotes';
import {
  describeWithTimes,
  mainFindingsOf,
  namesEachFinding,
  summaryOfWarning,
  titleOfWarning,
} from '@text/describeWarning';
import { joinParts } from '@utils/joinParts';
import type { DocumentData } from '../documentData';
import { fact, type Fact } from '../html/blocks';

type Source = Pick<DocumentData, 'labour' | 'locale' | 'now'>;

/** Where the worst finding hides the latest, both are given and named. */
function describeCourse(warning: Warning, { labour, locale, now }: Source): string {
  const { latest, ruleCode } = warning;
  const summary = summaryOfWarning(warning, labour.case, now, locale);
  const hasLatest = mainFindingsOf(warning).some(({ id }) => id === latest.id);
  if (hasLatest || ruleCode === 'haemorrhage' || namesEachFinding(warning)) {
    return summary;
  }
  const { letter } = locale.words;
  const last = describeWithTimes([latest], labour.case, now, locale);
  return `${letter.worst(summary)}; ${letter.latest(last)}`;
}

export function warningFact(warning: Warning, source: Source): Fact {
  const { labour, locale, now } = source;
  const { words, format } = locale;
  const { urgent, resolvedAt } = warning;
  const courses = splitByBaby(warning).map((own) => describeCourse(own, source));
  return fact(
    titleOfWarning(warning, words),
    joinParts([
      courses.join('; '),
      resolvedAt === undefined && urgent && words.warnings.urgent,
      resolvedAt !== undefined && `${words.warnings.resolved} ${format.moment(resolvedAt, now)}`,
      describeResponseNotes(warning, labour, now, locale),
    ]),
  );
}
