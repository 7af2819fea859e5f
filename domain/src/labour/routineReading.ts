import type { Observation, ObservationFields } from '../records/observation';
import { minuteOf, toIso } from '../time';
import { assessLabour } from './assessLabour';
import { doubtsAbout } from './entryDoubts';
import { nextEntryNumber, type Labour } from './labour';
import { possibleDuplicatesOf } from './possibleDuplicates';

/** Each rule with each record that its warning rests on. */
function findingKeysOf(labour: Labour, now: number): string[] {
  return assessLabour(labour, now).warnings.flatMap(({ ruleCode, findings, worst }) =>
    [...findings, worst].map(({ id }) => `${ruleCode} ${id}`),
  );
}

/** Whether a new reading would add to no warning and raise no question. It tries the rules on it. */
export function isRoutineReading(
  fields: ObservationFields,
  recordedBy: string,
  labour: Labour,
  now: number,
): boolean {
  if (labour.outcome) {
    return false;
  }
  const record: Observation = {
    ...fields,
    id: 'unsaved',
    version: 0,
    recordedBy,
    entryNumber: nextEntryNumber(labour),
    createdAt: toIso(now),
    updatedAt: toIso(now),
  };
  const entry = { entity: 'observation', record, at: minuteOf(record.takenAt) } as const;
  if (
    doubtsAbout(entry, recordedBy, labour, now).length > 0 ||
    possibleDuplicatesOf(entry, labour).length > 0
  ) {
    return false;
  }
  const known = new Set(findingKeysOf(labour, now));
  const withReading = { ...labour, observations: [...labour.observations, record] };
  return findingKeysOf(withReading, now).every((key) => known.has(key));
}
