/** Every warning rule, the gravest first. Warnings are listed in this order. */
export const RULE_CODES = [
  'haemorrhage',
  'uterus_soft',
  'placenta_retained',
  'apgar_low',
  'bp_low',
  'fhr_abnormal',
  'action_line',
  'contractions_excessive',
  'moulding_severe',
  'bp_high',
  'second_stage_prolonged',
  'alert_line',
  'contractions_long',
  'contractions_frequent',
  'liquor_abnormal',
  'pulse_high',
  'pulse_low',
  'temp_high',
  'temp_low',
  'rupture_prolonged',
  'latent_prolonged',
  'urine_protein',
  'urine_acetone',
  'contractions_weak',
] as const;

export type RuleCode = (typeof RULE_CODES)[number];
