import {
  COUNT_GROUPS,
  MINUTE,
  type Figure,
  type QualityFigure,
  type ReferralReason,
  type Report,
  type ReportCounts,
} from '@lahira/domain';
import type { Locale, Words } from '@i18n/locale';
import { joinParts } from '@utils/joinParts';
import { describeCode } from './describeCode';

interface ReportLine {
  tag: string;
  label: string;
  count: number;
}

/** The counts with their names. The screen, the CSV and the workbook all list these. */
export function describeCounts(totals: ReportCounts, words: Words) {
  return COUNT_GROUPS.map(({ group, counts }) => ({
    ...words.reportGroups[group],
    lines: counts.map((tag) => ({ tag, label: words.reportCounts[tag], count: totals[tag] })),
  }));
}

export function describeOutcomes({ outcomes }: Report, words: Words): ReportLine[] {
  return Object.entries(outcomes).map(([tag, count]) => ({
    tag,
    label: describeCode(words.codes, tag, words),
    count,
  }));
}

export function describeReferralReason({ text, ruleCode }: ReferralReason, words: Words): string {
  return ruleCode ? describeCode(words.rules, ruleCode, words) : (text ?? words.report.noReason);
}

const NO_VALUE = '–';

/** Rounded down, so that 100% means all of them. */
export function describeShare({ done, outOf }: Figure): string {
  return outOf === 0 ? NO_VALUE : `${Math.floor((100 * done) / outOf)}%`;
}

const WAITS: QualityFigure[] = ['acknowledgement', 'referralDecision', 'referralDeparture'];

/** A wait is given as its median, and anything else as a share. */
export function describeFigure(name: QualityFigure, figure: Figure, { words, format }: Locale) {
  const { done, outOf, medianMinutes, longestMinutes } = figure;
  const { title, outOf: describeOutOf } = words.qualityFigures[name];
  const duration = (minutes?: number) =>
    minutes === undefined ? NO_VALUE : format.duration(minutes * MINUTE);
  const isWait = WAITS.includes(name);
  const detail = joinParts(
    [
      describeOutOf(format.number(done), format.number(outOf)),
      isWait && done > 1 && words.quality.medianAndLongest(duration(longestMinutes)),
    ],
    '\n',
  );
  return {
    title,
    isWait,
    value: isWait ? duration(medianMinutes) : describeShare(figure),
    detail: outOf === 0 ? words.quality.nothingToCount : detail,
  };
}
