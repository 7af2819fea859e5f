import { isAhead, minuteOf, referralFieldsSchema, type ValidationCode } from '@lahira/domain';
import type { z } from 'zod';
import { refuseField } from '@components/form/refuseField';

const answersSchema = referralFieldsSchema.omit({
  caseId: true,
  suggestedReason: true,
  suggestedDecidedAt: true,
  suggestedReferredBy: true,
});

export type Answers = z.output<typeof answersSchema>;

interface Bounds {
  now(): number;
  admittedAt: string;
  /** What the form started with. A time that she left alone never holds up a referral. */
  shown: Answers;
}

/** The form's own checks of the two times. The server makes none of them. */
export function referralFormSchema({ now, admittedAt, shown }: Bounds) {
  function errorOf(time: string, { decidedAt, leftAt }: Answers): ValidationCode | undefined {
    if (isAhead(minuteOf(time), now())) {
      return 'time_ahead';
    }
    if (decidedAt && leftAt && minuteOf(leftAt) < minuteOf(decidedAt)) {
      return 'time_before_decision';
    }
    return minuteOf(time) < minuteOf(admittedAt) ? 'time_before_admission' : undefined;
  }

  return answersSchema.superRefine((answers, context) => {
    for (const field of ['decidedAt', 'leftAt'] as const) {
      const time = answers[field];
      if (time && time !== shown[field]) {
        refuseField(context, [field], errorOf(time, answers));
      }
    }
  });
}
