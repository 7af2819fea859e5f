import {
  APGAR_FIELDS,
  babiesOf,
  BABY_CARE_FIELDS,
  birthFieldsSchema,
  isAhead,
  isBornBeforeArrival,
  minuteOf,
  OBSERVATIONS,
  takesAttendantName,
  timelineOf,
  type Labour,
} from '@lahira/domain';
import type { z } from 'zod';
import { refuseField } from '@components/form/refuseField';
import { checkBirthOrder, checkTimeAfterBirth } from './birthOrder';

export const babyFieldsSchema = birthFieldsSchema.omit({
  caseId: true,
  fetus: true,
  recordedAtClosing: true,
  deleted: true,
});

export type Baby = z.output<typeof babyFieldsSchema>;

export const BABY_ENDINGS = [
  { code: 'referred', time: 'referredAt', cause: 'referralCause' },
  { code: 'died', time: 'diedAt', cause: 'deathCause' },
] as const;

/** What can only follow a live birth. */
export const LATER_TIMES = [...BABY_CARE_FIELDS, 'referredAt', 'diedAt'] as const;

export function withoutStrayName<Attended extends Pick<Baby, 'attendedBy' | 'attendantName'>>(
  fields: Attended,
): Attended {
  return takesAttendantName(fields.attendedBy) ? fields : { ...fields, attendantName: undefined };
}

function checkLaterEvents(
  baby: Partial<Baby> & Pick<Baby, 'birthAt'>,
  now: number,
  context: z.RefinementCtx,
): void {
  for (const name of LATER_TIMES) {
    refuseField(context, [name], checkTimeAfterBirth(baby[name], baby.birthAt, now));
  }
  for (const { time, cause } of BABY_ENDINGS) {
    if (baby[time] && !baby[cause]) {
      refuseField(context, [cause], 'required');
    }
  }
}

export function babyEndingSchema({ birthAt }: Baby, now: () => number) {
  return babyFieldsSchema
    .pick({
      referredAt: true,
      referredBy: true,
      referralCause: true,
      diedAt: true,
      deathCause: true,
    })
    .superRefine((ending, context) => checkLaterEvents({ ...ending, birthAt }, now(), context));
}

export function babyReferralSchema({ birthAt }: Baby, now: () => number) {
  return babyFieldsSchema
    .pick({
      destination: true,
      referralCause: true,
      acceptedBy: true,
      lastFeedAt: true,
      babyTreatment: true,
      referredAt: true,
      escort: true,
      referredBy: true,
      referrerName: true,
    })
    .superRefine((referral, context) => {
      checkLaterEvents({ ...referral, birthAt }, now(), context);
      // No other form shows the last feed, so only this one can refuse it.
      const feedError = checkTimeAfterBirth(referral.lastFeedAt, birthAt, now());
      refuseField(context, ['lastFeedAt'], feedError);
    });
}

export function babySchema(labour: Labour, now: () => number) {
  // Unless she is known to have arrived delivered, a birth before her admission is a slip.
  const arrivedDelivered = babiesOf(labour).some((baby) => isBornBeforeArrival(baby, labour.case));

  return babyFieldsSchema.overwrite(withoutStrayName).superRefine((baby, context) => {
    if (isAhead(Date.parse(baby.birthAt), now())) {
      refuseField(context, ['birthAt'], 'time_ahead');
    }
    if (!arrivedDelivered && isBornBeforeArrival(baby, labour.case)) {
      refuseField(context, ['birthAt'], 'time_before_admission');
    }
    checkLaterEvents(baby, now(), context);
    if (!baby.liveBirth) {
      for (const name of APGAR_FIELDS.filter((score) => baby[score])) {
        refuseField(context, [name], 'stillborn_with_apgar');
      }
      for (const name of LATER_TIMES.filter((time) => baby[time])) {
        refuseField(context, [name], 'only_for_live_birth');
      }
    }
  });
}

/** Whether moving the birth to this time would leave one of the baby's own readings before it. */
function passesOwnReading(labour: Labour, fetus: number, birthAt: string): boolean {
  const recorded = babiesOf(labour).find((baby) => baby.fetus === fetus);
  if (!recorded) {
    return false;
  }
  return timelineOf(labour)
    .readings.filter(
      (reading) => OBSERVATIONS[reading.type].subject === 'baby' && reading.fetus === fetus,
    )
    .some(({ at }) => minuteOf(recorded.birthAt) <= at && at < minuteOf(birthAt));
}

/** One baby, checked against its readings, the other births and the placenta as they are recorded. */
export function birthSchema(labour: Labour, fetus: number, now: () => number) {
  return babySchema(labour, now).superRefine(({ birthAt }, context) => {
    const orderError = checkBirthOrder(
      { fetus, birthAt },
      babiesOf(labour),
      labour.deliveryNotes?.placentaAt,
    );
    if (orderError) {
      refuseField(context, ['birthAt'], orderError);
    } else if (passesOwnReading(labour, fetus, birthAt)) {
      refuseField(context, ['birthAt'], 'birth_after_baby_check');
    }
  });
}
