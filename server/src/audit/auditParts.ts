import {
  changesOf,
  givenFields,
  isSameValue,
  pickFields,
  withoutFields,
  type AuditEntry,
  type Fields,
  type Write,
} from '@lahira/domain';
import type { LoggedResult } from '../db/tables';

type AuditPart = Pick<AuditEntry, 'fields' | 'before' | 'seen' | 'status' | 'reason'>;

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

/** Undefined unless the applied fields replaced a value that her phone had not shown. */
function seenInstead({ entity, base }: Write, { fields, before }: Change): Fields | undefined {
  if (!base || !before) {
    return undefined;
  }
  const standing = givenFields(entity, before);
  const unseen = Object.keys(fields).filter(
    (name) =>
      name in standing &&
      // Ticks are merged one by one, so hers replace none.
      !Array.isArray(standing[name]) &&
      !isSameValue(base[name], standing[name]),
  );
  return unseen.length > 0 ? pickFields(base, unseen) : undefined;
}

function asApplied(write: Write, change: Change): AuditPart {
  return { ...change, seen: seenInstead(write, change), status: 'ok' };
}

/** What the write did to the record. One that was applied in part is told as two: applied, and held back. */
export function auditParts(write: Write, before: Fields | null, result: LoggedResult): AuditPart[] {
  // As sent, it would seem to undo whatever a colleague had added meanwhile.
  const fields = before && write.base ? changesOf(write, before) : write.fields;
  const onServer = { fields, before: before ?? undefined };
  const { status, overtakenFields = [] } = result;
  if (status === 'ok' && overtakenFields.length === 0) {
    return [asApplied(write, onServer)];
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
    ? [asApplied(write, { ...onServer, fields: applied }), held]
    : [held];
}
