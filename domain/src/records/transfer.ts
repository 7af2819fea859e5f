import { text } from './fields';
import { personSchema } from './person';

/** Who sends a woman or a baby where. The referral holds them for her, and the birth for a baby. */
export const transferFields = {
  destination: text('line').optional(),
  /** Who at the destination agreed to take the patient. */
  acceptedBy: text('line').optional(),
  escort: text('line').optional(),
  referredBy: personSchema.optional(),
  /** For a referrer who is not a member. */
  referrerName: text('line').optional(),
};
