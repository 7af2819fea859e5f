import {
  isOffScale,
  OBSERVATIONS,
  RANGES,
  type Assessment,
  type ObservationType,
  type OffScale,
  type OffScaleType,
  type Reading,
  type ReadingValue,
} from '@lahira/domain';
import type { Locale, Words } from '@i18n/locale';
import { viewOf } from '@observations/observationViews';
import { joinParts } from '@utils/joinParts';

const SCALES = { fhr: RANGES.fhr, pulse: RANGES.pulse, contraction: RANGES.contractionCount };

/** Blood pressure has two scales, so it gets words in place of a limit. */
export function describeOffScale(type: OffScaleType, code: OffScale, { offScale }: Words): string {
  if (code === 'absent') {
    const { notHeard, notFelt, unreadable, absent } = offScale;
    return { fhr: notHeard, pulse: notFelt, bp: unreadable, contraction: absent }[type];
  }
  if (type === 'bp') {
    return offScale[code];
  }
  return code === 'below' ? `< ${SCALES[type].min}` : `> ${SCALES[type].max}`;
}

/** The value alone: `144`, `3 × 45 s`, `124/82`. */
export function describeValue(reading: ReadingValue, locale: Locale): string {
  if (isOffScale(reading)) {
    return describeOffScale(reading.type, reading.offScale, locale.words);
  }
  return viewOf(reading.type).describe(reading, locale);
}

/** The type's short name, and for one of twins which: `FHR`, `FHR (Baby 2)`. */
export function nameOfType(type: ObservationType, words: Words, twin?: number): string {
  return twin !== undefined && OBSERVATIONS[type].subject !== 'mother'
    ? `${words.shortTypes[type]} (${words.readings.baby(twin)})`
    : words.shortTypes[type];
}

/** The value with its name: `FHR 144`. */
export function describeReading(reading: ReadingValue, locale: Locale, twin?: number): string {
  return `${nameOfType(reading.type, locale.words, twin)} ${describeValue(reading, locale)}`;
}

/** Marks an abnormal value for colour-blind readers and black-and-white print. */
export function flagged(value: string, isAbnormal: boolean): string {
  return isAbnormal ? `${value} (!)` : value;
}

/** `150/95 (!) · 10:30` */
export function describeValueAndTime(
  reading: Reading,
  { abnormalIds }: Assessment,
  now: number,
  locale: Locale,
): string {
  return joinParts([
    flagged(describeValue(reading, locale), abnormalIds.has(reading.id)),
    locale.format.moment(reading.at, now),
  ]);
}
