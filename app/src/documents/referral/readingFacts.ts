import {
  fetusNumbers,
  latestReading,
  OBSERVATION_TYPES,
  twinNumberOf,
  type Assessment,
  type ObservationType,
  type ObservationValues,
  type Reading,
} from '@lahira/domain';
import { describeValueAndTime, nameOfType } from '@text/describeReading';
import { joinParts } from '@utils/joinParts';
import { bloodLossFact } from '../bloodLossFact';
import type { DocumentData } from '../documentData';
import { fact, type Fact } from '../html/blocks';

const TREND_LENGTH = 3;
const TREND_TYPES: ObservationType[] = [
  'fhr',
  'pulse',
  'bp',
  'dilation',
  'baby_breathing',
  'baby_temp',
];

/** These values are optional, so the last entry of the type may not hold the last of each. */
const OPTIONAL_VALUES: Partial<Record<ObservationType, (keyof ObservationValues)[]>> = {
  urine: ['code', 'code2', 'valueNum'],
  uterus: ['valueNum'],
};

/** The readings that the latest must not hide. */
function worthKeeping(
  type: ObservationType,
  newestFirst: Reading[],
  { abnormalIds }: Assessment,
): Reading[] {
  if (TREND_TYPES.includes(type)) {
    return newestFirst.slice(0, TREND_LENGTH);
  }
  if (type === 'sign') {
    return newestFirst;
  }
  if (type === 'baby_check') {
    return newestFirst.filter(({ id }) => abnormalIds.has(id));
  }
  const lastOfEach = (OPTIONAL_VALUES[type] ?? []).map((name) =>
    newestFirst.find(({ stored }) => stored[name] !== undefined),
  );
  return newestFirst.filter((reading) => lastOfEach.includes(reading));
}

/** `150/95 (!) · 10:30; earlier 180/120 (!) · 09:50`, or empty if there is no reading. */
export function describeLatest(
  type: ObservationType,
  fetus: number,
  { assessment, locale, now }: DocumentData,
): string {
  const latest = latestReading(assessment, type, fetus);
  if (!latest) {
    return '';
  }
  const describe = (reading: Reading) => describeValueAndTime(reading, assessment, now, locale);
  const others = assessment.readings
    .filter((reading) => reading.type === type && reading.fetus === fetus && reading !== latest)
    .reverse();
  const earlier = worthKeeping(type, [latest, ...others], assessment)
    .filter((reading) => reading !== latest)
    .map(describe)
    .join('; ');
  return joinParts([describe(latest), earlier && locale.words.letter.earlier(earlier)], '; ');
}

export function readingFacts(documentData: DocumentData): Fact[] {
  const { labour, locale } = documentData;
  const latest = OBSERVATION_TYPES.filter((type) => type !== 'blood_loss').flatMap((type) =>
    fetusNumbers(labour.case).map((fetus) =>
      fact(
        nameOfType(type, locale.words, twinNumberOf(labour.case, fetus)),
        describeLatest(type, fetus, documentData),
      ),
    ),
  );
  return [bloodLossFact(documentData), ...latest];
}
