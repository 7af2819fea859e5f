import { birthFieldsSchema, checkEntryTime, problem, type Case } from '@lahira/domain';
import type { z } from 'zod';

export const babyFieldsSchema = birthFieldsSchema.omit({
  caseId: true,
  fetus: true,
  deleted: true,
});

export type Baby = z.output<typeof babyFieldsSchema>;

export function babySchema(patient: Case, now: () => number) {
  const verdictOn = ({ birthAt }: Baby) =>
    checkEntryTime(Date.parse(birthAt), Date.parse(patient.admittedAt), now());
  return babyFieldsSchema
    .refine((baby) => verdictOn(baby) !== 'ahead', problem('time_ahead', 'birthAt'))
    .refine(
      (baby) => ['fine', 'ahead'].includes(verdictOn(baby)),
      problem('time_before_admission', 'birthAt'),
    );
}
