import { compact } from '../compact';
import type { ObservationType } from '../observations/observationTypes';
import { HOUR, MINUTE } from '../time';
import type { RuleCode } from '../warnings/ruleCodes';
import { urgentSince } from '../warnings/rules/dangerSigns';
import { isSevereBp } from '../warnings/rules/mother';
import { unresolvedEpisode, type Episode } from '../warnings/warning';
import { measuredOf } from './readings';
import { isInFirstStage } from './routineWatches';
import type { Timeline } from './timeline';
import type { Interval, Watch } from './watch';

export const BLEEDING_TYPES: ObservationType[] = ['bp', 'pulse', 'uterus', 'blood_loss'];
export const DANGER_SIGN_TYPES: ObservationType[] = ['bp', 'pulse', 'fhr'];

/** The watches below and the app's Help both read these. */
export const CLOSER_INTERVALS = {
  abnormalFhr: { types: ['fhr'], every: 15 * MINUTE },
  pastAlertLine: { types: ['dilation'], every: 2 * HOUR },
  highBp: { types: ['bp'], every: HOUR },
  severeBp: { types: ['bp'], every: 15 * MINUTE },
  lowBpOrFastPulse: { types: ['bp', 'pulse'], every: 15 * MINUTE },
  dangerSign: { types: DANGER_SIGN_TYPES, every: 15 * MINUTE },
  magnesium: { types: ['breathing', 'reflex', 'bp', 'urine'], every: HOUR },
  bleeding: { types: BLEEDING_TYPES, every: 15 * MINUTE },
  sickBaby: { types: ['baby_check'], every: 15 * MINUTE },
} satisfies Record<string, Interval>;

export const CLOSER_WATCH_LASTS = { dangerSign: HOUR, bleeding: 4 * HOUR, sickBaby: 2 * HOUR };

export const BLEEDING_SLOWS = { after: HOUR, toEvery: 30 * MINUTE };

export type BleedingWatch = Watch & { from: number; until: number };

/** Each finding of a haemorrhage or a soft uterus starts four hours of checks, whenever it comes. */
export function watchesAfterBleeding(episodes: Episode[]): BleedingWatch[] {
  return episodes
    .filter(({ ruleCode }) => ruleCode === 'haemorrhage' || ruleCode === 'uterus_soft')
    .flatMap(({ findings, first }) => findings.filter(({ at }) => at >= first.at))
    .map(({ at }) => ({
      ...CLOSER_INTERVALS.bleeding,
      from: at,
      later: { from: at + BLEEDING_SLOWS.after, every: BLEEDING_SLOWS.toEvery },
      until: at + CLOSER_WATCH_LASTS.bleeding,
    }));
}

/** What else falls due sooner because of a warning or a drug. */
export function closerWatches(timeline: Timeline, episodes: Episode[], now: number): Watch[] {
  const { readings, magnesiumCourses } = timeline;
  const unresolved = (...codes: RuleCode[]) =>
    compact(codes.map((code) => unresolvedEpisode(code, episodes)));
  const everOpened = (code: RuleCode) => episodes.filter(({ ruleCode }) => ruleCode === code);
  const urgentSignTimes = compact(
    measuredOf(readings, 'sign').map((sign) => urgentSince(sign, episodes)),
  );
  const sickBabyFindings = unresolved('baby_danger', 'apgar_low')
    .flatMap(({ findings }) => findings)
    .filter((finding) => 'fetus' in finding);
  // The warning outlasts the first stage, but there is then no cervix to examine.
  const slowProgress = isInFirstStage(timeline, now) ? unresolved('alert_line') : [];

  return [
    ...everOpened('fhr_abnormal').map(({ first }): Watch => ({
      ...CLOSER_INTERVALS.abnormalFhr,
      from: first.at,
    })),
    ...slowProgress.map(() => CLOSER_INTERVALS.pastAlertLine),
    ...unresolved('bp_high').map(({ latest }) =>
      isSevereBp(latest) ? CLOSER_INTERVALS.severeBp : CLOSER_INTERVALS.highBp,
    ),
    ...unresolved('bp_low', 'pulse_high').map(({ first }): Watch => ({
      ...CLOSER_INTERVALS.lowBpOrFastPulse,
      from: first.at,
    })),
    ...urgentSignTimes.map((from): Watch => ({
      ...CLOSER_INTERVALS.dangerSign,
      from,
      until: from + CLOSER_WATCH_LASTS.dangerSign,
    })),
    ...magnesiumCourses.map(({ from, until }): Watch => ({
      ...CLOSER_INTERVALS.magnesium,
      from,
      until,
    })),
    ...sickBabyFindings.map(({ fetus, at }): Watch => ({
      ...CLOSER_INTERVALS.sickBaby,
      fetus,
      from: at,
      until: at + CLOSER_WATCH_LASTS.sickBaby,
    })),
  ];
}
