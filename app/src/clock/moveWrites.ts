import {
  caseIdOf,
  ENTITIES,
  fieldTypeOf,
  FUTURE_ALLOWANCE,
  isAhead,
  minuteOf,
  toIso,
  type Case,
  type Entity,
  type Fields,
  type StoredFinding,
  type SyncedRecord,
  type Write,
} from '@lahira/domain';

/** A time that a wrong clock stamped on a record, and the true time that replaced it. */
export interface MovedTime {
  caseId: string;
  entity: Entity;
  id: string;
  field: string;
  stampedAt: string;
  movedTo: string;
}

interface WriteToMove {
  write: Omit<Write, 'writeId'>;
  /** The whole record after the write. */
  copy: SyncedRecord;
  /** How far the clock was behind when she made it. */
  shift: number;
  /** What earlier corrections moved in this record. */
  movedBefore: MovedTime[];
}

/** An unsent admission's minute, before and after the correction. */
interface Admission {
  stamped: number;
  moved: number;
}

const shifted = (time: string, shift: number) => toIso(Date.parse(time) + shift);

/** A picker gives whole minutes. "Now" and "10 minutes ago" keep the clock's seconds. */
export function isFromClock(time: string, editedAt: string): boolean {
  const hasSeconds = Date.parse(time) !== minuteOf(time);
  return hasSeconds || Math.abs(Date.parse(editedAt) - Date.parse(time)) < FUTURE_ALLOWANCE;
}

/** A picked time that is possible only by the wrong clock was read from it. */
function fitsOnlyWrongClock(
  time: string,
  { write, shift }: WriteToMove,
  admission?: Admission,
): boolean {
  const at = Date.parse(time);
  const savedAt = Date.parse(write.editedAt);
  if (isAhead(at, savedAt + shift)) {
    return !isAhead(at, savedAt);
  }
  return admission !== undefined && at >= admission.stamped && at < admission.moved;
}

/** "Keep mine" and "Send again" queue an earlier edit anew, and stamp no time of their own. */
function repeatsEarlierEdit({ write, copy }: WriteToMove): boolean {
  return copy.updatedAt !== write.editedAt;
}

function movesOf(queued: WriteToMove, earlier: WriteToMove[], admission?: Admission): MovedTime[] {
  const { write, copy, shift, movedBefore } = queued;
  if (shift === 0 || repeatsEarlierEdit(queued)) {
    return [];
  }
  const { entity, id, fields, editedAt } = write;
  const isPutBack = (field: string) =>
    earlier.some(({ write: edit }) => edit.id === id && edit.base?.[field] === fields[field]);
  return Object.entries(ENTITIES[entity].schema.shape)
    .filter(([field, schema]) => fields[field] && fieldTypeOf(schema).kind === 'time')
    .filter(([field]) => !isPutBack(field))
    .map(([field]) => ({ field, stampedAt: String(fields[field]) }))
    .filter(
      ({ field, stampedAt }) =>
        isFromClock(stampedAt, editedAt) ||
        fitsOnlyWrongClock(stampedAt, queued, admission) ||
        movedBefore.some((move) => move.field === field && move.movedTo === stampedAt),
    )
    .map((stamp) => ({
      caseId: caseIdOf(copy),
      entity,
      id,
      ...stamp,
      movedTo: shifted(stamp.stampedAt, shift),
    }));
}

/** An acknowledgement quotes its findings' times, and covers them only while those match. */
function moveFinding(finding: StoredFinding, movesOfSource: MovedTime[] = []): StoredFinding {
  const sourceTime = finding.type === 'waiting' ? finding.since : finding.at;
  const move = movesOfSource.find(({ stampedAt }) => minuteOf(stampedAt) === minuteOf(sourceTime));
  if (!move) {
    return finding;
  }
  const shift = Date.parse(move.movedTo) - Date.parse(move.stampedAt);
  const at = shifted(finding.at, shift);
  return finding.type === 'waiting'
    ? { ...finding, at, since: shifted(finding.since, shift) }
    : { ...finding, at };
}

function moveFields(fields: Fields, id: string, movesById: Map<string, MovedTime[]>): Fields {
  const moved = { ...fields };
  for (const { field, stampedAt, movedTo } of movesById.get(id) ?? []) {
    if (fields[field] === stampedAt) {
      moved[field] = movedTo;
    }
  }
  if (Array.isArray(fields.seen)) {
    moved.seen = fields.seen.map((finding: StoredFinding) =>
      moveFinding(finding, movesById.get(finding.sourceId)),
    );
  }
  return moved;
}

/** The unsent writes, given in order, as a right clock would have made them. */
export function moveWrites<Queued extends WriteToMove>(
  queue: Queued[],
): { writes: Queued[]; moves: MovedTime[] } {
  const movesById = new Map<string, MovedTime[]>();
  const editTimes = new Map<string, string>();
  const trueEditTime = (time: string) => editTimes.get(time) ?? time;
  const admissions = new Map<string, Admission>();
  const writes = queue.map((queued, index) => {
    const { write, copy, shift } = queued;
    const editedAt = shifted(write.editedAt, shift);
    editTimes.set(write.editedAt, editedAt);
    const moves = movesOf(queued, queue.slice(0, index), admissions.get(caseIdOf(copy)));
    movesById.set(write.id, [...(movesById.get(write.id) ?? []), ...moves]);
    const movedCopy = moveFields({ ...copy }, write.id, movesById);
    if (write.entity === 'case') {
      admissions.set(write.id, {
        stamped: minuteOf((copy as Case).admittedAt),
        moved: minuteOf(String(movedCopy.admittedAt)),
      });
    }
    return {
      ...queued,
      write: {
        ...write,
        editedAt,
        fields: moveFields(write.fields, write.id, movesById),
        base: write.base ? moveFields(write.base, write.id, movesById) : undefined,
      },
      copy: {
        ...movedCopy,
        createdAt: trueEditTime(copy.createdAt),
        updatedAt: trueEditTime(copy.updatedAt),
        earlierAnswers: copy.earlierAnswers?.map((edit) => ({
          ...edit,
          until: trueEditTime(edit.until),
        })),
      },
    };
  });
  return { writes, moves: [...movesById.values()].flat() };
}
