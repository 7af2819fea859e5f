import {
  changesOf,
  pickFields,
  withoutFields,
  type AuditEntry,
  type Fields,
  type Write,
} from '@lahira/domain';
import type { LoggedResult } from '../db/tables';

type AuditPart = Pick<AuditEntry, 'fields' | 'before' | 'status' | 'reason'>;

/** The write as she made it. A new record has no copy that she saw, and version 1 sends none. */
function onHerCopy({ fields, base = {} }: Write): Pick<AuditPart, 'fields' | 'before'> | undefined {
  return Object.keys(base).length > 0 ? { fields, before: base } : undefined;
}

/** What the write did to the record. One that was applied in part is told as two: applied, and held back. */
export function auditParts(write: Write, before: Fields | null, result: LoggedResult): AuditPart[] {
  // As sent, it would seem to undo whatever a colleague had added meanwhile.
  const fields = before && write.base ? changesOf(write, before) : write.fields;
  const onServer = { fields, before: before ?? undefined };
  const { status, overtakenFields = [] } = result;
  if (status === 'ok' && overtakenFields.length === 0) {
    return [{ ...onServer, status }];
  }

  const undecided = status === 'ok' ? [] : (result.heldFields ?? Object.keys(fields));
  const heldFields = [...undecided, ...overtakenFields];
  // What was held back never touched the server's copy, which may hold values that she did not see.
  const attempt = onHerCopy(write) ?? onServer;
  const held: AuditPart = {
    before: attempt.before,
    fields: pickFields(
      attempt.fields,
      heldFields.filter((name) => name in fields),
    ),
    status: status === 'ok' ? 'denied' : status,
    reason: result.status === 'denied' ? result.reason : undefined,
  };
  const applied = before ? withoutFields(changesOf(write, before), heldFields) : {};
  return Object.keys(applied).length > 0
    ? [{ ...onServer, fields: applied, status: 'ok' }, held]
    : [held];
}
