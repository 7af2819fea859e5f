import {
  drugOf,
  entriesOf,
  isInfusion,
  latestReading,
  type Assessment,
  type Entry,
} from '@lahira/domain';
import { Text } from '@components/ui/Text';
import type { LocalLabour } from '@db/localLabour';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import type { Locale } from '@i18n/locale';
import { describeValue } from '@text/describeReading';
import { describeEntry } from '@text/describeRecord';
import { describeAge } from '@text/describeTime';
import { isObservationKind, type EntryKind } from '../inputs';
import type { Step } from '../steps';

/** Oxytocin is a drip or a dose, and a dose is a drug too. */
function isOfKind({ entity, record }: Entry, kind: EntryKind): boolean {
  if (entity !== 'medication') {
    return entity === kind;
  }
  if (kind === 'oxytocin') {
    return drugOf(record) === 'oxytocin';
  }
  return kind === 'drug' && !isInfusion(record);
}

function lastOf(
  { kind, fetus }: Step,
  labour: LocalLabour,
  assessment: Assessment,
  locale: Locale,
) {
  if (!isObservationKind(kind)) {
    const last = entriesOf(labour)
      .filter((entry) => isOfKind(entry, kind))
      .at(-1);
    return last ? { at: last.at, text: describeEntry(last, labour, locale) } : undefined;
  }
  const reading = latestReading(assessment, kind, fetus);
  return reading ? { at: reading.at, text: describeValue(reading, locale) } : undefined;
}

/** Shown as text only, so that she cannot save the last value again without measuring. */
export function LastValue({ labour, step }: { labour: LocalLabour; step: Step }) {
  const locale = useLocale();
  const now = useNow();
  const last = lastOf(step, labour, useAssessment(labour), locale);
  if (!last) {
    return (
      <Text variant="small" color="textSecondary">
        {locale.words.entry.firstOne}
      </Text>
    );
  }
  return (
    <>
      <Text
        variant="caption"
        color="textSecondary">{`${locale.words.entry.last}, ${describeAge(now - last.at, locale)}`}</Text>
      <Text variant="label" numberOfLines={2}>
        {last.text}
      </Text>
    </>
  );
}
