import { isReferred, type ReportTag } from '@lahira/domain';
import type { ReportedLabour } from './readMonth';

const LOW_BIRTH_WEIGHT_GRAMS = 2500;

/** What one case adds to each count of the report. */
export function tallyOf(labour: ReportedLabour): Record<ReportTag, number> {
  const { outcome, births, warnedOf } = labour;
  const liveBirths = births.filter(({ liveBirth }) => liveBirth);
  return {
    cases: 1,
    active: Number(!outcome),
    spontaneous_vaginal: Number(outcome?.mode === 'spontaneous_vaginal'),
    assisted_vaginal: Number(outcome?.mode === 'assisted_vaginal'),
    caesarean: Number(outcome?.mode === 'caesarean'),
    referred_out: Number(outcome?.mode === 'referred_out'),
    alertLine: Number(warnedOf.includes('alert_line')),
    actionLine: Number(warnedOf.includes('action_line')),
    referrals: Number(isReferred(labour)),
    liveBirths: liveBirths.length,
    stillbirths: births.length - liveBirths.length,
    lowBirthWeight: liveBirths.filter(
      ({ weightGrams = Infinity }) => weightGrams < LOW_BIRTH_WEIGHT_GRAMS,
    ).length,
    haemorrhages: Number(warnedOf.includes('haemorrhage')),
    maternalDeaths: Number(outcome?.motherCondition === 'died'),
  };
}
