import { isSameValue, pickFields } from '@lahira/domain';
import type { LocalLabour } from '@db/localLabour';
import type { KnownWrite } from '@documents/timedAccount/formEvents';
import { isUnknownEdit, type AuditLine } from './auditLines';

/** The values of a held-back write that its author sent again, as with Keep mine. */
function keptPartOf(held: KnownWrite, standing: KnownWrite[]): KnownWrite {
  const hers = standing.filter(
    ({ entity, id, userId }) => entity === held.entity && id === held.id && userId === held.userId,
  );
  const kept = Object.keys(held.fields).filter((name) =>
    hers.some(({ fields }) => isSameValue(fields[name], held.fields[name])),
  );
  return { ...held, fields: pickFields(held.fields, kept) };
}

/** The writes of which it is known who set which fields, with the phone's own unsent ones last. */
export function knownWritesIn(
  lines: AuditLine[],
  { queuedWrites }: Pick<LocalLabour, 'queuedWrites'>,
): KnownWrite[] {
  const sent = lines.filter((line) => line.state !== 'pending' && !isUnknownEdit(line));
  const queued = queuedWrites
    .filter(({ state }) => state === 'pending' || state === 'answered')
    .map(({ write, authorId }) => ({ ...write, userId: authorId }));
  const standing = [...sent.filter(({ state }) => state === 'synced'), ...queued];
  return [
    ...sent.map((line) => (line.state === 'synced' ? line : keptPartOf(line, standing))),
    ...queued,
  ];
}
