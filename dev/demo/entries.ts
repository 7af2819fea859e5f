import {
  acknowledgedFindings,
  assembleLabour,
  assessLabour,
  buildRecord,
  HOUR,
  toIso,
  type Entity,
  type Fields,
  type Write,
} from '@lahira/domain';
import { create } from '@lahira/server/test/writes';
import { inventLabour, type CaseWrites } from './inventLabour';

/** An invented labour whose last round, at 8 cm, is at this time. */
export function inventLabourUntil(lastRoundAt: number, hours: number, details: Fields): CaseWrites {
  const admittedAt = lastRoundAt - hours * HOUR;
  const [caseAdmitted, ...rounds] = inventLabour({
    admittedAt,
    hours,
    details,
    random: Math.random,
  });
  return [{ ...caseAdmitted, editedAt: toIso(admittedAt) }, ...rounds];
}

/** Cuts an invented case short at this time. */
export function upTo(time: number, [caseAdmitted, ...entries]: CaseWrites): CaseWrites {
  return [caseAdmitted, ...entries.filter(({ editedAt }) => Date.parse(editedAt) <= time)];
}

/** Builders for one case's writes, each made at the time that it records. */
export function entriesOf(caseId: string) {
  const entry = (time: number, entity: Entity, fields: Fields) =>
    create(entity, { caseId, ...fields }, { editedAt: toIso(time) });
  return {
    entry,
    readings: (time: number, ...readings: Fields[]) =>
      readings.map((values) => entry(time, 'observation', { takenAt: toIso(time), ...values })),
    drug: (time: number, name: string, dose: string, kind = 'other') =>
      entry(time, 'medication', { kind, name, dose, givenAt: toIso(time) }),
    action: (time: number, action: string, text: string) =>
      entry(time, 'note', { action, text, notedAt: toIso(time) }),
  };
}

/** An acknowledgement of each warning that one case's writes raise. */
export function acknowledgeAll(writes: Write[], time: number, note: string): Write[] {
  const author = { id: 'demo', facilityId: 'demo' };
  const labour = assembleLabour(
    writes.map((write) => ({ entity: write.entity, record: buildRecord(write, author) })),
  );
  if (!labour) {
    throw new Error('The writes hold no admission.');
  }
  const { entry } = entriesOf(labour.case.id);
  return assessLabour(labour, time).warnings.map((warning) =>
    entry(time, 'acknowledgement', {
      ...acknowledgedFindings(warning, []),
      note,
      acknowledgedAt: toIso(time),
    }),
  );
}
