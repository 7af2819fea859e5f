import type { Report } from '@lahira/domain';
import type { Locale } from '@i18n/locale';
import { describeCounts, describeOutcomes } from '@text/describeReport';
import { toCsv } from './toCsv';

/** The screen's counts, in its order. */
export function reportCsv(report: Report, { words, format }: Locale): string {
  const month = format.month(report.month);
  const counts = describeCounts(report, words).flatMap(({ lines }) => lines);
  const rows = [
    [words.report.month, words.report.measure, words.report.count],
    ...describeOutcomes(report, words).map(({ label, count }) => [
      month,
      `${words.closeCase.outcome}: ${label}`,
      count,
    ]),
    ...counts.map(({ label, count }) => [month, label, count]),
  ];
  // Where the decimal mark is a comma, Excel expects semicolons between the columns.
  return toCsv(rows, format.decimalMark === ',' ? ';' : ',');
}
