import type { EntryDoubt } from '@lahira/domain';
import type { Confirmation } from '@components/ui/ConfirmationSheet';
import type { Locale } from '@i18n/locale';
import { describeValue } from '@text/describeReading';

/** The question to ask. `entry` describes what she is about to save. */
export function describeDoubt(
  doubt: EntryDoubt,
  entry: string,
  now: number,
  locale: Locale,
): Confirmation {
  const { words, format } = locale;
  const { doubts } = words;
  const time = format.moment(doubt.at, now);
  const yes = doubts.saveAnyway;
  switch (doubt.code) {
    case 'lower_than_earlier':
    case 'higher_than_later':
      return {
        title: doubt.code === 'lower_than_earlier' ? words.entry.lowerTitle : doubts.higherTitle,
        message: words.entry.lowerMessage(
          describeValue({ type: 'dilation', cm: doubt.cm }, locale),
          time,
        ),
        yes: words.common.save,
      };
    case 'intact_after_rupture':
      return { title: doubts.intactTitle, message: doubts.rupturedAt(time), yes };
    case 'liquor_before_intact':
      return { title: doubts.intactTitle, message: doubts.intactAt(time), yes };
    case 'already_recorded':
      return { title: doubts.repeatTitle, message: doubts.repeatMessage(entry, time), yes };
    case 'mother_has_left':
      return {
        title: doubts.leftTitle,
        message: doubts.leftMessage(entry, time),
        yes: doubts.withHer,
      };
    case 'drip_runs_later':
      return { title: doubts.dripTitle, message: doubts.dripMessage(time), yes };
  }
}
