import {
  deliveryNotesFieldsSchema,
  isAhead,
  minuteOf,
  validationError,
  type Milestones,
} from '@lahira/domain';

/** The form's own checks of the placenta's time. The server makes none of them. */
export function deliveryNotesSchema(
  now: () => number,
  { lastBirthAt, placentaAt: recordedAt }: Milestones,
) {
  return deliveryNotesFieldsSchema
    .omit({ caseId: true })
    .refine(
      ({ placentaAt }) => !placentaAt || !isAhead(minuteOf(placentaAt), now()),
      validationError('time_ahead', 'placentaAt'),
    )
    .refine(
      ({ placentaAt }) =>
        !placentaAt || lastBirthAt === undefined || minuteOf(placentaAt) >= lastBirthAt,
      validationError('time_before_birth', 'placentaAt'),
    )
    .refine(
      ({ placentaAt }) =>
        !placentaAt || lastBirthAt !== undefined || minuteOf(placentaAt) === recordedAt,
      validationError('birth_not_recorded', 'placentaAt'),
    );
}
