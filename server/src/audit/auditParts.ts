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

type Change = Pick<AuditPart, 'fields' | 'before'>;

/** What was held back never touched the server's copy, which may hold values that she did not see. */
function asSheMadeIt({ entity, fields, base }: Write, names: string[], onServer: Change): Change {
  // Version 1 does not say what she saw.
  if (!base) {
    return { fields: pickFields(onServer.fields, names), before: onServer.before };
  }
  if (Object.keys(base).length > 0) {
    return { fields: pickFields(fields, names), before: base };
  }
  // To her the record was new, so nothing else says which twin it is.
  return { fields: pickFields(fields, entity === 'birth' ? ['fetus', ...names] : names) };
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
  const heldChanges = heldFields.filter((name) => name in fields);
  const held: AuditPart = {
    ...asSheMadeIt(write, heldChanges, onServer),
    status: status === 'ok' ? 'denied' : status,
    reason: result.status === 'denied' ? result.reason : undefined,
  };
  const applied = before ? withoutFields(changesOf(write, before), heldFields) : {};
  return Object.keys(applied).length > 0
    ? [{ ...onServer, fields: applied, status: 'ok' }, held]
    : [held];
}
