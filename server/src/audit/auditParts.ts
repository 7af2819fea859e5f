import {
  changesOf,
  pickFields,
  withoutFields,
  type AuditEntry,
  type Fields,
  type Write,
  type WriteResult,
} from '@lahira/domain';

type AuditPart = Pick<AuditEntry, 'fields' | 'status' | 'reason'>;

/** What the write did to the record. One that was applied in part is told as two: applied, and held back. */
export function auditParts(write: Write, before: Fields | null, result: WriteResult): AuditPart[] {
  // As sent, it would seem to undo whatever a colleague had added meanwhile.
  const fields = before && write.base ? changesOf(write, before) : write.fields;
  if (result.status === 'ok') {
    return [{ fields, status: 'ok' }];
  }

  const { status, heldFields = Object.keys(fields) } = result;
  const held = {
    fields: pickFields(
      fields,
      heldFields.filter((name) => name in fields),
    ),
    status,
    reason: result.status === 'denied' ? result.reason : undefined,
  };
  const applied = before ? withoutFields(changesOf(write, before), heldFields) : {};
  return Object.keys(applied).length > 0 ? [{ fields: applied, status: 'ok' }, held] : [held];
}
