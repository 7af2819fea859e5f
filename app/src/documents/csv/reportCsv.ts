import type { Report } from '@lahira/domain';
import { describeReport } from '@text/describeReport';
import type { Locale } from '@i18n/locale';
import { toCsv } from './toCsv';

export function reportCsv(report: Report, locale: Locale): string {
  const { words, format } = locale;
  const { counts, outcomes } = describeReport(report, words);
  const month = format.month(report.month);
  const rows = [
    [words.report.month, words.report.measure, words.report.count],
    ...counts.map(({ label, count }) => [month, label, count]),
    ...outcomes.map(({ label, count }) => [month, `${words.closeCase.outcome}: ${label}`, count]),
  ];
  return toCsv(rows, locale);
}
