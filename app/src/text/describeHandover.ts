import type { HandoverFields } from '@lahira/domain';
import type { Locale } from '@i18n/locale';
import { joinParts } from '@utils/joinParts';
import { describeCode } from './describeCode';

/** One step, as the audit and the timed account tell it. */
export function describeHandover(
  { step, offeredTo, note }: HandoverFields,
  isTooLate: boolean,
  { words }: Locale,
  nameOf: (userId: string) => string,
): string {
  const name =
    step === 'offered' && offeredTo
      ? words.handover.offeredTo(nameOf(offeredTo))
      : describeCode(words.handoverSteps, step, words);
  return joinParts([name, note, isTooLate && words.handover.tooLate]);
}
