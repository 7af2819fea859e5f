import {
  joinCodeReplySchema,
  membershipReplySchema,
  membersReplySchema,
  reportSchema,
  type CreateFacilityRequest,
  type JoinFacilityRequest,
  type MembershipReply,
  type MembersReply,
  type Report,
  type Role,
} from '@lahira/domain';
import { expectNoContent, parseReply, type ApiClient } from '../client';
import { errorCodeOf } from '@errors/AppError';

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

export function replaceJoinCode(client: ApiClient): Promise<{ joinCode: string }> {
  return parseReply(joinCodeReplySchema, client.post('/facility/join-code', {}));
}

export function changeRole(client: ApiClient, memberId: string, role: Role): Promise<void> {
  return expectNoContent(client.patch(`/facility/members/${memberId}`, { role }));
}

export function removeMember(client: ApiClient, memberId: string): Promise<void> {
  return expectNoContent(client.delete(`/facility/members/${memberId}`));
}

export function fetchReport(client: ApiClient, month: string): Promise<Report> {
  return parseReply(reportSchema, client.get('/facility/report', { params: { month } }));
}
