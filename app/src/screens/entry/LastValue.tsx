import { entriesOf, latestReading, type Judgement } from '@lahira/domain';
import { Text } from '@components/ui/Text';
import type { LocalLabour } from '@db/localLabour';
import { useJudgement } from '@hooks/useJudgement';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { describeAge } from '@i18n/describeTime';
import { describeValue } from '@i18n/describeReading';
import { describeRecord } from '@i18n/describeRecord';
import type { Locale } from '@i18n/locale';
import { stepOfEntry, type Step } from './steps';

function lastOf({ kind, fetus }: Step, labour: LocalLabour, judgement: Judgement, locale: Locale) {
  if (kind === 'oxytocin' || kind === 'drug' || kind === 'note') {
    const last = entriesOf(labour)
      .filter(
        (entry) =>
          kind === (entry.entity === 'medication' ? stepOfEntry(entry).kind : entry.entity),
      )
      .at(-1);
    return last && { at: last.at, text: describeRecord(last, locale) };
  }
  const reading = latestReading(judgement, kind, fetus);
  return reading && { at: reading.at, text: describeValue(reading, locale) };
}

/** Plain text, never a value to save: a measurement must be made, not copied. */
export function LastValue({ labour, step }: { labour: LocalLabour; step: Step }) {
  const locale = useLocale();
  const now = useNow();
  const last = lastOf(step, labour, useJudgement(labour), locale);
  if (!last) {
    return (
      <Text variant="small" color="textSoft">
        {locale.words.entry.firstOne}
      </Text>
    );
  }
  return (
    <>
      <Text
        variant="caption"
        color="textSoft">{`${locale.words.entry.last}, ${describeAge(now - last.at, locale)}`}</Text>
      <Text variant="label" numberOfLines={2}>
        {last.text}
      </Text>
    </>
  );
}
