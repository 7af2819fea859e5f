import { HOUR, MINUTE, series, toIso, type Fields, type Write } from '@lahira/domain';
import { admit, create } from '@lahira/server/test/writes';

/** One case's writes, with its admission first. */
export type CaseWrites = [Write, ...Write[]];

interface Plan {
  admittedAt: number;
  hours: number;
  details?: Fields;
  /** Gives a number from 0 up to 1. */
  random(): number;
}

/** An invented labour with every half-hourly reading, which reaches 8 cm in its last hour. */
export function inventLabour({ admittedAt, hours, details, random }: Plan): CaseWrites {
  const caseAdmitted = admit({ admittedAt: toIso(admittedAt), ...details });
  const about = (middle: number, spread: number) =>
    middle + Math.round((random() * 2 - 1) * spread);

  const rounds = series(hours * 2 + 1, 0, 0.5).flatMap((hour) => {
    const cm = Math.max(2, Math.round(8 - (hours - hour)));
    const isEvery = (interval: number) => hour === 0 || (hours - hour) % interval === 0;
    const halfHourly = [
      { type: 'fhr', valueNum: about(140, 10) },
      {
        type: 'contraction',
        valueNum: cm < 4 ? 2 : Math.min(cm - 1, 4),
        valueNum2: about(cm + 2, 1) * 5,
      },
      { type: 'pulse', valueNum: about(84, 7) },
    ];
    const twoHourly = [
      { type: 'temp', valueNum: about(368, 3) / 10 },
      { type: 'urine', code: '0', code2: '0', valueNum: about(15, 5) * 10 },
    ];
    const fourHourly = [
      { type: 'bp', valueNum: about(116, 8), valueNum2: about(74, 6) },
      { type: 'dilation', valueNum: cm },
      { type: 'descent', valueNum: 6 - Math.ceil(cm / 2) },
      { type: 'liquor', code: cm < 7 ? 'I' : 'C' },
      { type: 'moulding', code: '0' },
    ];
    return [...halfHourly, ...(isEvery(2) ? twoHourly : []), ...(isEvery(4) ? fourHourly : [])].map(
      (values) => {
        const takenAt = toIso(admittedAt + hour * HOUR + Math.floor(random() * MINUTE));
        return create(
          'observation',
          { caseId: caseAdmitted.id, takenAt, ...values },
          { editedAt: takenAt },
        );
      },
    );
  });
  return [caseAdmitted, ...rounds];
}
