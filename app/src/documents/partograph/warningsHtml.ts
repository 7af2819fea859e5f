import { isFullyAcknowledged, splitByBaby, type Warning } from '@lahira/domain';
import { describeResponses } from '@text/describeResponses';
import {
  describeWarning,
  describeWithTimes,
  mainFindingsOf,
  namesEachFinding,
} from '@text/describeWarning';
import { joinParts } from '@utils/joinParts';
import type { DocumentData } from '../documentData';
import { tableHtml } from '../html/blocks';
import { openingTimeOf } from '../openingTimeOf';

/** The row is dated by the warning's opening, so what was found later carries its own time. */
function describeFromOpening(
  warning: Warning,
  openedAt: number,
  { labour, locale }: DocumentData,
): string {
  const { first, worst, findings } = warning;
  const opening = {
    ...warning,
    worst: worst.at > openedAt ? first : worst,
    findings: findings.filter(({ at }) => at <= openedAt),
  };
  const told = namesEachFinding(warning) ? findings : mainFindingsOf(warning);
  const later = told.filter(({ at }) => at > openedAt).sort((a, b) => a.at - b.at);
  return joinParts(
    [
      describeWarning(opening, labour.case, openedAt, locale),
      describeWithTimes(later, labour.case, openedAt, locale),
    ],
    '; ',
  );
}

function describeAnswer(
  warning: Warning,
  openedAt: number,
  { labour, locale, nameOf }: DocumentData,
): string {
  return joinParts(
    [
      ...describeResponses(warning, labour, nameOf, openedAt, locale),
      !isFullyAcknowledged(warning, labour.acknowledgements) && locale.words.warnings.openedAgain,
    ],
    '; ',
  );
}

/** Each acknowledged warning, with who answered it and how. Empty if there is none. */
export function warningsHtml(documentData: DocumentData): string {
  const { assessment, locale } = documentData;
  const { words, format } = locale;
  const rows = assessment.warnings
    .flatMap(splitByBaby)
    .filter(({ acknowledgement }) => acknowledgement !== undefined)
    .sort((a, b) => a.first.at - b.first.at)
    .map((warning) => {
      const openedAt = openingTimeOf(warning, documentData);
      return [
        format.dateTime(openedAt),
        describeFromOpening(warning, openedAt, documentData),
        describeAnswer(warning, openedAt, documentData),
      ];
    });
  const { acknowledgedTitle, title, response } = words.warnings;
  return rows.length > 0
    ? tableHtml(acknowledgedTitle, [words.entry.time, title, response], rows)
    : '';
}
