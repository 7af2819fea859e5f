import {
  changesOf,
  pickFields,
  withoutFields,
  type AuditEntry,
  type Fields,
  type Write,
} from '@lahira/domain';
import type { LoggedResult } from '../db/tables';

type AuditPart = Pick<AuditEntry, 'fields' | 'status' | 'reason'>;

/** What the write did to the record. One that was applied in part is told as two: applied, and held back. */
export function auditParts(write: Write, before: Fields | null, result: LoggedResult): AuditPart[] {
  // As sent, it would seem to undo whatever a colleague had added meanwhile.
  const fields = before && write.base ? changesOf(write, before) : write.fields;
  const { status, overtakenFields = [] } = result;
  if (status === 'ok' && overtakenFields.length === 0) {
    return [{ fields, status }];
  }

  const undecided = status === 'ok' ? [] : (result.heldFields ?? Object.keys(fields));
  const heldFields = [...undecided, ...overtakenFields];
  const held: AuditPart = {
    fields: pickFields(
      fields,
      heldFields.filter((name) => name in fields),
    ),
    status: status === 'ok' ? 'denied' : status,
    reason: result.status === 'denied' ? result.reason : undefined,
  };
  const applied = before ? withoutFields(changesOf(write, before), heldFields) : {};
  return Object.keys(applied).length > 0 ? [{ fields: applied, status: 'ok' }, held] : [held];
}
