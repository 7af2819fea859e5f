import {
  AFTER_BIRTH_INTERVALS,
  AFTER_BIRTH_TYPES,
  BLEEDING_SLOWS,
  CLOSER_INTERVALS,
  CLOSER_WATCH_LASTS,
  EVERY_CHECK_TYPES,
  FIRST_STAGE_INTERVALS,
  groupBy,
  LIMITS,
  POSTNATAL_HOURS,
  POSTNATAL_TYPES,
  SECOND_STAGE_INTERVALS,
  type Interval,
  type ObservationType,
} from '@lahira/domain';
import type { Locale } from '@i18n/locale';
import type { Topic } from './Topics';

function line(when: string, types: ObservationType[], { words }: Locale): string {
  return `${when}: ${types.map((type) => words.types[type]).join(', ')}`;
}

/** One line for each length of interval, the shortest first. */
function linesOf(intervals: Interval[], locale: Locale): string[] {
  const { words, format } = locale;
  return [...groupBy(intervals, ({ every }) => every)]
    .sort(([a], [b]) => a - b)
    .map(([every, alike]) =>
      line(
        words.intervals.every(format.duration(every)),
        alike.flatMap(({ types }) => types),
        locale,
      ),
    );
}

function routineTopics(locale: Locale): Topic[] {
  const { intervals: words, stages } = locale.words;
  const { duration } = locale.format;
  const { every, slowsAfter, thenEvery, othersEvery } = AFTER_BIRTH_INTERVALS;
  const others = AFTER_BIRTH_TYPES.filter((type) => !EVERY_CHECK_TYPES.includes(type));
  return [
    { title: words.firstStage, lines: linesOf(FIRST_STAGE_INTERVALS, locale) },
    { title: stages.second, lines: linesOf(SECOND_STAGE_INTERVALS, locale) },
    {
      title: words.afterBirth,
      lines: [
        line(words.every(duration(every)), [...EVERY_CHECK_TYPES, 'baby_check'], locale),
        words.everyAfterPlacenta(duration(thenEvery), duration(slowsAfter)),
        line(words.every(duration(othersEvery)), others, locale),
      ],
    },
    {
      title: stages.postnatal,
      lines: [line(words.hoursAfterBirth(POSTNATAL_HOURS.join(', ')), POSTNATAL_TYPES, locale)],
    },
  ];
}

/** By name, so that the type check asks for a topic for each new interval. */
function closerTopics(locale: Locale): Record<keyof typeof CLOSER_INTERVALS, Topic> {
  const { intervals: words, rules } = locale.words;
  const { duration } = locale.format;
  const { abnormalFhr, pastAlertLine, highBp, severeBp, lowBpOrFastPulse } = CLOSER_INTERVALS;
  const { dangerSign, magnesium, bleeding, sickBaby } = CLOSER_INTERVALS;
  const lasting = ({ types, every }: Interval, length: number) =>
    line(words.everyFor(duration(every), duration(length)), types, locale);

  return {
    abnormalFhr: { title: words.afterAbnormalFhr, lines: linesOf([abnormalFhr], locale) },
    pastAlertLine: { title: rules.alert_line, lines: linesOf([pastAlertLine], locale) },
    highBp: { title: rules.bp_high, lines: linesOf([highBp], locale) },
    severeBp: { title: rules.bp_severe, lines: linesOf([severeBp], locale) },
    lowBpOrFastPulse: {
      title: `${rules.bp_low} / ${rules.pulse_high}`,
      lines: linesOf([lowBpOrFastPulse], locale),
    },
    dangerSign: {
      title: words.afterUrgentSign,
      lines: [lasting(dangerSign, CLOSER_WATCH_LASTS.dangerSign)],
    },
    magnesium: {
      title: words.afterMagnesium,
      lines: [lasting(magnesium, LIMITS.magnesium.actsFor)],
    },
    bleeding: {
      title: `${rules.haemorrhage} / ${rules.uterus_soft}`,
      lines: [
        lasting(bleeding, BLEEDING_SLOWS.after),
        words.thenEvery(duration(BLEEDING_SLOWS.toEvery), duration(CLOSER_WATCH_LASTS.bleeding)),
      ],
    },
    sickBaby: {
      title: `${rules.baby_danger} / ${rules.apgar_low}`,
      lines: [lasting(sickBaby, CLOSER_WATCH_LASTS.sickBaby)],
    },
  };
}

/** What falls due and how often, from the figures that the due times go by. */
export function describeIntervals(locale: Locale): Topic[] {
  return [...routineTopics(locale), ...Object.values(closerTopics(locale))];
}
