import type { Entity, SyncedRecord, Tagged } from '@lahira/domain';
import { describeRecord } from '@i18n/describeRecord';
import type { Locale } from '@i18n/locale';

export function describeCopy(entity: Entity, record: SyncedRecord, locale: Locale): string {
  const description = describeRecord({ entity, record } as Tagged, locale);
  return 'deleted' in record && record.deleted
    ? locale.words.entry.deleted(description)
    : description;
}
