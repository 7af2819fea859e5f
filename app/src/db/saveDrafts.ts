import {
  buildRecord,
  changedFields,
  closingFieldsOf,
  compact,
  editableFieldsOf,
  ENTITIES,
  equalCopyOf,
  handoversInOrder,
  isAllowedAfterClosing,
  isOnServer,
  isReadingOrDrug,
  keepingUnknownValues,
  outcomeOfCare,
  toEntry,
  toIso,
  type Case,
  type Entity,
  type EntityRecord,
  type Fields,
  type Labour,
  type NewFields,
  type RecordOf,
  type SyncedRecord,
  type User,
} from '@lahira/domain';
import { v7 as uuid } from 'uuid';
import { AppError } from '@errors/AppError';
import type { Database, Statement } from '@services/database';
import { indexCase } from './caseIndex';
import { phoneIdOf } from './identity';
import { numberEntries } from './numberEntries';
import { markOnDuty } from './offDuty';
import { queueWrite } from './outbox';
import { readLabour } from './readLabour';
import { dropUnsavedForm } from './unsavedForms';

/** A new record or, with `before`, a change to the one that she saw. Undefined clears a field. */
export type Draft = {
  [E in Entity]: { entity: E; id?: string; before?: RecordOf[E]; fields: Partial<NewFields<E>> };
}[Entity] & {
  /** The case's version when she began, if it was active then. A closing since makes it late. */
  begunAtVersion?: number;
  /** The form that it comes from. Its kept copy goes in the same batch, so it cannot come back. */
  formId?: string;
};

export interface Save {
  caseId: string;
  drafts: Draft[];
  author: User;
  now: number;
}

/** The server takes a late write only if it names a version from before the closing. */
function knownCaseVersion(labour?: Labour, begunAtVersion?: number): number {
  if (labour?.outcome && begunAtVersion !== undefined) {
    return begunAtVersion;
  }
  return labour ? labour.case.version : 0;
}

/** The fields that tie a record to the one before it. */
function linkingFieldsOf(entity: Entity, labour: Labour): Fields {
  if (entity === 'handover') {
    return { follows: handoversInOrder(labour).at(-1)?.id };
  }
  return closingFieldsOf(entity, labour);
}

/** Deleting one of two equal copies counts on the other staying, as "It was one" does. */
function copyLeftBy({ entity, before, fields }: Draft, labour: Labour): Fields {
  if (!before || !('deleted' in fields) || !fields.deleted) {
    return {};
  }
  const entry = toEntry({ entity, record: before } as EntityRecord);
  return entry && isReadingOrDrug(entry)
    ? { duplicateOf: equalCopyOf(entry, labour)?.record.id }
    : {};
}

function prepare(draft: Draft, { caseId, author, now }: Save, labour: Labour | undefined) {
  const { entity, before } = draft;
  const { schema, onePerCase } = ENTITIES[entity];
  const id = before?.id ?? draft.id ?? (onePerCase ? caseId : uuid());
  const editedAt = toIso(now);
  const checked = keepingUnknownValues(schema, before).parse({
    ...before,
    ...(labour ? copyLeftBy(draft, labour) : {}),
    ...draft.fields,
    ...(labour ? linkingFieldsOf(entity, labour) : {}),
    caseId,
  });
  const copy = buildRecord({ entity, id, fields: checked, editedAt }, author, before);
  const fields = changedFields(before ?? { deleted: false }, editableFieldsOf(entity, checked));

  const statements: Statement[] = [];
  if (Object.keys(fields).length > 0) {
    const caseVersion = knownCaseVersion(labour, draft.begunAtVersion);
    const seen = entity === 'outcome' ? labour?.reopenedOutcome : before;
    const base = editableFieldsOf(entity, seen ?? {});
    statements.push(
      queueWrite(
        { entity, id, baseVersion: copy.version, caseVersion, editedAt, fields, base },
        copy,
        author.id,
      ),
    );
  }
  if (entity === 'case') {
    statements.push(indexCase(copy as Case));
  }
  return { copy, statements };
}

/** Undo is given the record as it was saved, before the server numbered it. */
function isNew(before?: SyncedRecord): boolean {
  return !before || !isOnServer(before);
}

function maySaveOnClosedCase({ entity, before, begunAtVersion }: Draft): boolean {
  return begunAtVersion !== undefined || isAllowedAfterClosing(entity, isNew(before));
}

/** Closing a case, correcting one and declining a handover can all be done from home. */
function putsOnDuty(draft: Draft, labour?: Labour): boolean {
  if (draft.entity === 'handover') {
    return draft.fields.step !== 'declined';
  }
  const hasCareEnded = labour !== undefined && outcomeOfCare(labour) !== undefined;
  return draft.entity !== 'outcome' && !hasCareEnded;
}

/** Stores every draft or none, and gives each record as it now stands. */
export async function saveDrafts(db: Database, save: Save): Promise<SyncedRecord[]> {
  const labour = await readLabour(db, save.caseId);
  if (labour?.outcome && !save.drafts.every(maySaveOnClosedCase)) {
    throw new AppError('case_closed');
  }
  const drafts = numberEntries(save.drafts, await phoneIdOf(db), labour);
  const prepared = drafts.map((draft) => prepare(draft, save, labour));
  const statements = prepared.flatMap((draft) => draft.statements);
  if (statements.length > 0) {
    if (save.drafts.every((draft) => putsOnDuty(draft, labour))) {
      statements.push(markOnDuty(save.author.id));
    }
    const formIds = new Set(compact(save.drafts.map(({ formId }) => formId)));
    formIds.forEach((formId) => statements.push(dropUnsavedForm(save.author.id, formId)));
    await db.batch(statements).catch((cause: unknown) => {
      throw new AppError('not_saved', cause);
    });
  }
  return prepared.map(({ copy }) => copy);
}
