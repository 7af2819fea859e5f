import {
  applyChanges,
  birthFieldsSchema,
  createsEntry,
  lastWriterOf,
  minuteOf,
  pickFields,
  toIso,
  type Birth,
  type Write,
} from '@lahira/domain';
import type { BirthRecording, FieldEdit } from '../db/tables';
import type { PushRecords } from './PushRecords';

const recordingFields = birthFieldsSchema.pick({ birthAt: true, recordedAtClosing: true });

function findBirth({ entity, id }: Write, records: PushRecords) {
  return entity === 'birth' ? records.find('birth', id) : undefined;
}

function recordingOf({ recordedBy, createdAt, birthAt, recordedAtClosing }: Birth): BirthRecording {
  return { recordedBy, createdAt, birthAt, recordedAtClosing };
}

/** She deletes the birth as she saved it, before her phone had the server's copy. */
function takesBackHers({ fields, baseVersion }: Write): boolean {
  return fields.deleted === true && baseVersion === 0;
}

/** Each midwife's record of the birth, once this write is counted. Empty if only one recorded it. */
export function recordingsAfter(
  write: Write,
  edit: FieldEdit,
  authorId: string,
  records: PushRecords,
): BirthRecording[] {
  const stored = findBirth(write, records);
  if (!stored || stored.record.deleted) {
    return [];
  }
  const { recordings = [] } = stored.merge;
  const hers = recordings.find(({ recordedBy }) => recordedBy === authorId);
  const others = recordings.filter((recording) => recording !== hers);
  if (takesBackHers(write)) {
    return others;
  }
  const given = recordingFields.safeParse(write.fields).data;
  if (given && hers) {
    return [...others, { ...hers, birthAt: given.birthAt }];
  }
  if (given && createsEntry(write) && authorId !== stored.record.recordedBy) {
    const earlier = others.length > 0 ? others : [recordingOf(stored.record)];
    return [...earlier, { ...given, recordedBy: authorId, createdAt: toIso(edit.at) }];
  }
  return recordings;
}

/** Taking back her own record would also delete a colleague's. */
export function deletesColleaguesBirth(write: Write, recordings: BirthRecording[]): boolean {
  return takesBackHers(write) && recordings.length > 0;
}

/** A record with another time may be a slip, so it does not take the birth from its recorder. */
function firstRecordingOf(birth: Birth, recordings: BirthRecording[]): BirthRecording | undefined {
  const [first] = recordings
    .filter(
      ({ recordedBy, birthAt }) =>
        recordedBy === birth.recordedBy || minuteOf(birthAt) === minuteOf(birth.birthAt),
    )
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
  return first;
}

/** The recorder is taken as the attendant, so that must not depend on who synced first. */
export function creditFirstRecorder(
  write: Write,
  { version }: FieldEdit,
  recordings: BirthRecording[],
  records: PushRecords,
): void {
  const stored = findBirth(write, records);
  const hasHadSeveral = recordings.length > 0 || stored?.merge.recordings !== undefined;
  if (!stored || !hasHadSeveral) {
    return;
  }
  const birth = stored.record;
  const first = firstRecordingOf(birth, recordings);
  if (!first || first.recordedBy === birth.recordedBy) {
    records.put('birth', birth, { recordings });
    return;
  }
  const credited = applyChanges(birth, {
    ...pickFields(first, ['recordedBy', 'createdAt', 'recordedAtClosing']),
    updatedBy: lastWriterOf({ entity: 'birth', record: birth }),
    version,
  });
  records.put('birth', credited, { recordings });
}
