import { z } from 'zod';
import { problem } from '../records/problems';
import { facilitySchema, userSchema } from './facility';

export const codeRequestSchema = z.object({
  email: z
    .string(problem('required'))
    .trim()
    .toLowerCase()
    .max(254, { ...problem('email_invalid'), abort: true })
    .regex(z.regexes.email, problem('email_invalid')),
});

export const verifyRequestSchema = codeRequestSchema.extend({
  code: z
    .string(problem('required'))
    .overwrite((typed) => typed.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, problem('code_invalid')),
});

export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(200) });

export const refreshReplySchema = z.object({ accessToken: z.string() });

/** User and facility are null until she has created or joined a facility. */
export const verifyReplySchema = refreshReplySchema.extend({
  refreshToken: z.string(),
  user: userSchema.nullable(),
  facility: facilitySchema.nullable(),
});
export type VerifyReply = z.output<typeof verifyReplySchema>;
