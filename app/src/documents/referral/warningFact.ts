import { splitByBaby, type Finding, type Warning } from '@lahira/domain';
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

/** Where the worst finding hides the latest, both are given and named. So is how it began. */
function describeCourse(warning: Warning, { labour, locale, now }: Source): string {
  const { findings, first, latest, ruleCode } = warning;
  const summary = summaryOfWarning(warning, labour.case, now, locale);
  if (ruleCode === 'haemorrhage') {
    return summary;
  }
  const { letter } = locale.words;
  const isHidden = ({ id }: Finding) => mainFindingsOf(warning).every((main) => main.id !== id);
  const describe = (hidden: Finding[]) => describeWithTimes(hidden, labour.case, now, locale);

  const earlier = (namesEachFinding(warning) ? findings : [first]).filter(isHidden);
  const told = earlier.length > 0 ? `${summary} (${letter.earlier(describe(earlier))})` : summary;
  if (namesEachFinding(warning) || !isHidden(latest)) {
    return told;
  }
  return `${letter.worst(told)}; ${letter.latest(describe([latest]))}`;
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
