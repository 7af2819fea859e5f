import { REPORT_COUNTS, type Report } from '@lahira/domain';
import type { Words } from '@i18n/locale';
import { describeCode } from './describeCode';

export interface ReportLine {
  tag: string;
  label: string;
  count: number;
}

/** The report's figures with their names. The screen and the CSV both list these. */
export function describeReport(
  report: Report,
  words: Words,
): { counts: ReportLine[]; outcomes: ReportLine[] } {
  return {
    counts: REPORT_COUNTS.map((tag) => ({
      tag,
      label: words.reportCounts[tag],
      count: report[tag],
    })),
    outcomes: Object.entries(report.outcomes).map(([tag, count]) => ({
      tag,
      label: describeCode(words.codes, tag, words),
      count,
    })),
  };
}
