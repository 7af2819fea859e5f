import type { RuleCode, StoredFinding } from '@lahira/domain';

const SENTENCES: Record<RuleCode, string> = {
  haemorrhage: 'Blood loss reached the limit for a haemorrhage, or bleeding was heavy',
  danger_sign: 'The mother had a danger sign',
  magnesium_toxicity: 'Breathing was slow or the knee reflex absent on magnesium',
  placenta_incomplete: 'The placenta was not complete',
  baby_danger: 'The baby had a danger sign',
  breathing_abnormal: 'The breathing rate was abnormal',
  tear_severe: 'The tear was severe',
  urine_low: 'There was little urine on magnesium',
  baby_small: 'The baby was small or early',
  head_high: 'The head was still high in the active phase',
  admission_risk: 'There was a risk factor',
  uterus_soft: 'The uterus was not contracted',
  placenta_retained: 'The placenta was not out 30 minutes after the birth',
  apgar_low: 'The Apgar score was low',
  bp_low: 'Blood pressure was low',
  fhr_abnormal: 'The fetal heart rate was abnormal',
  action_line: 'Dilation crossed the action line',
  contractions_excessive: 'Contractions were too frequent on oxytocin',
  moulding_severe: 'Moulding was severe',
  bp_high: 'Blood pressure was high',
  second_stage_prolonged: 'The second stage was prolonged',
  alert_line: 'Dilation crossed the alert line',
  contractions_long: 'Contractions lasted too long',
  contractions_frequent: 'Contractions were too frequent',
  liquor_abnormal: 'The liquor was abnormal',
  pulse_high: 'The pulse was fast',
  pulse_low: 'The pulse was slow',
  temp_high: 'The temperature was high',
  temp_low: 'The temperature was low',
  rupture_prolonged: 'The membranes had been ruptured for too long',
  latent_prolonged: 'The latent phase was prolonged',
  urine_protein: 'There was protein in the urine',
  urine_acetone: 'There was acetone in the urine',
  contractions_weak: 'Contractions were weak',
};

function describeValue(finding: StoredFinding): string | number | undefined {
  switch (finding.type) {
    case 'waiting':
    case 'urine':
    case 'incomplete_placenta':
      return undefined;
    case 'baby_weight':
      return `${finding.grams} g`;
    case 'gestation':
      return `${finding.weeks} weeks`;
    case 'tear':
      return `degree ${finding.degree}`;
    case 'risk':
      return finding.code;
    case 'urine_total':
    case 'blood_total':
      return `${finding.ml} mL`;
    case 'apgar':
      return finding.score;
    case 'bp':
      return finding.code ?? `${finding.valueNum}/${finding.valueNum2}`;
    case 'contraction':
      return finding.code ?? `${finding.valueNum} × ${finding.valueNum2 ?? 0} s`;
    case 'dilation':
      return `${finding.valueNum} cm`;
    default:
      return finding.code ?? finding.valueNum;
  }
}

/** For example: "Blood pressure was high (150/95)." */
export function warningMessage(ruleCode: RuleCode, worst?: StoredFinding): string {
  const value = worst ? describeValue(worst) : undefined;
  return value === undefined ? `${SENTENCES[ruleCode]}.` : `${SENTENCES[ruleCode]} (${value}).`;
}
