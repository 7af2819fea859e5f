import { z } from 'zod';
import { oneOf, openCode, requiredText, text } from '../records/fields';
import { validationError } from '../records/validationCodes';
import { TIME_ZONES } from '../timeZones';

export const ROLES = ['midwife', 'coordinator'] as const;
export type Role = (typeof ROLES)[number];

export const FACILITY_TYPES = ['independent', 'health_centre', 'clinic', 'hospital'] as const;

/** One person's membership of one facility. Joining another makes a new user id. */
export const userSchema = z.object({
  id: z.string(),
  authId: z.string(),
  name: z.string(),
  regNumber: z.string().optional(),
  facilityId: z.string(),
  role: openCode(ROLES),
  createdAt: z.string(),
});
export type User = z.output<typeof userSchema>;

export const facilitySchema = z.object({
  id: z.string(),
  name: z.string(),
  type: openCode(FACILITY_TYPES),
  timeZone: z.enum(TIME_ZONES),
  /** Sent only to a coordinator. */
  joinCode: z.string().optional(),
  createdAt: z.string(),
});
export type Facility = z.output<typeof facilitySchema>;

/** A member as sync sends her. A removed one is still sent, so that her entries keep her name. */
export const memberSchema = userSchema
  .pick({ id: true, name: true, regNumber: true, role: true })
  .extend({ removed: z.boolean() });
export type Member = z.output<typeof memberSchema>;

const profileSchema = z.object({ name: requiredText('line'), regNumber: text('short').optional() });

export const createFacilityRequestSchema = profileSchema.extend({
  facility: z.object({
    name: requiredText('line'),
    type: oneOf(FACILITY_TYPES),
    timeZone: oneOf(TIME_ZONES),
  }),
});
export type CreateFacilityRequest = z.output<typeof createFacilityRequestSchema>;

export const joinFacilityRequestSchema = profileSchema.extend({
  joinCode: z
    .string(validationError('required'))
    .overwrite((typed) => typed.replace(/[\s-]/g, '').toUpperCase())
    .regex(/^[A-Z0-9]{6}$/, validationError('join_code_invalid')),
});
export type JoinFacilityRequest = z.output<typeof joinFacilityRequestSchema>;

export const membershipReplySchema = z.object({
  accessToken: z.string(),
  user: userSchema,
  facility: facilitySchema,
});
export type MembershipReply = z.output<typeof membershipReplySchema>;

export const joinCodeReplySchema = z.object({ joinCode: z.string() });

export const membersReplySchema = joinCodeReplySchema.extend({
  members: z.array(
    memberSchema.omit({ removed: true }).extend({ lastSyncAt: z.string().optional() }),
  ),
});
export type MembersReply = z.output<typeof membersReplySchema>;

export const changeRoleRequestSchema = z.object({ role: oneOf(ROLES) });
