import { isReadable, type Entity, type EntityRecord, type SyncedRecord } from '@lahira/domain';
import { describeRecord } from '@text/describeRecord';
import type { Locale } from '@i18n/locale';

export function describeCopy(entity: Entity, record: SyncedRecord, locale: Locale): string {
  if (!isReadable(entity, record)) {
    return locale.words.common.needsUpdate;
  }
  const description = describeRecord({ entity, record } as EntityRecord, locale);
  return 'deleted' in record && record.deleted
    ? locale.words.entry.deleted(description)
    : description;
}
