import { ENTITIES, twinNumberOf } from '@lahira/domain';
import type { MovedEntry } from '@hooks/queries/useMovedEntries';
import type { Locale } from '@i18n/locale';
import { labelOfField } from '@text/describeField';
import { describeRecord } from '@text/describeRecord';
import { joinParts } from '@utils/joinParts';

/** A record with several times is named by the one that moved. */
export function describeMoved({ current, field, labour }: MovedEntry, locale: Locale): string {
  const { words } = locale;
  if (current.entity === 'birth' && field !== 'birthAt') {
    const twin = twinNumberOf(labour.case, current.record.fetus);
    return joinParts([labelOfField(field, words), twin !== undefined && words.readings.baby(twin)]);
  }
  return ENTITIES[current.entity].onePerCase
    ? labelOfField(field, words)
    : describeRecord(current, locale, labour.case);
}
