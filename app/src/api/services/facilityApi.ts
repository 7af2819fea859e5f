import {
  joinCodeReplySchema,
  membershipReplySchema,
  membersReplySchema,
  type CreateFacilityRequest,
  type FacilityDetails,
  type JoinCodeReply,
  type JoinFacilityRequest,
  type MembershipReply,
  type MembersReply,
  type Profile,
  type Role,
} from '@lahira/domain';
import { errorCodeOf } from '@errors/AppError';
import { expectNoContent, parseReply, type ApiClient } from '../client';

export type Enrolment = CreateFacilityRequest | JoinFacilityRequest;

export async function enrol(client: ApiClient, enrolment: Enrolment): Promise<MembershipReply> {
  try {
    return await parseReply(
      membershipReplySchema,
      client.post('joinCode' in enrolment ? '/facility/join' : '/facility', enrolment),
    );
  } catch (error) {
    if (errorCodeOf(error) !== 'already_member') {
      throw error;
    }
    // An earlier try went through, and its reply was lost.
    return parseReply(membershipReplySchema, client.get('/facility'));
  }
}

export function fetchMembers(client: ApiClient): Promise<MembersReply> {
  return parseReply(membersReplySchema, client.get('/facility/members'));
}

export function replaceJoinCode(client: ApiClient): Promise<JoinCodeReply> {
  return parseReply(joinCodeReplySchema, client.post('/facility/join-code', {}));
}

export function changeRole(client: ApiClient, memberId: string, role: Role): Promise<void> {
  return expectNoContent(client.patch(`/facility/members/${memberId}`, { role }));
}

export function removeMember(client: ApiClient, memberId: string): Promise<void> {
  return expectNoContent(client.delete(`/facility/members/${memberId}`));
}

export function dismissJoinNotice(client: ApiClient, memberId: string): Promise<void> {
  return expectNoContent(client.delete(`/facility/members/${memberId}/notice`));
}

export function changeProfile(client: ApiClient, profile: Profile): Promise<void> {
  return expectNoContent(client.put('/facility/profile', profile));
}

export function changeFacility(client: ApiClient, details: FacilityDetails): Promise<void> {
  return expectNoContent(client.put('/facility', details));
}

export async function endMembership(client: ApiClient): Promise<void> {
  try {
    await expectNoContent(client.post('/facility/leave', {}));
  } catch (error) {
    // She is no longer a member if an earlier try went through, and its reply was lost.
    if (errorCodeOf(error) !== 'member_removed') {
      throw error;
    }
  }
}
