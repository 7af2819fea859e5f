import {
  ENTITIES,
  isReadable,
  twinNumberOf,
  type Case,
  type Entity,
  type EntityRecord,
  type Fields,
  type SyncedRecord,
} from '@lahira/domain';
import type { QueuedWrite } from '@db/readOutbox';
import type { Locale, Words } from '@i18n/locale';
import { labelOfField } from '@text/describeField';
import { describeFieldWithNames } from '@text/describePerson';
import { describeRecord, nameOfBirth } from '@text/describeRecord';

export function describeCopy(
  entity: Entity,
  record: SyncedRecord,
  caseRecord: Case,
  locale: Locale,
): string {
  if (!isReadable(entity, record)) {
    return locale.words.common.needsUpdate;
  }
  const description = describeRecord({ entity, record } as EntityRecord, locale, caseRecord);
  return 'deleted' in record && record.deleted
    ? locale.words.entry.deleted(description)
    : description;
}

export function nameOfRecord(
  entity: Entity,
  record: SyncedRecord,
  caseRecord: Case,
  words: Words,
): string {
  return 'birthAt' in record
    ? nameOfBirth(twinNumberOf(caseRecord, record.fetus), words)
    : words.entities[entity];
}

export function describeFieldOf(
  entity: Entity,
  record: SyncedRecord,
  name: string,
  locale: Locale,
  nameOf: (userId: string) => string,
): string {
  const { codes, decide } = locale.words;
  const fields: Fields = { ...record };
  if (name === 'liveBirth') {
    return fields.liveBirth ? codes.live : codes.stillborn;
  }
  return describeFieldWithNames(entity, name, fields[name], locale, nameOf) || decide.empty;
}

export function labelledFieldOf(
  entity: Entity,
  record: SyncedRecord,
  name: string,
  locale: Locale,
  nameOf: (userId: string) => string,
): string {
  const value = describeFieldOf(entity, record, name, locale, nameOf);
  return `${labelOfField(name, locale.words)}: ${value}`;
}

/** An entry is told whole. Of a form or a birth, the fields that were refused are listed. */
export function describeDenied(
  { write, copy, heldFields }: QueuedWrite,
  caseRecord: Case,
  locale: Locale,
  nameOf: (userId: string) => string,
): { title: string; details: string[] } {
  const { entity, fields } = write;
  const { merge } = ENTITIES[entity];
  const isByField =
    merge === 'newest_field_wins' || (merge === 'user_chooses_field' && heldFields !== undefined);
  if (!isByField || 'deleted' in fields) {
    return { title: describeCopy(entity, copy, caseRecord, locale), details: [] };
  }
  const names = (heldFields ?? Object.keys(fields)).filter(
    (name) => name in fields && name !== 'caseId',
  );
  return {
    title: nameOfRecord(entity, copy, caseRecord, locale.words),
    details: names.map((name) => labelledFieldOf(entity, copy, name, locale, nameOf)),
  };
}
