import {
  afterBirthChecksOf,
  isMeasured,
  type Assessment,
  type ObservationType,
  type Reading,
} from '@lahira/domain';
import { describeFundalHeight, describeValue, flagged } from './describeReading';
import type { Locale } from '@i18n/locale';

interface Column {
  title: string;
  type: ObservationType;
  describe(reading: Reading): string;
  isJudged?: boolean;
}

/** In the order of the fourth-stage table on the Indonesian form. */
function columnsOf(locale: Locale): Column[] {
  const { words } = locale;
  const whole = (type: ObservationType): Column => ({
    type,
    title: words.shortTypes[type],
    isJudged: true,
    describe: (reading) => describeValue(reading, locale),
  });
  const fundalHeight = (reading: Reading) =>
    isMeasured(reading, 'uterus') && reading.fingersFromNavel !== undefined
      ? describeFundalHeight(reading.fingersFromNavel, words)
      : '';
  const tone = (reading: Reading) =>
    isMeasured(reading, 'uterus') ? words.codes[reading.tone] : '';
  return [
    whole('bp'),
    whole('pulse'),
    whole('temp'),
    { type: 'uterus', title: words.readings.fundalHeight, describe: fundalHeight },
    { ...whole('uterus'), describe: tone },
    whole('bladder'),
    whole('blood_loss'),
  ];
}

/** The checks after the birth as a table of words, for the screen and for paper. */
export function describeChecks(assessment: Assessment, locale: Locale) {
  const columns = columnsOf(locale);
  const checks = afterBirthChecksOf(assessment).map(({ at, readings }) => ({
    time: locale.format.clock(at),
    ids: Object.values(readings).map(({ id }) => id),
    cells: columns.map(({ type, describe, isJudged = false }) => {
      const reading = readings[type];
      const isAbnormal =
        isJudged && reading !== undefined && assessment.abnormalIds.has(reading.id);
      return { text: reading ? flagged(describe(reading), isAbnormal) : '', isAbnormal };
    }),
  }));
  return { titles: columns.map(({ title }) => title), checks };
}
