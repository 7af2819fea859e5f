import { LIMITS } from '@lahira/domain';
import type { FigureFormat, LimitSentences } from '../limitSentences';

const { fhr, moulding, highHead, lag, contractions, latentPhase, rupture, placenta } = LIMITS;
const { highBp, severeBp, lowBp, pulse, temp, breathing, dipstick, magnesium, urine } = LIMITS;
const { bloodLoss, shock, tear, apgar, birthWeight, gestation, babyBreathing, babyTemp } = LIMITS;
const { firstBirth, laterBirth } = LIMITS.secondStage;
const pluses = '+'.repeat(dipstick.plusesFrom);

export const limits = ({ number, duration }: FigureFormat): LimitSentences => ({
  haemorrhage: {
    opens: `${bloodLoss.mlFrom} mL in all, heavy bleeding, or ${bloodLoss.mlWithShockFrom} mL with a pulse above ${shock.pulseAbove}, systolic below ${shock.systolicBelow} or diastolic below ${shock.diastolicBelow}`,
  },
  danger_sign: { opens: 'any danger sign' },
  magnesium_toxicity: {
    opens: `breathing below ${magnesium.breathingBelow} or no knee reflex, within ${duration(magnesium.actsFor)} of magnesium`,
  },
  uterus_soft: { opens: 'a uterus that is not firm' },
  placenta_retained: { opens: `more than ${duration(placenta.above)} after the birth` },
  placenta_incomplete: { opens: 'a placenta recorded as not complete' },
  baby_danger: {
    opens: `any danger sign, breathing below ${babyBreathing.below} or above ${babyBreathing.above}, or a temperature below ${number(babyTemp.below)} or above ${number(babyTemp.above)} °C`,
    urgent: `all but a low temperature of ${number(babyTemp.urgentBelow)} °C or more`,
  },
  apgar_low: { opens: `below ${apgar.below} at 1 or 5 minutes` },
  bp_low: { opens: `systolic below ${lowBp.systolicBelow}` },
  breathing_abnormal: {
    opens: `below ${breathing.below} or above ${breathing.above} a minute`,
    urgent: `below ${breathing.urgentBelow}, or ${breathing.urgentFrom} or more`,
  },
  fhr_abnormal: {
    opens: `below ${fhr.below} or above ${fhr.above}`,
    urgent: `below ${fhr.urgentBelow} or above ${fhr.urgentAbove}`,
  },
  action_line: { opens: `more than ${duration(lag.actionLine)} right of the alert line` },
  contractions_excessive: {
    opens: `more than ${contractions.countAbove} in 10 minutes on oxytocin`,
  },
  moulding_severe: { opens: `grade ${moulding.grade}` },
  bp_high: {
    opens: `systolic ${highBp.systolicFrom} or diastolic ${highBp.diastolicFrom}, or more`,
    urgent: `systolic ${severeBp.systolicFrom} or diastolic ${severeBp.diastolicFrom}, or more`,
  },
  tear_severe: { opens: `degree ${tear.degreeFrom} or more` },
  second_stage_prolonged: {
    opens: `${duration(firstBirth.from)} for para 0, otherwise ${duration(laterBirth.from)}`,
    urgent: `${duration(firstBirth.urgentFrom)} for para 0, otherwise ${duration(laterBirth.urgentFrom)}`,
  },
  alert_line: {
    opens: 'right of the alert line, which rises 1 cm an hour',
    urgent: `${duration(lag.nearingActionLine)} right of it`,
  },
  contractions_long: {
    opens: `longer than ${contractions.secondsAbove} seconds`,
    urgent: 'on oxytocin',
  },
  contractions_frequent: { opens: `more than ${contractions.countAbove} in 10 minutes` },
  liquor_abnormal: { opens: 'meconium, blood or no liquor' },
  pulse_high: { opens: `above ${pulse.above}` },
  pulse_low: { opens: `below ${pulse.below}` },
  temp_high: { opens: `${number(temp.from)} °C or more` },
  temp_low: { opens: `below ${number(temp.below)} °C` },
  urine_low: { opens: `under ${urine.mlBelow} mL in ${duration(urine.within)} on magnesium` },
  baby_small: {
    opens: `under ${number(birthWeight.below)} g or ${gestation.below} weeks`,
    urgent: `under ${number(birthWeight.urgentBelow)} g or ${gestation.urgentBelow} weeks`,
  },
  head_high: { opens: `head ${highHead.fifths}/5 in the active phase, with para 0 or unknown` },
  rupture_prolonged: {
    opens: `more than ${duration(rupture.above)}`,
    urgent: `more than ${duration(rupture.urgentAbove)}`,
  },
  latent_prolonged: { opens: `${duration(latentPhase.from)} after the first examination` },
  urine_protein: { opens: `${pluses} or more` },
  urine_acetone: { opens: `${pluses} or more` },
  contractions_weak: {
    opens: `${contractions.weakCountUpTo} or fewer in 10 minutes, or under ${contractions.weakSecondsBelow} seconds, from the active phase on`,
  },
  admission_risk: {
    opens: `any risk factor, twins, or under ${gestation.below} weeks`,
    urgent: 'cord prolapse or bleeding',
  },
});
