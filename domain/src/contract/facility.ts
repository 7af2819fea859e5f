import { z } from 'zod';
import { idSchema, oneOf, openCode, requiredText, text } from '../records/fields';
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
  address: z.string().optional(),
  phone: z.string().optional(),
  /** Sent only to a coordinator as she signs in, and never by sync. */
  joinCode: z.string().optional(),
  createdAt: z.string(),
});
export type Facility = z.output<typeof facilitySchema>;

/** A member as sync sends her. A removed one is still sent, so that her entries keep her name. */
export const memberSchema = userSchema
  .pick({ id: true, name: true, regNumber: true, role: true })
  .extend({
    removed: z.boolean(),
    /** She counts as removed only because a restore lost her membership. */
    lostInRestore: z.boolean().optional(),
    /** The user ids of the coordinators who have yet to dismiss the notice of her joining. */
    newTo: z.array(z.string()).optional(),
    /** How many of her writes came after her membership ended, and wait for a coordinator. */
    formerMemberEntries: z.number().optional(),
  });
export type Member = z.output<typeof memberSchema>;

export const profileSchema = z.object({
  name: requiredText('line'),
  regNumber: text('short').optional(),
});
export type Profile = z.output<typeof profileSchema>;

export const facilityDetailsSchema = z.object({
  name: requiredText('line'),
  type: oneOf(FACILITY_TYPES),
  timeZone: oneOf(TIME_ZONES),
  address: text('line').optional(),
  phone: text('short').optional(),
});
export type FacilityDetails = z.output<typeof facilityDetailsSchema>;

export const createFacilityRequestSchema = profileSchema.extend({
  facility: facilityDetailsSchema,
  /** For a facility that a restore has lost: its id, under which phones still hold its records. */
  formerId: idSchema.optional(),
});
export type CreateFacilityRequest = z.output<typeof createFacilityRequestSchema>;

/** The end of the invitation that the app shares, in either language. */
const INVITATION = /Lahira\s+(?:with\s+the\s+code|dengan\s+kode)\s+(\w{6})\b/i;

function joinCodeIn(typed: string): string {
  const code = INVITATION.exec(typed)?.[1] ?? typed;
  return code.replace(/[\s-]/g, '').toUpperCase();
}

export const joinFacilityRequestSchema = profileSchema.extend({
  joinCode: z
    .string(validationError('required'))
    .overwrite(joinCodeIn)
    .regex(/^[A-Z0-9]{6}$/, validationError('join_code_invalid')),
});
export type JoinFacilityRequest = z.output<typeof joinFacilityRequestSchema>;

export const membershipReplySchema = z.object({
  accessToken: z.string(),
  user: userSchema,
  facility: facilitySchema,
});
export type MembershipReply = z.output<typeof membershipReplySchema>;

export const joinCodeReplySchema = z.object({
  joinCode: z.string(),
  joinCodeExpiresAt: z.string(),
});
export type JoinCodeReply = z.output<typeof joinCodeReplySchema>;

/** A member as a coordinator sees her. */
const listedMemberSchema = userSchema
  .pick({ id: true, name: true, regNumber: true, role: true })
  .extend({ email: z.string(), joinedAt: z.string(), lastSyncAt: z.string().optional() });
export type ListedMember = z.output<typeof listedMemberSchema>;

export const membersReplySchema = joinCodeReplySchema.extend({
  members: z.array(listedMemberSchema),
});
export type MembersReply = z.output<typeof membersReplySchema>;

export const changeRoleRequestSchema = z.object({ role: oneOf(ROLES) });
