import {
  acknowledgementFieldsSchema,
  applyChanges,
  BABY_CARE_FIELDS,
  compact,
  ENTITIES,
  isEntity,
  pickFields,
  toEntry,
  type CaseFields,
  type Entity,
  type EntityRecord,
  type Fields,
  type Handover,
} from '@lahira/domain';
import { z } from 'zod';
import type { Locale, Words } from '@i18n/locale';
import { describeAttendant } from '@text/describeBirth';
import { describeEntryTime } from '@text/describeEntryTime';
import { labelWithStage } from '@text/describeField';
import { describeHandover } from '@text/describeHandover';
import { describeFieldWithNames } from '@text/describePerson';
import { describeRecord } from '@text/describeRecord';
import { changesNothing, type AuditLine } from './auditLines';

type Written = Pick<AuditLine, 'entity' | 'fields' | 'before' | 'seen'> &
  Partial<Pick<AuditLine, 'id'>>;

interface WriteContext {
  caseRecord: CaseFields;
  nameOf(userId: string): string;
  /** The handover steps that came too late. */
  overtakenSteps?: Handover[];
}

interface Description {
  action: string;
  title: string;
  details: string[];
}

function toRecord(entity: Entity, fields?: Fields): EntityRecord | undefined {
  // The log keeps acknowledgements as each release sent them, and version 1's findings are text.
  const schema =
    entity === 'acknowledgement'
      ? acknowledgementFieldsSchema.extend({ seen: z.array(z.unknown()) })
      : ENTITIES[entity].schema;
  const record = schema.safeParse(fields).data;
  return record ? ({ entity, record } as EntityRecord) : undefined;
}

function actionOf({ fields, before }: Written, { audit, auditSections }: Words): string {
  if (fields.deleted === true) {
    return audit.deleted;
  }
  if (!before) {
    return audit.added;
  }
  if (changesNothing({ fields })) {
    return auditSections.unchanged;
  }
  return fields.deleted === false && before.deleted ? audit.restored : audit.edited;
}

function oldAndNew(old: string | undefined, now: string): string {
  return old && old !== now ? `${old} → ${now || '–'}` : now;
}

function describeEachField(
  entity: Entity,
  { fields, before }: Written,
  locale: Locale,
  nameOf: WriteContext['nameOf'],
): string[] {
  const lines: string[] = [];
  for (const [name, value] of Object.entries(fields)) {
    const change = oldAndNew(
      describeFieldWithNames(entity, name, before?.[name], locale, nameOf),
      describeFieldWithNames(entity, name, value, locale, nameOf),
    );
    if (change !== '' && name !== 'caseId' && name !== 'deleted') {
      lines.push(`${labelWithStage(name, locale.words)}: ${change}`);
    }
  }
  return lines;
}

/** A birth's fields that its one-line description leaves out. */
const BIRTH_DETAILS = [
  'resuscitation',
  ...BABY_CARE_FIELDS,
  'referredAt',
  'referralCause',
  'destination',
  'acceptedBy',
  'escort',
  'referredBy',
  'referrerName',
  'lastFeedAt',
  'babyTreatment',
  'diedAt',
  'deathCause',
  'babyName',
  'childNumber',
  'letterNumber',
];

function describeBirthDetails(write: Written, locale: Locale, { nameOf }: WriteContext): string[] {
  const { words } = locale;
  const changed = BIRTH_DETAILS.filter((name) => name in write.fields);
  const lines = describeEachField(
    'birth',
    { ...write, fields: pickFields(write.fields, changed) },
    locale,
    nameOf,
  );
  const before = describeAttendant(write.before ?? {}, nameOf, words);
  const after = describeAttendant(applyChanges(write.before ?? {}, write.fields), nameOf, words);
  return before === after
    ? lines
    : [...lines, `${words.fields.attendedBy}: ${oldAndNew(before, after)}`];
}

function describeChange(write: Written, locale: Locale, context: WriteContext): Description {
  const { words, format } = locale;
  const action = actionOf(write, words);
  const { entity } = write;
  if (!isEntity(entity)) {
    return { action, title: words.common.needsUpdate, details: [] };
  }
  const before = toRecord(entity, write.before);
  const after = toRecord(entity, applyChanges(write.before ?? {}, write.fields));
  // A form has too many fields for one line, and a denied write may make no record at all.
  if (!after || ENTITIES[entity].merge === 'newest_field_wins') {
    return {
      action,
      title: words.entities[entity],
      details: describeEachField(entity, write, locale, context.nameOf),
    };
  }

  if (after.entity === 'handover') {
    const isTooLate = context.overtakenSteps?.some(({ id }) => id === write.id) ?? false;
    const title = describeHandover(after.record, isTooLate, locale, context.nameOf);
    return { action, title, details: [] };
  }

  const timeOf = (record?: EntityRecord) => {
    const at = record ? toEntry(record)?.at : undefined;
    return at === undefined ? '' : format.dateTime(at);
  };
  const entry = toEntry(after);
  const time = oldAndNew(timeOf(before), timeOf(after));
  return {
    action,
    title: oldAndNew(
      before ? describeRecord(before, locale, context.caseRecord) : '',
      describeRecord(after, locale, context.caseRecord),
    ),
    details: compact([
      entry ? describeEntryTime(entry, time, words) : undefined,
      ...(entity === 'birth' ? describeBirthDetails(write, locale, context) : []),
      write.fields.separateFrom ? words.fields.separateFrom : undefined,
      write.fields.duplicateOf ? words.fields.duplicateOf : undefined,
    ]),
  };
}

/** What a write did: each value as she saw it and as she left it, and any that it replaced unseen. */
export function describeWrite(write: Written, locale: Locale, context: WriteContext): Description {
  const { entity, before, seen } = write;
  if (!before || !seen || !isEntity(entity)) {
    return describeChange(write, locale, context);
  }
  const hers = describeChange({ ...write, before: applyChanges(before, seen) }, locale, context);
  const unseen = { entity, fields: pickFields(before, Object.keys(seen)) };
  const replaced = describeEachField(entity, unseen, locale, context.nameOf);
  return {
    ...hers,
    details: [...hers.details, ...replaced.map(locale.words.audit.replacedUnseen)],
  };
}
