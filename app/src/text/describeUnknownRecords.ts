import { compact, type Labour } from '@lahira/domain';
import type { Locale } from '@i18n/locale';
import { joinParts } from '@utils/joinParts';

const MAX_NAMED = 3;

/** Says how much of the case needs a newer release, and names the latest such readings. Or is empty. */
export function describeUnknownRecords(
  { unknownRecords }: Labour,
  now: number,
  { words, format }: Locale,
): string {
  if (unknownRecords.length === 0) {
    return '';
  }
  const named = compact(unknownRecords.map(({ reading }) => reading))
    .sort((a, b) => b.at - a.at)
    .slice(0, MAX_NAMED)
    .map(({ type, at }) => `${words.shortTypes[type]} ${format.moment(at, now)}`);
  return joinParts([words.common.entriesNeedUpdate(unknownRecords.length), ...named]);
}
