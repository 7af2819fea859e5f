import { splitByBaby, type Warning } from '@lahira/domain';
import { describeResponses } from '@text/describeResponses';
import { describeFinding, describeWarning, namesEachFinding } from '@text/describeWarning';
import { joinParts } from '@utils/joinParts';
import type { DocumentData } from '../documentData';
import { tableHtml } from '../html/blocks';

/** The row is dated by the warning's opening, so what was found later carries its own time. */
function describeFromOpening(warning: Warning, { labour, locale }: DocumentData): string {
  const { first, worst, findings } = warning;
  const opening = {
    ...warning,
    worst: worst.at > first.at ? first : worst,
    findings: findings.filter(({ at }) => at <= first.at),
  };
  const later = (namesEachFinding(warning) ? findings : [worst])
    .filter(({ at }) => at > first.at)
    .map((finding) =>
      joinParts([
        describeFinding(finding, labour.case, locale),
        locale.format.moment(finding.at, first.at),
      ]),
    );
  return [describeWarning(opening, labour.case, locale), ...later].join('; ');
}

/** Each acknowledged warning, with who answered it and how. Empty if there is none. */
export function warningsHtml(documentData: DocumentData): string {
  const { labour, assessment, locale, nameOf } = documentData;
  const { words, format } = locale;
  const rows = assessment.warnings
    .flatMap(splitByBaby)
    .filter(({ acknowledgement }) => acknowledgement !== undefined)
    .sort((a, b) => a.first.at - b.first.at)
    .map((warning) => [
      format.dateTime(warning.first.at),
      describeFromOpening(warning, documentData),
      describeResponses(warning, labour, nameOf, warning.first.at, locale).join('; '),
    ]);
  const { acknowledgedTitle, title, response } = words.warnings;
  return rows.length > 0
    ? tableHtml(acknowledgedTitle, [words.entry.time, title, response], rows)
    : '';
}
