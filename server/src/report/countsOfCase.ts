import { hasMotherDied, isReferred, LIMITS, type Birth, type ReportTag } from '@lahira/domain';
import type { ReportedLabour } from './readMonth';

function hasLowBirthWeight({ weightGrams }: Birth): boolean {
  return weightGrams !== undefined && weightGrams < LIMITS.birthWeight.below;
}

/** What one case adds to each count of the report. */
export function countsOfCase(labour: ReportedLabour): Record<ReportTag, number> {
  const { outcome, births, warningCodes } = labour;
  const liveBirths = births.filter(({ liveBirth }) => liveBirth);
  return {
    cases: 1,
    active: outcome === undefined ? 1 : 0,
    spontaneous_vaginal: outcome?.mode === 'spontaneous_vaginal' ? 1 : 0,
    assisted_vaginal: outcome?.mode === 'assisted_vaginal' ? 1 : 0,
    caesarean: outcome?.mode === 'caesarean' ? 1 : 0,
    referred_out: outcome?.mode === 'referred_out' ? 1 : 0,
    not_in_labour: outcome?.mode === 'not_in_labour' ? 1 : 0,
    died_undelivered: outcome?.mode === 'died_undelivered' ? 1 : 0,
    alertLine: warningCodes.includes('alert_line') ? 1 : 0,
    actionLine: warningCodes.includes('action_line') ? 1 : 0,
    referrals: isReferred(labour) ? 1 : 0,
    liveBirths: liveBirths.length,
    stillbirths: births.length - liveBirths.length,
    lowBirthWeight: liveBirths.filter(hasLowBirthWeight).length,
    newbornReferrals: liveBirths.filter(({ referredAt }) => referredAt !== undefined).length,
    newbornDeaths: liveBirths.filter(({ diedAt }) => diedAt !== undefined).length,
    haemorrhages: warningCodes.includes('haemorrhage') ? 1 : 0,
    maternalDeaths: hasMotherDied(outcome) ? 1 : 0,
  };
}
