import type { ObservationType } from '../observations/observationTypes';
import type { RuleCode } from '../warnings/ruleCodes';
import { babyOf, type Warning } from '../warnings/warning';
import { BLEEDING_TYPES, DANGER_SIGN_TYPES } from './closerWatches';
import type { Due } from './dueTimes';

/** What follows a warning up, where that is not the type of its own findings. */
const FOLLOW_UPS: Partial<Record<RuleCode, ObservationType[]>> = {
  haemorrhage: BLEEDING_TYPES,
  danger_sign: DANGER_SIGN_TYPES,
  placenta_retained: BLEEDING_TYPES,
  placenta_incomplete: BLEEDING_TYPES,
  tear_severe: BLEEDING_TYPES,
  baby_danger: ['baby_check'],
  apgar_low: ['baby_check'],
  baby_small: ['baby_check'],
  urine_low: ['urine'],
  urine_protein: ['bp'],
  head_high: ['dilation'],
  latent_prolonged: ['dilation'],
  liquor_abnormal: ['fhr'],
  moulding_severe: ['fhr'],
  second_stage_prolonged: ['fhr'],
  rupture_prolonged: ['temp'],
};

/** The soonest check that bears on the warning, or else, for the mother's, her next of any kind. */
export function nextCheckFor(warning: Warning, due: Due[]): Due | undefined {
  const types = FOLLOW_UPS[warning.ruleCode] ?? warning.findings.map(({ type }) => type);
  const baby = babyOf(warning);
  const relevant = baby === undefined ? due : due.filter(({ fetus }) => fetus === baby);
  const followUp = relevant.find(({ type }) => types.includes(type));
  const isAboutBaby = types.every((type) => type === 'fhr' || type === 'baby_check');
  return isAboutBaby ? followUp : (followUp ?? relevant[0]);
}
