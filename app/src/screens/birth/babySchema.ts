import { birthFieldsSchema, checkEntryTime, validationError, type Case } from '@lahira/domain';
import type { z } from 'zod';

export const babyFieldsSchema = birthFieldsSchema.omit({
  caseId: true,
  fetus: true,
  deleted: true,
});

export type Baby = z.output<typeof babyFieldsSchema>;

export function babySchema(caseRecord: Case, now: () => number) {
  const verdictOn = ({ birthAt }: Baby) =>
    checkEntryTime(Date.parse(birthAt), Date.parse(caseRecord.admittedAt), now());
  return babyFieldsSchema
    .refine((baby) => verdictOn(baby) !== 'ahead', validationError('time_ahead', 'birthAt'))
    .refine(
      (baby) => ['fine', 'ahead'].includes(verdictOn(baby)),
      validationError('time_before_admission', 'birthAt'),
    );
}
