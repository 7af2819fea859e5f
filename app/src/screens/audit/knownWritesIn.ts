import type { LocalLabour } from '@db/localLabour';
import type { KnownWrite } from '@documents/timedAccount/formEvents';
import { isUnknownEdit, type AuditLine } from './auditLines';

/** The writes of which it is known who set which fields, with the phone's own unsent ones last. */
export function knownWritesIn(
  lines: AuditLine[],
  { queuedWrites }: Pick<LocalLabour, 'queuedWrites'>,
): KnownWrite[] {
  const accepted = lines.filter((line) => line.state === 'synced' && !isUnknownEdit(line));
  const queued = queuedWrites
    .filter(({ state }) => state === 'pending' || state === 'answered')
    .map(({ write, authorId }) => ({ ...write, userId: authorId }));
  return [...accepted, ...queued];
}
