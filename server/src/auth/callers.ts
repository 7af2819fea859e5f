import type { Role } from '@lahira/domain';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { ApiError } from '../http/ApiError';
import { verifyAccessToken } from './accessTokens';
import { memberRemovedError } from './removal';

type Request = Pick<FastifyRequest, 'headers'>;

export interface Caller {
  sessionId: string;
  authId: string;
  /** Undefined until the session is bound to a facility membership. */
  member?: CallingMember;
}

export interface CallingMember {
  id: string;
  sessionId: string;
  facilityId: string;
  role: Role;
  removedAt: Date | null;
  hasLeft: boolean | null;
  lastSyncAt: Date | null;
}

export async function requireSession(context: Context, { headers }: Request): Promise<Caller> {
  const token = headers.authorization?.replace(/^Bearer /i, '') ?? '';
  const sessionId = await verifyAccessToken(context, token);
  const { authId, id, facilityId, role, removedAt, hasLeft, lastSyncAt } = await context.db
    .selectFrom('sessions')
    .leftJoin('users', 'users.id', 'sessions.userId')
    .select([
      'sessions.authId',
      'users.id',
      'facilityId',
      'role',
      'removedAt',
      'hasLeft',
      'lastSyncAt',
    ])
    .where('sessions.id', '=', sessionId)
    .executeTakeFirstOrThrow(() => new ApiError('unauthorized'));
  if (!id || !facilityId || !role) {
    return { sessionId, authId };
  }
  return {
    sessionId,
    authId,
    member: { id, sessionId, facilityId, role, removedAt, hasLeft, lastSyncAt },
  };
}

/** For a push only: a removed member's unsent writes are kept for a coordinator. */
export async function requireMemberEvenIfRemoved(
  context: Context,
  request: Request,
): Promise<CallingMember> {
  const { member } = await requireSession(context, request);
  if (!member) {
    throw new ApiError('no_facility');
  }
  return member;
}

export async function requireMember(context: Context, request: Request): Promise<CallingMember> {
  const member = await requireMemberEvenIfRemoved(context, request);
  if (member.removedAt) {
    throw memberRemovedError(member.hasLeft);
  }
  return member;
}

export async function requireCoordinator(
  context: Context,
  request: Request,
): Promise<CallingMember> {
  const member = await requireMember(context, request);
  if (member.role !== 'coordinator') {
    throw new ApiError('coordinator_only');
  }
  return member;
}
