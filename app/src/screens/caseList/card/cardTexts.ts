import {
  compact,
  latestReading,
  twinNumberOf,
  unbornFetuses,
  type Assessment,
  type Labour,
} from '@lahira/domain';
import type { Locale } from '@i18n/locale';
import { describeReading, describeValue } from '@text/describeReading';
import { describeAge } from '@text/describeTime';
import { joinParts } from '@utils/joinParts';

/** Dilation, heart rates and blood loss, or failing those whatever was recorded last. */
export function describeFindings(labour: Labour, assessment: Assessment, locale: Locale): string {
  const { words } = locale;
  const { readings, bloodLossMl } = assessment;
  const last = readings.at(-1);
  if (!last) {
    return words.caseList.noObservations;
  }
  const unborn = unbornFetuses(labour);
  const dilation = unborn.length > 0 ? latestReading(assessment, 'dilation') : undefined;
  const heartRates = compact(unborn.map((fetus) => latestReading(assessment, 'fhr', fetus)));
  const findings = joinParts([
    dilation && describeValue(dilation, locale),
    heartRates.length > 0 &&
      `${words.shortTypes.fhr} ${heartRates.map((rate) => describeValue(rate, locale)).join(' / ')}`,
    bloodLossMl !== undefined && describeReading({ type: 'blood_loss', ml: bloodLossMl }, locale),
  ]);
  return findings || describeReading(last, locale, twinNumberOf(labour.case, last.fetus));
}

/** The time since her admission, or for a postnatal woman since the birth. */
export function describeStay(
  { stage, milestones }: Assessment,
  now: number,
  locale: Locale,
): string {
  const { home } = locale.words;
  const { admittedAt, lastBirthAt } = milestones;
  if (stage === 'postnatal' && lastBirthAt !== undefined) {
    return home.gaveBirth(describeAge(now - lastBirthAt, locale));
  }
  return home.admitted(describeAge(now - admittedAt, locale));
}
