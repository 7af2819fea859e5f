import { OUTCOME_MODES, REPORT_COUNTS, type Report, type ReportTag } from '@lahira/domain';
import type { Words } from '@i18n/locale';

export interface ReportLine {
  tag: ReportTag;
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
    outcomes: OUTCOME_MODES.map((tag) => ({
      tag,
      label: words.codes[tag],
      count: report.outcomes[tag],
    })),
  };
}
