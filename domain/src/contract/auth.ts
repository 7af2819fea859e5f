import { z } from 'zod';
import { validationError } from '../records/validationCodes';
import { MINUTE } from '../time';
import { facilitySchema, userSchema } from './facility';

export const SIGN_IN_CODE_LIFETIME = 10 * MINUTE;

export const codeRequestSchema = z.object({
  email: z
    .string(validationError('required'))
    .trim()
    .toLowerCase()
    .max(254, { ...validationError('email_invalid'), abort: true })
    .regex(z.regexes.email, validationError('email_invalid')),
});

export const verifyRequestSchema = codeRequestSchema.extend({
  code: z
    .string(validationError('required'))
    .overwrite((typed) => typed.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, validationError('code_invalid')),
  /** She wants a session with no membership, in which to create or join one more facility. */
  addsMembership: z.boolean().optional(),
});

export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(200) });

export const refreshReplySchema = z.object({ accessToken: z.string() });

/** User and facility are null until she has created or joined a facility. */
const newSessionSchema = refreshReplySchema.extend({
  refreshToken: z.string(),
  user: userSchema.nullable(),
  facility: facilitySchema.nullable(),
});
export type NewSession = z.output<typeof newSessionSchema>;

/** A session for her oldest membership, which is all that version 1 reads, and one for each other. */
export const verifyReplySchema = newSessionSchema.extend({
  otherSessions: newSessionSchema.array().optional(),
});

export type VerifyReply = z.output<typeof verifyReplySchema>;
