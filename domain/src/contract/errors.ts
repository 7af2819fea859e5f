import { z } from 'zod';
import { openCode } from '../records/fields';

/** Every error that the API answers with, and its HTTP status. */
export const ERROR_STATUS = {
  invalid_request: 400,
  wrong_code: 401,
  token_expired: 401,
  unauthorized: 401,
  member_removed: 401,
  no_facility: 403,
  coordinator_only: 403,
  not_found: 404,
  wrong_join_code: 404,
  already_member: 409,
  facility_exists: 409,
  last_coordinator: 409,
  unknown_cursor: 409,
  too_large: 413,
  locked: 429,
  too_many_codes: 429,
  too_many_requests: 429,
  server_error: 500,
  mail_failed: 502,
  unavailable: 503,
  mail_slow: 504,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReplySchema = z.object({
  code: openCode(Object.keys(ERROR_STATUS)),
  message: z.string(),
  /** With `member_removed`: she ended the membership herself. */
  hasLeft: z.boolean().optional(),
});

export function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(ERROR_STATUS, code);
}
