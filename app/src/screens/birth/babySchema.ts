import {
  babiesOf,
  birthFieldsSchema,
  checkEntryTime,
  validationError,
  type Case,
  type Labour,
} from '@lahira/domain';
import type { z } from 'zod';
import { checkBirthOrder } from './birthOrder';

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
    )
    .refine(
      ({ liveBirth, apgar1 = 0 }) => liveBirth || apgar1 === 0,
      validationError('stillborn_with_apgar', 'apgar1'),
    )
    .refine(
      ({ liveBirth, apgar5 = 0 }) => liveBirth || apgar5 === 0,
      validationError('stillborn_with_apgar', 'apgar5'),
    );
}

/** One baby, checked against the other births and the placenta as they are recorded. */
export function birthSchema(labour: Labour, fetus: number, now: () => number) {
  return babySchema(labour.case, now).superRefine(({ birthAt }, context) => {
    const message = checkBirthOrder(
      { fetus, birthAt },
      babiesOf(labour),
      labour.deliveryNotes?.placentaAt,
    );
    if (message) {
      context.addIssue({ code: 'custom', message, path: ['birthAt'] });
    }
  });
}
