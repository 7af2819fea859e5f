import {
  afterBirthChecksOf,
  OBSERVATION_TYPES,
  type Assessment,
  type ObservationType,
  type Reading,
} from '@lahira/domain';
import type { CheckColumn } from '@observations/ObservationView';
import { viewOf } from '@observations/observationViews';
import { describeValue, flagged } from './describeReading';
import type { Locale } from '@i18n/locale';

type Column = CheckColumn<object> & { type: ObservationType };

const COLUMNS: Column[] = OBSERVATION_TYPES.flatMap((type) =>
  viewOf(type).checkColumns.map((column) => ({ ...column, type })),
).sort((a, b) => a.position - b.position);

/** The checks after the birth as a table of words, for the screen and for paper. */
export function describeChecks(assessment: Assessment, locale: Locale) {
  const { words, format } = locale;

  function cellOf({ part }: Column, reading?: Reading) {
    if (!reading) {
      return { text: '', isAbnormal: false };
    }
    const text = part ? part.text(reading, words) : describeValue(reading, locale);
    const isAbnormal = assessment.abnormalIds.has(reading.id) && (part?.canBeAbnormal ?? true);
    return { text: flagged(text, isAbnormal), isAbnormal };
  }

  return {
    titles: COLUMNS.map(({ type, part }) => part?.title(words) ?? words.shortTypes[type]),
    checks: afterBirthChecksOf(assessment).map(({ at, readings }) => ({
      time: format.clock(at),
      ids: Object.values(readings).map(({ id }) => id),
      cells: COLUMNS.map((column) => cellOf(column, readings[column.type])),
    })),
  };
}
