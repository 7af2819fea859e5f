import { ERROR_STATUS, groupBy, type ErrorCode } from '@lahira/domain';
import { z } from 'zod';
import { ERROR_MESSAGES } from './ApiError';

const ANY_ROUTE: ErrorCode[] = ['too_many_requests', 'server_error', 'unavailable'];
const BODY: ErrorCode[] = ['invalid_request', 'too_large'];
const SESSION: ErrorCode[] = ['token_expired', 'unauthorized', 'member_removed'];
const MEMBER: ErrorCode[] = [...SESSION, 'no_facility'];
const COORDINATOR: ErrorCode[] = [...MEMBER, 'coordinator_only'];

const ERRORS_BY_ROUTE: Record<string, ErrorCode[]> = {
  'POST /auth/code': [...BODY, 'locked', 'too_many_codes', 'mail_failed', 'mail_slow'],
  'POST /auth/verify': [...BODY, 'wrong_code', 'locked'],
  'POST /auth/refresh': [...BODY, 'unauthorized'],
  'POST /auth/sign-out': BODY,
  'GET /facility': MEMBER,
  'POST /facility': [...BODY, ...SESSION, 'already_member', 'facility_exists'],
  'POST /facility/join': [...BODY, ...SESSION, 'wrong_join_code', 'already_member'],
  'PUT /facility': [...BODY, ...COORDINATOR],
  'PUT /facility/profile': [...BODY, ...MEMBER],
  'POST /facility/leave': [...MEMBER, 'last_coordinator'],
  'GET /facility/members': COORDINATOR,
  'POST /facility/join-code': COORDINATOR,
  'PATCH /facility/members/:id': [...BODY, ...COORDINATOR, 'not_found', 'last_coordinator'],
  'DELETE /facility/members/:id': [
    ...COORDINATOR,
    'invalid_request',
    'not_found',
    'last_coordinator',
  ],
  'DELETE /facility/members/:id/notice': [...COORDINATOR, 'invalid_request', 'not_found'],
  'GET /facility/former-member-entries': COORDINATOR,
  'POST /facility/former-member-entries': [...BODY, ...COORDINATOR, 'not_found'],
  'GET /facility/report': [...COORDINATOR, 'invalid_request'],
  'GET /facility/report/cases': [...COORDINATOR, 'invalid_request'],
  'GET /facility/report/register': [...COORDINATOR, 'invalid_request'],
  'POST /sync': [...BODY, ...MEMBER, 'unknown_cursor'],
  'GET /sync': [...MEMBER, 'invalid_request', 'unknown_cursor'],
  'POST /sync/put-back': [...BODY, ...MEMBER],
  'GET /sync/wait': [...MEMBER, 'invalid_request'],
  'GET /cases/:id/records': [...MEMBER, 'invalid_request', 'not_found'],
  'GET /cases/:id/fhir': [...COORDINATOR, 'invalid_request', 'not_found'],
  'GET /cases/:id/audit': [...MEMBER, 'invalid_request', 'not_found'],
  'GET /diagnoses': [...MEMBER, 'invalid_request'],
  'GET /time': [],
  'GET /health': [],
};

function errorSchema(codes: ErrorCode[]): z.ZodType {
  const description = codes.map((code) => `${code}: ${ERROR_MESSAGES[code]}`).join(' ');
  const extra = codes.includes('member_removed') ? { hasLeft: z.boolean().optional() } : {};
  return z.object({ code: z.enum(codes), message: z.string(), ...extra }).describe(description);
}

/** A route's error responses by HTTP status. `route` is a method and a path: `GET /sync`. */
export function errorResponsesOf(route: string): Record<number, z.ZodType> {
  const codes = ERRORS_BY_ROUTE[route];
  if (!codes) {
    throw new Error(`Add ${route} to ERRORS_BY_ROUTE`);
  }
  const responses: Record<number, z.ZodType> = {};
  for (const [status, codesOfStatus] of groupBy(
    [...codes, ...ANY_ROUTE],
    (code) => ERROR_STATUS[code],
  )) {
    responses[status] = errorSchema(codesOfStatus);
  }
  return responses;
}
