import { LIMITS } from '@lahira/domain';
import type { FigureFormat, LimitSentences } from '../limitSentences';

const { fhr, moulding, highHead, lag, contractions, latentPhase, rupture, placenta } = LIMITS;
const { highBp, severeBp, lowBp, pulse, temp, breathing, dipstick, magnesium, urine } = LIMITS;
const { bloodLoss, shock, tear, apgar, birthWeight, gestation, babyBreathing, babyTemp } = LIMITS;
const { firstBirth, laterBirth } = LIMITS.secondStage;
const pluses = '+'.repeat(dipstick.plusesFrom);

export const limits = ({ number, duration }: FigureFormat): LimitSentences => ({
  haemorrhage: {
    opens: `total ${bloodLoss.mlFrom} mL, perdarahan banyak, atau ${bloodLoss.mlWithShockFrom} mL dengan nadi di atas ${shock.pulseAbove}, sistolik di bawah ${shock.systolicBelow} atau diastolik di bawah ${shock.diastolicBelow}`,
  },
  danger_sign: { opens: 'tanda bahaya apa pun' },
  magnesium_toxicity: {
    opens: `napas di bawah ${magnesium.breathingBelow} atau refleks patela negatif, dalam ${duration(magnesium.actsFor)} setelah magnesium`,
  },
  uterus_soft: { opens: 'uterus tidak berkontraksi baik' },
  placenta_retained: { opens: `lebih dari ${duration(placenta.above)} setelah bayi lahir` },
  placenta_incomplete: { opens: 'plasenta dicatat tidak lengkap' },
  baby_danger: {
    opens: `tanda bahaya apa pun, napas di bawah ${babyBreathing.below} atau di atas ${babyBreathing.above}, atau suhu di bawah ${number(babyTemp.below)} atau di atas ${number(babyTemp.above)} °C`,
    urgent: `semua, kecuali suhu rendah yang masih ${number(babyTemp.urgentBelow)} °C atau lebih`,
  },
  apgar_low: { opens: `di bawah ${apgar.below} pada menit ke-1 atau ke-5` },
  bp_low: { opens: `sistolik di bawah ${lowBp.systolicBelow}` },
  breathing_abnormal: {
    opens: `di bawah ${breathing.below} atau di atas ${breathing.above} per menit`,
    urgent: `di bawah ${breathing.urgentBelow}, atau ${breathing.urgentFrom} ke atas`,
  },
  fhr_abnormal: {
    opens: `di bawah ${fhr.below} atau di atas ${fhr.above}`,
    urgent: `di bawah ${fhr.urgentBelow} atau di atas ${fhr.urgentAbove}`,
  },
  action_line: { opens: `lebih dari ${duration(lag.actionLine)} di kanan garis waspada` },
  contractions_excessive: {
    opens: `lebih dari ${contractions.countAbove} kali dalam 10 menit dengan oksitosin`,
  },
  moulding_severe: { opens: `derajat ${moulding.grade}` },
  bp_high: {
    opens: `sistolik ${highBp.systolicFrom} atau diastolik ${highBp.diastolicFrom} ke atas`,
    urgent: `sistolik ${severeBp.systolicFrom} atau diastolik ${severeBp.diastolicFrom} ke atas`,
  },
  tear_severe: { opens: `derajat ${tear.degreeFrom} ke atas` },
  second_stage_prolonged: {
    opens: `${duration(firstBirth.from)} untuk para 0, selain itu ${duration(laterBirth.from)}`,
    urgent: `${duration(firstBirth.urgentFrom)} untuk para 0, selain itu ${duration(laterBirth.urgentFrom)}`,
  },
  alert_line: {
    opens: 'di kanan garis waspada, yang naik 1 cm per jam',
    urgent: `${duration(lag.nearingActionLine)} di kanannya`,
  },
  contractions_long: {
    opens: `lebih dari ${contractions.secondsAbove} detik`,
    urgent: 'dengan oksitosin',
  },
  contractions_frequent: { opens: `lebih dari ${contractions.countAbove} kali dalam 10 menit` },
  liquor_abnormal: { opens: 'mekonium, darah atau kering' },
  pulse_high: { opens: `di atas ${pulse.above}` },
  pulse_low: { opens: `di bawah ${pulse.below}` },
  temp_high: { opens: `${number(temp.from)} °C ke atas` },
  temp_low: { opens: `di bawah ${number(temp.below)} °C` },
  urine_low: {
    opens: `kurang dari ${urine.mlBelow} mL dalam ${duration(urine.within)} dengan magnesium`,
  },
  baby_small: {
    opens: `kurang dari ${number(birthWeight.below)} g atau ${gestation.below} minggu`,
    urgent: `kurang dari ${number(birthWeight.urgentBelow)} g atau ${gestation.urgentBelow} minggu`,
  },
  head_high: {
    opens: `kepala ${highHead.fifths}/5 pada fase aktif, dengan para 0 atau tidak diketahui`,
  },
  rupture_prolonged: {
    opens: `lebih dari ${duration(rupture.above)}`,
    urgent: `lebih dari ${duration(rupture.urgentAbove)}`,
  },
  latent_prolonged: { opens: `${duration(latentPhase.from)} setelah periksa dalam pertama` },
  urine_protein: { opens: `${pluses} atau lebih` },
  urine_acetone: { opens: `${pluses} atau lebih` },
  contractions_weak: {
    opens: `${contractions.weakCountUpTo} kali atau kurang dalam 10 menit, atau kurang dari ${contractions.weakSecondsBelow} detik, sejak fase aktif`,
  },
  admission_risk: {
    opens: `faktor risiko apa pun, kembar, atau kurang dari ${gestation.below} minggu`,
    urgent: 'tali pusat menumbung atau perdarahan',
  },
});
