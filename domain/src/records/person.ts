import { z } from 'zod';
import { idSchema, oneOf } from './fields';
import { validationError } from './validationCodes';

/** Who may attend a birth or make a referral, besides a member of the facility. */
export const OTHER_ATTENDANTS = ['other_person', 'traditional_attendant', 'nobody'] as const;

/** A member's id or a code. It is one field, so that two phones' answers cannot be mixed. */
export const personSchema = z.union(
  [idSchema, oneOf(OTHER_ATTENDANTS)],
  validationError('required'),
);
