import { compact } from '../compact';
import type { ObservationType } from '../observations/observationTypes';
import { HOUR, MINUTE } from '../time';
import type { RuleCode } from '../warnings/ruleCodes';
import { urgentSince } from '../warnings/rules/dangerSigns';
import { isSevereBp } from '../warnings/rules/mother';
import { unresolvedEpisode, type Episode } from '../warnings/warning';
import { measuredOf } from './readings';
import type { Timeline } from './timeline';
import type { Watch } from './watch';

export const BLEEDING_TYPES: ObservationType[] = ['bp', 'pulse', 'uterus', 'blood_loss'];
export const DANGER_SIGN_TYPES: ObservationType[] = ['bp', 'pulse', 'fhr'];

/** Each finding of a haemorrhage or a soft uterus starts four hours of checks, whenever it comes. */
export function watchesAfterBleeding(episodes: Episode[]): Watch[] {
  return episodes
    .filter(({ ruleCode }) => ruleCode === 'haemorrhage' || ruleCode === 'uterus_soft')
    .flatMap(({ findings, first }) => findings.filter(({ at }) => at >= first.at))
    .map(({ at }) => ({
      types: BLEEDING_TYPES,
      from: at,
      every: 15 * MINUTE,
      later: { from: at + HOUR, every: 30 * MINUTE },
      until: at + 4 * HOUR,
    }));
}

/** What else falls due sooner because of a warning or a drug. */
export function closerWatches(
  { readings, magnesiumCourses }: Timeline,
  episodes: Episode[],
): Watch[] {
  const unresolved = (...codes: RuleCode[]) =>
    compact(codes.map((code) => unresolvedEpisode(code, episodes)));
  const everOpened = (code: RuleCode) => episodes.filter(({ ruleCode }) => ruleCode === code);
  const urgentSignTimes = compact(
    measuredOf(readings, 'sign').map((sign) => urgentSince(sign, episodes)),
  );
  const sickBabyFindings = unresolved('baby_danger', 'apgar_low')
    .flatMap(({ findings }) => findings)
    .filter((finding) => 'fetus' in finding);

  return [
    ...everOpened('fhr_abnormal').map((): Watch => ({ types: ['fhr'], every: 15 * MINUTE })),
    ...unresolved('alert_line').map((): Watch => ({ types: ['dilation'], every: 2 * HOUR })),
    ...unresolved('bp_high').map(({ latest }): Watch => ({
      types: ['bp'],
      every: isSevereBp(latest) ? 15 * MINUTE : HOUR,
    })),
    ...unresolved('bp_low', 'pulse_high').map(({ first }): Watch => ({
      types: ['bp', 'pulse'],
      from: first.at,
      every: 15 * MINUTE,
    })),
    ...urgentSignTimes.map((from): Watch => ({
      types: DANGER_SIGN_TYPES,
      from,
      every: 15 * MINUTE,
      until: from + HOUR,
    })),
    ...magnesiumCourses.map(({ from, until }): Watch => ({
      types: ['breathing', 'reflex', 'bp', 'urine'],
      from,
      every: HOUR,
      until,
    })),
    ...sickBabyFindings.map(({ fetus, at }): Watch => ({
      types: ['baby_check'],
      fetus,
      from: at,
      every: 15 * MINUTE,
      until: at + 2 * HOUR,
    })),
  ];
}
