import { birthFieldsSchema, checkEntryTime, validationError, type Case } from '@lahira/domain';
import type { z } from 'zod';

export const babyFieldsSchema = birthFieldsSchema.omit({
  caseId: true,
  fetus: true,
  recordedAtClosing: true,
  deleted: true,
});

export type Baby = z.output<typeof babyFieldsSchema>;

export function babySchema(caseRecord: Case, now: () => number) {
  const checkTime = ({ birthAt }: Baby) =>
    checkEntryTime(Date.parse(birthAt), Date.parse(caseRecord.admittedAt), now());
  return babyFieldsSchema
    .refine((baby) => checkTime(baby) !== 'ahead', validationError('time_ahead', 'birthAt'))
    .refine(
      (baby) => ['fine', 'ahead'].includes(checkTime(baby)),
      validationError('time_before_admission', 'birthAt'),
    );
}
