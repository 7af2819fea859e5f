import { HOUR, toIso, type Fields, type Write } from '@lahira/domain';
import published from '@lahira/domain/test/publishedLabours.json';
import { admit, create } from '@lahira/server/test/writes';

interface PublishedLabour {
  source: string;
  caseRecord: Fields & { ruptureAt?: string };
  admittedAt: string;
  entries: (Fields & { at: string; type: string })[];
}

/** The sources give no names or beds, and few of the other details: these are invented. */
const INVENTED: Record<keyof typeof published, Fields> = {
  whoOxytocin: { patientName: 'Demo WHO Oxytocin', bed: '1', age: 22 },
  whoNormal: { patientName: 'Demo WHO Normal', bed: '2', age: 31, ruptureAt: '04:00' },
  whoExercise: { patientName: 'Demo WHO Exercise', bed: '3' },
  whoDescent: { patientName: 'Demo WHO Descent', bed: '4' },
  whoProlongedLatent: { patientName: 'Demo WHO Latent', bed: '5' },
  indonesianExercise: { patientName: 'Demo Soal Partograf', bed: '6' },
};

const sinceMidnight = (clock: string) => Date.parse(`1970-01-01T${clock}Z`);

function writesOf(
  { source, caseRecord, admittedAt, entries }: PublishedLabour,
  invented: Fields,
  now: number,
): Write[] {
  // By whole hours, so that each entry keeps the column that it has in its source.
  const lastEntry = Math.max(...entries.map(({ at }) => sinceMidnight(at)));
  const shift = Math.floor((now - lastEntry) / HOUR) * HOUR;
  const timeOf = (clock: string) => toIso(sinceMidnight(clock) + shift);

  const details = { ...invented, ...caseRecord };
  const caseAdmitted = admit({
    ...details,
    admittedAt: timeOf(admittedAt),
    ruptureAt: details.ruptureAt ? timeOf(details.ruptureAt) : undefined,
  });
  const caseId = caseAdmitted.id;
  return [
    caseAdmitted,
    create('note', {
      caseId,
      text: `Demo. Figures from ${source}. Other details are invented.`,
      notedAt: timeOf(admittedAt),
    }),
    ...entries.map(({ at, type, ...values }) =>
      type === 'oxytocin'
        ? create('medication', {
            caseId,
            kind: type,
            name: 'Oxytocin',
            givenAt: timeOf(at),
            ...values,
          })
        : create('observation', { caseId, type, takenAt: timeOf(at), ...values }),
    ),
  ];
}

/** The published labours, shifted to end near now and left open. */
export function publishedLabours(now: number): Write[] {
  return Object.entries(INVENTED).flatMap(([name, invented]) =>
    writesOf(published[name as keyof typeof published], invented, now),
  );
}
