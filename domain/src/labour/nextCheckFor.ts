import type { ObservationType } from '../observations/observationTypes';
import type { RuleCode } from '../warnings/ruleCodes';
import type { Warning } from '../warnings/warning';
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
  second_stage_prolonged: ['fhr'],
  rupture_prolonged: ['temp'],
};

/** The soonest check that bears on the warning, or else her next check of any kind. */
export function nextCheckFor({ ruleCode, findings }: Warning, due: Due[]): Due | undefined {
  const types = FOLLOW_UPS[ruleCode] ?? findings.map(({ type }) => type);
  return due.find(({ type }) => types.includes(type)) ?? due[0];
}
