import { REQUIRED_CHECKS, series } from '@lahira/domain';
import { describeChecks } from '@text/describeChecks';
import type { DocumentData } from '../documentData';
import { tableHtml } from '../html/blocks';

export function checksHtml({ assessment, locale }: DocumentData): string {
  const { titles, checks } = describeChecks(assessment, locale);
  const rows = series(Math.max(REQUIRED_CHECKS, checks.length)).map((row) => [
    String(row + 1),
    checks[row]?.time ?? '',
    ...titles.map((_, column) => checks[row]?.cells[column]?.text ?? ''),
  ]);
  return tableHtml(locale.words.birth.checks, ['No.', locale.words.chart.time, ...titles], rows);
}

/** Left to fill by hand, since counselling goes on after the case is closed. */
export function counsellingHtml({ locale: { words } }: DocumentData): string {
  const { counselling, topic, topics, givenBy, remarks } = words.printedForm;
  const rows = [words.form.date, givenBy, remarks].map((label) => [label, ...topics.map(() => '')]);
  return `<div class="even">${tableHtml(counselling, [topic, ...topics], rows)}</div>`;
}
