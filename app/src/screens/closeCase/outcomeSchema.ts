import {
  babiesOf,
  hasMotherDied,
  isAhead,
  minuteOf,
  outcomeFieldsSchema,
  unbornFetuses,
  validationError,
  type Labour,
} from '@lahira/domain';

export const closingOutcomeFields = outcomeFieldsSchema.omit({
  caseId: true,
  closingNumber: true,
  careEndedAt: true,
});

export function endsUndelivered(mode: unknown): boolean {
  return mode === 'not_in_labour' || mode === 'died_undelivered';
}

export function outcomeSchema(labour: Labour, now: () => number) {
  return closingOutcomeFields
    .overwrite((outcome) =>
      hasMotherDied(outcome)
        ? { ...outcome, motherCondition: 'died' as const }
        : { ...outcome, diedAt: undefined, deathCause: undefined },
    )
    .refine(
      ({ mode }) => mode !== 'not_in_labour' || babiesOf(labour).length === 0,
      validationError('birth_is_recorded', 'mode'),
    )
    .refine(
      ({ mode }) => mode !== 'died_undelivered' || unbornFetuses(labour).length > 0,
      validationError('birth_is_recorded', 'mode'),
    )
    .refine(
      (outcome) => outcome.mode !== 'not_in_labour' || !hasMotherDied(outcome),
      validationError('died_but_went_home', 'motherCondition'),
    )
    .refine(
      (outcome) => !hasMotherDied(outcome) || outcome.diedAt,
      validationError('required', 'diedAt'),
    )
    .refine(
      (outcome) => !hasMotherDied(outcome) || outcome.deathCause,
      validationError('required', 'deathCause'),
    )
    .refine(
      ({ diedAt }) => !diedAt || !isAhead(minuteOf(diedAt), now()),
      validationError('time_ahead', 'diedAt'),
    );
}
